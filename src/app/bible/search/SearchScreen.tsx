import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Loaded } from '../../../components/ui/Loaded';
import { Notice } from '../../../components/ui/Notice';
import { SearchField } from '../../../components/ui/SearchField';
import { bibleWords } from '../../../constants/words/bible';
import { lookUpReference } from '../../../domain/reference/lookUpReference';
import { useSearch } from '../../../hooks/bible/useBibleContent';
import { useParam } from '../../../navigation/useParam';
import type { Book } from '../../../types/bible';
import type { SearchResult } from '../../../types/search';
import { openSoleChoice, ReferenceChoices } from '../ReferenceChoices';
import { WithBooks } from '../WithBooks';
import { SearchHits } from './SearchHits';

const words = bibleWords.search;

export default function SearchScreen(): ReactElement {
  const given = useParam('q');
  const [typed, setTyped] = useState(given);
  const search = useSearch(typed.trim());
  return (
    <WithBooks>
      {books => (
        <Screen title={words.title}>
          <SearchField
            label={words.field}
            autoFocus={!given}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() =>
              openSoleChoice(lookUpReference(typed, books))
            }
          />
          <Loaded query={search}>
            {answer => <Answer {...answer} books={books} />}
          </Loaded>
        </Screen>
      )}
    </WithBooks>
  );
}

interface AnswerProps {
  query: string;
  result: SearchResult;
  books: Book[];
}

function Answer({ query, result, books }: AnswerProps): ReactElement {
  if (result.status === 'tooLong')
    return (
      <Notice glyph={SearchX} title={words.tooLong} hint={words.tooLongHint} />
    );
  const lookup = lookUpReference(query, books);
  const choices = <ReferenceChoices lookup={lookup} />;
  if (result.status === 'found' && result.total > 0)
    return (
      <SearchHits query={query} found={result} books={books} header={choices} />
    );
  if (lookup.status !== 'notAReference')
    return <ScrollBody>{choices}</ScrollBody>;
  return result.status === 'found' ? (
    <Notice glyph={SearchX} title={words.none} hint={words.noneHint} />
  ) : (
    <Notice glyph={Search} title={words.tooShort} hint={words.howTo} />
  );
}
