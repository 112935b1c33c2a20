import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookText } from '../../components/ui/BookText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { UiText } from '../../components/ui/UiText';
import { commonWords } from '../../constants/words/common';
import { notesWords } from '../../constants/words/notes';
import { civilDateOf } from '../../domain/civilDate';
import { dateLabel } from '../../domain/dateLabels';
import { changedAt } from '../../domain/recordOrder';
import { useVerseText } from '../../hooks/bible/useBibleContent';
import { themedStyles, usePalette } from '../../hooks/useTheme';
import { links } from '../../navigation/links';
import { removeRecord } from '../../stores/recordsStore';
import { showToast } from '../../stores/toastStore';
import { corner, size, space } from '../../theme/tokens';
import type { UserRecord } from '../../types/records';
import { NoteText } from './NoteText';
import { RecordButtons } from './RecordButtons';
import { recordGlyphs } from './recordGlyphs';

const VERSE_LINES = 2;
const NOTE_LINES = 5;

interface RecordRowProps {
  record: UserRecord;
  /** The verse's citation. */
  label: string;
  onEdit: (record: UserRecord) => void;
}

export const RecordRow = memo(function RecordRow({
  record,
  label,
  onEdit,
}: RecordRowProps): ReactElement {
  const { verseId, kind } = record;
  const styles = useStyles();
  const { highlight } = usePalette();
  const verse = useVerseText(verseId).data ?? '\n\u00a0';
  return (
    <View testID={`record-${kind}-${verseId}`} style={styles.card}>
      <Touchable
        onPress={() => router.push(links.passage(verseId))}
        style={styles.body}
      >
        <View style={styles.line}>
          <Icon
            glyph={recordGlyphs[kind]}
            tone="accent"
            points={size.smallIcon}
          />
          <UiText variant="strong" tone="accent" style={styles.grow}>
            {label}
          </UiText>
        </View>
        <BookText
          scale={0.84}
          tone={kind === 'note' ? 'muted' : 'text'}
          numberOfLines={VERSE_LINES}
          style={
            kind === 'highlight' && [
              styles.highlighted,
              { backgroundColor: highlight[record.colour] },
            ]
          }
        >
          {verse}
        </BookText>
        {kind === 'note' && (
          <NoteText numberOfLines={NOTE_LINES}>{record.body}</NoteText>
        )}
      </Touchable>
      <View style={styles.foot}>
        <UiText variant="caption" tone="muted" style={styles.grow}>
          {kind === 'highlight'
            ? notesWords.highlighted(record.colour)
            : notesWords.kinds[kind]}
          {' · '}
          {dateLabel(civilDateOf(new Date(changedAt(record))))}
        </UiText>
        <RecordButtons
          kind={kind}
          label={label}
          onEdit={() => onEdit(record)}
          onRemove={() =>
            removeRecord(verseId, kind).catch(() =>
              showToast(commonWords.saveFailed),
            )
          }
        />
      </View>
    </View>
  );
});

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    card: {
      marginBottom: space.sm,
      borderRadius: corner.sm,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    body: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.md },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    highlighted: {
      marginHorizontal: -space.xs,
      paddingHorizontal: space.xs,
      borderRadius: corner.sm / 2,
    },
    foot: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg },
    grow: { flex: 1 },
  }),
);
