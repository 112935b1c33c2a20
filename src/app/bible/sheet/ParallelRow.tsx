import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookText } from '../../../components/ui/BookText';
import { Card } from '../../../components/ui/Card';
import { UiText } from '../../../components/ui/UiText';
import { bibleWords } from '../../../constants/words/bible';
import type { PreviewedParallel } from '../../../hooks/bible/useParallels';
import { themedStyles } from '../../../hooks/useTheme';
import { corner, space } from '../../../theme/tokens';
import type { PassageId } from '../../../types/bible';

const PREVIEW_LINES = 4;
const words = bibleWords.sheet;

interface ParallelRowProps {
  parallel: PreviewedParallel;
  onFollow: (passage: PassageId) => void;
}

/** Grey and inert when this Bible lacks the passage. */
export function ParallelRow({
  parallel: {
    kind,
    citation: { label, passage },
    preview,
  },
  onFollow,
}: ParallelRowProps): ReactElement {
  const styles = useStyles();
  const isStrong = !!passage && kind !== 'related';
  return (
    <View testID="parallel">
      <Card
        onPress={passage ? () => onFollow(passage) : undefined}
        style={styles.card}
      >
        <View style={styles.head}>
          <UiText
            variant="strong"
            tone={passage ? 'accent' : 'muted'}
            style={styles.label}
          >
            {label}
          </UiText>
          <UiText
            variant="caption"
            tone={isStrong ? 'onAccent' : 'muted'}
            style={isStrong && styles.badge}
          >
            {words.kinds[kind]}
          </UiText>
        </View>
        <BookText
          scale={0.84}
          tone={passage ? 'text' : 'muted'}
          numberOfLines={PREVIEW_LINES}
        >
          {passage ? preview : words.unresolved}
        </BookText>
      </Card>
    </View>
  );
}

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    card: { gap: space.xs, paddingLeft: space.md, paddingRight: space.sm },
    head: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
    },
    label: { flexShrink: 1 },
    badge: {
      overflow: 'hidden',
      paddingHorizontal: space.sm,
      paddingVertical: 2,
      borderRadius: corner.sm,
      backgroundColor: palette.accent,
    },
  }),
);
