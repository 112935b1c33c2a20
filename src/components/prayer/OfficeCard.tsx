import { router } from 'expo-router';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { officeWords as words } from '../../constants/words/office';
import { keepsOwnEvening } from '../../domain/office/evening';
import { themedStyles } from '../../hooks/useTheme';
import { links } from '../../navigation/links';
import { useIsUnderWay } from '../../stores/prayerPlaceStore';
import { space } from '../../theme/tokens';
import type { LiturgicalDay } from '../../types/calendar';
import type { OfficeId } from '../../types/office';
import { Card } from '../ui/Card';

interface OfficeCardProps {
  day: LiturgicalDay;
  office: OfficeId;
}

function detailOf({ day, office }: OfficeCardProps): string {
  if (office !== 'vespers' || keepsOwnEvening(day)) return words.times[office];
  const { evening } = day;
  return evening.isFirstVespers
    ? words.firstVespers(evening.title)
    : evening.title;
}

/** Opens one of a day's hours. The joined office stands out, as the app's main prayer. */
export function OfficeCard({ day, office }: OfficeCardProps): ReactElement {
  const styles = useStyles();
  const isHybrid = office === 'hybrid';
  return (
    <Card
      glyph={isHybrid ? Sunrise : undefined}
      title={words.names[office]}
      detail={
        useIsUnderWay(day, office) ? words.resume : detailOf({ day, office })
      }
      onPress={() => router.push(links.office(office, day.date))}
      style={isHybrid && styles.main}
    />
  );
}

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    main: {
      paddingVertical: space.lg,
      borderColor: palette.accent,
      backgroundColor: palette.accentWash,
    },
  }),
);
