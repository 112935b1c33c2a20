import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calendarWords } from '../../constants/words/calendar';
import { dayOfMonth, monthWeeks } from '../../domain/civilDate';
import { fullDateLabel } from '../../domain/dateLabels';
import { themedStyles } from '../../hooks/useTheme';
import { useDateStore } from '../../stores/dateStore';
import { corner, FRAME_MAX_FONT_SCALE, size, space } from '../../theme/tokens';
import type { CivilDate } from '../../types/calendar';
import { Touchable } from '../ui/Touchable';
import { UiText } from '../ui/UiText';

interface MonthGridProps {
  month: CivilDate;
  chosen: CivilDate;
  onChoose: (date: CivilDate) => void;
}

export function MonthGrid({
  month,
  chosen,
  onChoose,
}: MonthGridProps): ReactElement {
  const styles = useStyles();
  const today = useDateStore(state => state.today);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.initials}>
        {calendarWords.weekdayInitials.map(initial => (
          <UiText
            key={initial}
            variant="caption"
            tone="muted"
            style={styles.initial}
          >
            {initial}
          </UiText>
        ))}
      </View>
      {monthWeeks(month).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) =>
            date ? (
              <Touchable
                key={column}
                aria-label={fullDateLabel(date)}
                onPress={() => onChoose(date)}
                style={[
                  styles.day,
                  date === today && styles.today,
                  date === chosen && styles.chosen,
                ]}
              >
                <UiText
                  tone={
                    date === chosen
                      ? 'onAccent'
                      : column === SUNDAY
                        ? 'rubric'
                        : 'text'
                  }
                  maxFontSizeMultiplier={FRAME_MAX_FONT_SCALE}
                >
                  {dayOfMonth(date)}
                </UiText>
              </Touchable>
            ) : (
              <View key={column} style={styles.day} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const SUNDAY = 6;

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    // Seven targets need the dialog's whole width on the narrowest phone.
    grid: { marginHorizontal: -space.lg, paddingHorizontal: 1 },
    initials: { flexDirection: 'row', paddingBottom: space.xs },
    initial: { flex: 1, textAlign: 'center' },
    week: { flexDirection: 'row', minHeight: size.target },
    day: {
      flex: 1,
      alignItems: 'center',
      borderRadius: corner.md,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    today: { borderColor: palette.accent },
    chosen: { backgroundColor: palette.accent },
  }),
);
