import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { BookText } from '../../../components/ui/BookText';
import { Touchable } from '../../../components/ui/Touchable';
import { UiText } from '../../../components/ui/UiText';
import { commonWords } from '../../../constants/words/common';
import { passageLabel } from '../../../domain/passage';
import { markMatches } from '../../../domain/search/markMatches';
import { useVerseText } from '../../../hooks/bible/useBibleContent';
import { themedStyles } from '../../../hooks/useTheme';
import { serif, space } from '../../../theme/tokens';
import type { Book, VerseId } from '../../../types/bible';
import type { SearchTerms } from '../../../types/search';
import { openInReader } from '../ReferenceChoices';

/** Holds a usual verse's height while the text is read, so that few rows are asked for. */
const BLANK_LINES = '\n\n\u00a0';

interface HitRowProps {
  verseId: VerseId;
  terms: SearchTerms;
  books: Book[];
}

/** Reads its own text, so only the verses in view are ever read. */
export const HitRow = memo(function HitRow({
  verseId,
  terms,
  books,
}: HitRowProps): ReactElement {
  const styles = useStyles();
  const { data: text, isError } = useVerseText(verseId);
  return (
    <Touchable
      testID={`hit-${verseId}`}
      onPress={() => openInReader(verseId)}
      style={styles.hit}
    >
      <UiText variant="label" tone="accent">
        {passageLabel(verseId, books)}
      </UiText>
      <BookText scale={0.9}>
        {text === undefined
          ? isError
            ? commonWords.contentFailed
            : BLANK_LINES
          : markMatches(text, terms).map((part, index) =>
              part.isMatch ? (
                <Text key={index} testID="match" style={styles.match}>
                  {part.text}
                </Text>
              ) : (
                part.text
              ),
            )}
      </BookText>
    </Touchable>
  );
});

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    hit: { gap: 2, padding: space.md },
    match: {
      fontFamily: serif.bold,
      backgroundColor: palette.highlight.yellow,
    },
  }),
);
