import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Touchable } from '../../../components/ui/Touchable';
import { UiText } from '../../../components/ui/UiText';
import { bibleWords } from '../../../constants/words/bible';
import {
  chapterTitle,
  findBook,
  hebrewPsalmLabel,
} from '../../../domain/books';
import { themedStyles } from '../../../hooks/useTheme';
import { useParam } from '../../../navigation/useParam';
import { useSettings } from '../../../stores/settingsStore';
import {
  corner,
  FRAME_MAX_FONT_SCALE,
  size,
  space,
} from '../../../theme/tokens';
import type { Book } from '../../../types/bible';
import { MissingScreen } from '../MissingScreen';
import { openInReader } from '../ReferenceChoices';
import { WithBooks } from '../WithBooks';
import { chapterCount } from './chapterCount';

export default function ChaptersScreen(): ReactElement {
  const bookId = useParam('book');
  return (
    <WithBooks>
      {books => {
        const book = findBook(books, bookId);
        return book ? (
          <ChapterGrid book={book} />
        ) : (
          <MissingScreen what="book" />
        );
      }}
    </WithBooks>
  );
}

function ChapterGrid({ book }: { book: Book }): ReactElement {
  const styles = useStyles();
  return (
    <Screen title={book.name} subtitle={chapterCount(book)}>
      <ScrollBody>
        {book.id === 'PSA' && (
          <UiText variant="small" tone="muted">
            {bibleWords.books.psalmNumbers}
          </UiText>
        )}
        <View style={styles.grid}>
          {book.verseCounts.map((_, index) => (
            <ChapterCell key={index} book={book} chapter={index + 1} />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}

function ChapterCell({
  book,
  chapter,
}: {
  book: Book;
  chapter: number;
}): ReactElement {
  const styles = useStyles();
  const isLargeType = useWindowDimensions().fontScale > FRAME_MAX_FONT_SCALE;
  const id = `${book.id}.${chapter}`;
  const isLastRead = useSettings(
    settings => !!settings.lastReadVerseId?.startsWith(`${id}.`),
  );
  const hebrew = book.id === 'PSA' && hebrewPsalmLabel(chapter);
  return (
    <View style={[styles.slot, isLargeType && styles.wideSlot]}>
      <Touchable
        aria-label={chapterTitle(book, chapter)}
        onPress={() => openInReader(id)}
        style={[styles.cell, isLastRead && styles.lastRead]}
      >
        <UiText variant="strong" tone={isLastRead ? 'onAccent' : 'text'}>
          {chapter}
        </UiText>
        {hebrew && (
          <UiText
            variant="caption"
            tone={isLastRead ? 'onAccent' : 'muted'}
            style={styles.hebrew}
          >
            ({hebrew})
          </UiText>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
    slot: { width: '20%', padding: space.xs },
    wideSlot: { width: '33.3%' },
    cell: {
      flexGrow: 1,
      alignItems: 'center',
      minHeight: size.target + space.md,
      borderRadius: corner.sm,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    lastRead: { backgroundColor: palette.accent, borderColor: palette.accent },
    hebrew: { textAlign: 'center' },
  }),
);
