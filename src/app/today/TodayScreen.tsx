import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OutOfRange } from '../../components/date/OutOfRange';
import { Column } from '../../components/layout/Column';
import { OfficeCard } from '../../components/prayer/OfficeCard';
import { Loaded } from '../../components/ui/Loaded';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { todayWords } from '../../constants/words/today';
import { useLiturgicalDay } from '../../hooks/useLiturgicalDay';
import { useScreenDate } from '../../hooks/useScreenDate';
import { themedStyles } from '../../hooks/useTheme';
import { space } from '../../theme/tokens';
import { GoOnReadingCard } from '../bible/GoOnReadingCard';
import { DayCards } from './DayCards';
import { Tiles } from './Tiles';
import { TodayHeader } from './TodayHeader';

export default function TodayScreen(): ReactElement {
  const styles = useStyles();
  const query = useLiturgicalDay(useScreenDate());
  const day = query.data?.day;
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <ScrollView style={styles.page}>
        <TodayHeader day={day} />
        <Column>
          <View style={styles.cards}>
            <Loaded query={query}>
              {found =>
                found ? (
                  <OfficeCard day={found.day} office="hybrid" />
                ) : (
                  <OutOfRange />
                )
              }
            </Loaded>
            <GoOnReadingCard />
            <SectionTitle>{todayWords.sections}</SectionTitle>
            <Tiles />
            {day && <DayCards day={day} />}
          </View>
        </Column>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.brand },
    page: { backgroundColor: palette.ground },
    cards: { gap: space.sm, padding: space.lg },
  }),
);
