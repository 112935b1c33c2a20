import type { ReactElement } from 'react';
import { DatedScreen } from '../../components/date/DatedScreen';
import { DayHeading } from '../../components/date/DayHeading';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { OfficeCard } from '../../components/prayer/OfficeCard';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { calendarWords } from '../../constants/words/calendar';
import { officeWords as words } from '../../constants/words/office';
import { useLiturgicalDay } from '../../hooks/useLiturgicalDay';
import { useScreenDate } from '../../hooks/useScreenDate';
import { HOURS } from '../../types/office';

export default function BreviaryScreen(): ReactElement {
  return (
    <DatedScreen
      title={words.title}
      onBack={null}
      query={useLiturgicalDay(useScreenDate())}
    >
      {({ day }) => (
        <ScrollBody>
          <DayHeading day={day} />
          <OfficeCard day={day} office="hybrid" />
          <SectionTitle>{`${words.hours} · ${calendarWords.psalterWeek(day.psalterWeek)}`}</SectionTitle>
          {HOURS.map(hour => (
            <OfficeCard key={hour} day={day} office={hour} />
          ))}
        </ScrollBody>
      )}
    </DatedScreen>
  );
}
