import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calendarWords as words } from '../../constants/words/calendar';
import { themedStyles, usePalette } from '../../hooks/useTheme';
import { corner, space } from '../../theme/tokens';
import type { Celebration } from '../../types/calendar';
import { UiText } from '../ui/UiText';

interface DayHeadingProps {
  day: Celebration;
  /** In place of the rank, season and week. */
  detail?: string;
  isOnBrand?: boolean;
}

/** A liturgical day's title over its colour, rank, season and week. */
export function DayHeading({
  day,
  detail,
  isOnBrand,
}: DayHeadingProps): ReactElement {
  const styles = useStyles();
  const { liturgical, onBrand } = usePalette();
  const isWhiteOnBrand = isOnBrand && day.colour === 'white';
  // The Triduum's days are weekdays only in form, and no ordo calls them so.
  const rank =
    day.season === 'triduum' && day.rank === 'weekday'
      ? null
      : words.ranks[day.rank];
  const facts = detail
    ? [detail]
    : [rank, words.seasons[day.season], day.week && words.week(day.week)];
  return (
    <View style={styles.heading}>
      <UiText
        role="heading"
        variant={isOnBrand ? 'display' : 'title'}
        tone={isOnBrand ? 'onBrand' : 'text'}
      >
        {day.title}
      </UiText>
      <View style={styles.facts}>
        <View
          style={[
            styles.dot,
            isOnBrand && styles.ringed,
            {
              backgroundColor: isWhiteOnBrand
                ? onBrand
                : liturgical[day.colour],
            },
          ]}
        />
        <UiText
          variant="small"
          tone={isOnBrand ? 'onBrand' : 'muted'}
          style={styles.factsText}
        >
          {[words.colours[day.colour], ...facts].filter(Boolean).join(' · ')}
        </UiText>
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    heading: { gap: space.xs, paddingBottom: space.sm },
    facts: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    factsText: { flex: 1 },
    dot: { width: space.md, height: space.md, borderRadius: corner.round },
    ringed: {
      width: space.lg,
      height: space.lg,
      borderWidth: 2,
      borderColor: palette.onBrand,
    },
  }),
);
