import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { UiText } from '../../components/ui/UiText';
import { bibleWords } from '../../constants/words/bible';
import type { ReferenceLookup } from '../../domain/reference/lookUpReference';
import { links } from '../../navigation/links';
import { space } from '../../theme/tokens';
import type { PassageId } from '../../types/bible';

export function openInReader(passage: PassageId): void {
  Keyboard.dismiss();
  router.push(links.reader(passage));
}

/** For the keyboard's Enter key: a reference that can mean only one thing opens. */
export function openSoleChoice(lookup: ReferenceLookup): void {
  if (lookup.status === 'found' && lookup.choices.length === 1)
    openInReader(lookup.choices[0].passage);
}

/** What a typed reference can open, or why it opens nothing. */
export function ReferenceChoices({
  lookup,
}: {
  lookup: ReferenceLookup;
}): ReactElement | null {
  if (lookup.status === 'notAReference') return null;
  return (
    <View style={styles.choices}>
      {lookup.status === 'missing' ? (
        <UiText role="alert">{lookup.message}</UiText>
      ) : (
        lookup.choices.map(({ passage, label }) => (
          <Card
            key={passage}
            glyph={BookOpen}
            title={bibleWords.books.goTo(label)}
            onPress={() => openInReader(passage)}
          />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm, paddingBottom: space.sm },
});
