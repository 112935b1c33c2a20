import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { SearchField } from '../../components/ui/SearchField';
import { dictionaryWords as words } from '../../constants/words/dictionary';
import { useTerms } from '../../hooks/useDictionary';
import { TermList } from './TermList';

export default function DictionaryScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  return (
    <Screen title={words.title}>
      <SearchField label={words.search} value={typed} onChangeText={setTyped} />
      <Loaded query={useTerms(typed.trim())}>
        {({ query, terms }) =>
          terms.length ? (
            // A new list for each search, which so starts from its best match.
            <TermList key={query} terms={terms} hasLetters={query === ''} />
          ) : (
            <Notice
              glyph={SearchX}
              title={words.noMatch}
              hint={words.noMatchHint}
              actions={[{ label: words.showAll, onPress: () => setTyped('') }]}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
