import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { BookText } from '../../components/ui/BookText';
import { CitationLink } from '../../components/ui/CitationLink';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { commonWords } from '../../constants/words/common';
import { dictionaryWords as words } from '../../constants/words/dictionary';
import { useEntry } from '../../hooks/useDictionary';
import { links } from '../../navigation/links';
import { useParam } from '../../navigation/useParam';
import type { DictionaryEntry } from '../../types/dictionary';

const TERM_SCALE = 1.2;

export default function EntryScreen(): ReactElement {
  return (
    <Screen title={words.title} hasFontControl>
      <Loaded query={useEntry(useParam('id'))}>
        {entry =>
          entry ? (
            <Entry {...entry} />
          ) : (
            <Notice
              glyph={SearchX}
              title={words.noEntry}
              hint={commonWords.notFoundHint}
              actions={[
                {
                  label: words.showAll,
                  onPress: () => router.dismissTo(links.dictionary),
                },
              ]}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function Entry({ term, definition, refs }: DictionaryEntry): ReactElement {
  return (
    <ScrollBody>
      <BookText role="heading" face="bold" scale={TERM_SCALE}>
        {term}
      </BookText>
      <BookText>{definition}</BookText>
      <SectionTitle>{words.references}</SectionTitle>
      <View>
        {refs.map(citation => (
          <CitationLink key={citation.label} {...citation} />
        ))}
      </View>
    </ScrollBody>
  );
}
