import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { UiText } from '../../../components/ui/UiText';
import { bibleWords } from '../../../constants/words/bible';
import { links } from '../../../navigation/links';
import { size, space } from '../../../theme/tokens';
import type { Book } from '../../../types/bible';
import { chapterCount } from './chapterCount';

interface BookRowProps {
  book: Book;
  opensTestament: boolean;
}

export function BookRow({ book, opensTestament }: BookRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {opensTestament && (
        <SectionTitle>
          {bibleWords.books.testaments[book.testament]}
        </SectionTitle>
      )}
      <Card
        title={book.name}
        detail={chapterCount(book)}
        leading={
          <UiText
            aria-hidden
            variant="label"
            tone="accent"
            style={styles.abbrev}
          >
            {book.abbrev}
          </UiText>
        }
        style={styles.card}
        onPress={() => {
          Keyboard.dismiss();
          router.push(links.book(book.id));
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingBottom: space.sm },
  card: { paddingVertical: space.sm },
  abbrev: { minWidth: size.target - space.xs },
});
