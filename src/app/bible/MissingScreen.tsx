import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/ui/Notice';
import { bibleWords } from '../../constants/words/bible';
import { links } from '../../navigation/links';

const words = bibleWords.missing;

/** For an address that names a book, chapter or verse that this Bible lacks. */
export function MissingScreen({
  what,
}: {
  what: 'book' | 'passage';
}): ReactElement {
  return (
    <Screen title={bibleWords.title}>
      <Notice
        glyph={SearchX}
        title={words[what]}
        hint={words.hint}
        actions={[
          {
            label: words.seeBooks,
            onPress: () => router.dismissTo(links.bible),
          },
        ]}
      />
    </Screen>
  );
}
