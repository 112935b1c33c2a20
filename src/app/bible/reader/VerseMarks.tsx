import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { bibleWords } from '../../../constants/words/bible';
import { notesWords } from '../../../constants/words/notes';
import { themedStyles } from '../../../hooks/useTheme';
import { corner, space } from '../../../theme/tokens';
import type { ParallelKind } from '../../../types/parallels';
import type { VerseRecords } from '../../../types/records';
import { recordGlyphs } from '../../notes/recordGlyphs';

const MARK = 16;

/** What a screen reader says in place of the marks. */
export function describeMarks(
  marker: ParallelKind | undefined,
  { bookmark, highlight, note }: VerseRecords,
): (string | undefined)[] {
  return [
    marker && bibleWords.reader.markers[marker],
    bookmark && notesWords.kinds.bookmark,
    highlight && notesWords.highlighted(highlight.colour),
    note && notesWords.kinds.note,
  ];
}

interface VerseMarksProps {
  marker: ParallelKind | undefined;
  records: VerseRecords;
  lineHeight: number;
}

/** A link for a quotation or a true parallel, a dot for a mere relation, then the reader's own marks. */
export function VerseMarks({
  marker,
  records,
  lineHeight,
}: VerseMarksProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.marks, { paddingTop: (lineHeight - MARK) / 2 }]}>
      {marker === 'related' && <View style={styles.dot} />}
      {marker && marker !== 'related' && (
        <Icon glyph={Link2} tone="accent" points={MARK} />
      )}
      {records.bookmark && (
        <Icon glyph={recordGlyphs.bookmark} tone="rubric" points={MARK} />
      )}
      {records.note && (
        <Icon glyph={recordGlyphs.note} tone="rubric" points={MARK} />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    marks: { width: MARK, alignItems: 'center', gap: space.xs, marginLeft: 2 },
    dot: {
      width: space.xs,
      height: space.xs,
      marginVertical: (MARK - space.xs) / 2,
      borderRadius: corner.round,
      backgroundColor: palette.muted,
    },
  }),
);
