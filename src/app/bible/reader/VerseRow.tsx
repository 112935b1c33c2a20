import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BookText } from '../../../components/ui/BookText';
import { Touchable } from '../../../components/ui/Touchable';
import { bibleWords } from '../../../constants/words/bible';
import { useVerseRecords } from '../../../hooks/records/useRecords';
import { themedStyles, usePalette } from '../../../hooks/useTheme';
import { useSettings } from '../../../stores/settingsStore';
import { corner, serif, space } from '../../../theme/tokens';
import type { LaidOutVerse } from '../../../types/bible';
import type { ParallelKind } from '../../../types/parallels';
import { isHeading, VerseLineText } from './VerseLineText';
import { describeMarks, VerseMarks } from './VerseMarks';

const NUMBER_SCALE = 0.7;
/** A digit's width in the serif, as a share of its size, with a little to spare. */
const DIGIT_WIDTH = 0.62;
const BAR = 3;

interface VerseRowProps {
  verse: LaidOutVerse;
  /** Of the chapter's last verse number, which sets the margin's width. */
  digits: number;
  marker: ParallelKind | undefined;
  isMarked: boolean;
  isSelected: boolean;
  onPress: (verse: LaidOutVerse) => void;
}

/** A verse under its headings: the number in one margin, its marks in the other. */
export const VerseRow = memo(function VerseRow({
  verse,
  digits,
  marker,
  isMarked,
  isSelected,
  onPress,
}: VerseRowProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const records = useVerseRecords(verse.id);
  const fontSize = useSettings(settings => settings.fontSize);
  const { fontScale } = useWindowDimensions();
  const lineHeight = Math.round(fontSize * serif.leading);
  const margin = Math.ceil(
    Math.max(digits, 2) * DIGIT_WIDTH * NUMBER_SCALE * fontSize * fontScale,
  );

  const lines = verse.lines.map((line, index) => (
    <VerseLineText key={index} line={line} />
  ));
  const headings = Math.max(
    0,
    verse.lines.findIndex(line => !isHeading(line)),
  );
  const marks = [
    isMarked && bibleWords.reader.marked,
    ...describeMarks(marker, records),
  ];

  return (
    <View style={styles.row}>
      {headings > 0 && (
        <View style={[styles.headings, verse.verse > 1 && styles.opening]}>
          {lines.slice(0, headings)}
        </View>
      )}
      {headings === 0 && verse.opensParagraph && verse.verse > 1 && (
        <View
          style={[
            styles.opening,
            isMarked && styles.barred,
            isMarked && styles.marked,
          ]}
        />
      )}
      <Touchable
        testID={`verse-${verse.id}`}
        aria-label={`${bibleWords.reader.verse(verse.verse)}. ${verse.text} ${marks.filter(Boolean).join('. ')}`}
        onPress={() => onPress(verse)}
        style={[
          styles.verse,
          (isMarked || isSelected) && styles.barred,
          isMarked && styles.marked,
        ]}
      >
        <BookText
          tone={isMarked || isSelected ? 'accent' : 'muted'}
          scale={NUMBER_SCALE}
          style={[styles.number, { minWidth: margin, lineHeight }]}
        >
          {verse.verse}
        </BookText>
        <View
          // The label already says the whole verse.
          importantForAccessibility="no-hide-descendants"
          style={[
            styles.text,
            records.highlight && {
              backgroundColor: palette.highlight[records.highlight.colour],
            },
          ]}
        >
          {lines.slice(headings)}
        </View>
        <VerseMarks
          marker={marker}
          records={records}
          lineHeight={lineHeight * fontScale}
        />
      </Touchable>
    </View>
  );
});

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    // The bar and the wash reach the screen's edges, past the list's padding.
    row: { marginHorizontal: -space.lg },
    headings: { paddingHorizontal: space.lg, paddingBottom: space.xs },
    opening: { paddingTop: space.md },
    verse: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      paddingVertical: space.xs,
      paddingHorizontal: space.sm,
      borderLeftWidth: BAR,
      borderColor: 'transparent',
    },
    barred: { borderLeftWidth: BAR, borderColor: palette.accent },
    marked: { backgroundColor: palette.accentWash },
    number: { textAlign: 'right', marginRight: space.xs },
    text: { flex: 1, paddingHorizontal: space.xs, borderRadius: corner.sm / 2 },
  }),
);
