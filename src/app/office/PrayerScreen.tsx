import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { OutOfRange } from '../../components/date/OutOfRange';
import { Screen } from '../../components/layout/Screen';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { officeWords as words } from '../../constants/words/office';
import { isCivilDate } from '../../domain/civilDate';
import { fullDateLabel } from '../../domain/dateLabels';
import { useLiturgicalDay } from '../../hooks/useLiturgicalDay';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { links } from '../../navigation/links';
import { useParam } from '../../navigation/useParam';
import { chooseToday, useDateStore } from '../../stores/dateStore';
import { HOURS, type OfficeId } from '../../types/office';
import NotFoundScreen from '../shell/NotFoundScreen';
import { PrayerPage } from './PrayerPage';

const OFFICES: readonly OfficeId[] = ['hybrid', ...HOURS];

export default function PrayerScreen(): ReactElement {
  const named = useParam('office');
  const office = OFFICES.find(id => id === named);
  // Fixed on opening, so that midnight does not change the hour under the reader.
  const [openedOn] = useState(() => useDateStore.getState().today);
  const date = useParam('fecha') || openedOn;
  return office ? (
    <Hour key={`${office}/${date}`} office={office} date={date} />
  ) : (
    <NotFoundScreen />
  );
}

function Hour({
  office,
  date,
}: {
  office: OfficeId;
  date: string;
}): ReactElement {
  useScreenAwake();
  const [isIndexOpen, setIsIndexOpen] = useState(false);
  const query = useLiturgicalDay(date, office, (content, day) =>
    content.getOffice(day, office),
  );

  function prayToday(): void {
    chooseToday();
    router.replace(links.office(office, useDateStore.getState().today));
  }

  return (
    <Screen
      title={words.names[office]}
      subtitle={isCivilDate(date) ? fullDateLabel(date) : undefined}
      actions={
        query.data?.data && (
          <IconButton
            glyph={List}
            label={words.index}
            onPress={() => setIsIndexOpen(true)}
          />
        )
      }
      hasFontControl
    >
      <Loaded query={query}>
        {found => {
          if (!found) return <OutOfRange onToday={prayToday} />;
          if (!found.data) {
            const toBreviary = {
              label: words.toBreviary,
              onPress: () => router.dismissTo(links.breviary),
            };
            return (
              <Notice
                glyph={SearchX}
                title={words.missing}
                hint={words.missingHint}
                actions={[toBreviary]}
              />
            );
          }
          return (
            <PrayerPage
              day={found.day}
              hour={found.data}
              isIndexOpen={isIndexOpen}
              onCloseIndex={() => setIsIndexOpen(false)}
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}
