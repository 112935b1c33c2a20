import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { DayHeading } from '../../components/date/DayHeading';
import { PrayerText } from '../../components/prayer/PrayerText';
import { Notice } from '../../components/ui/Notice';
import { massWords } from '../../constants/words/mass';
import { usePrayerRows } from '../../hooks/usePrayerRows';
import type { LiturgicalDay } from '../../types/calendar';
import type { PrayerSection } from '../../types/text';

interface MassPageProps {
  day: LiturgicalDay;
  sections: readonly PrayerSection[];
  /** Something to show before one of the sections. */
  insert?: { before: number; content: ReactNode };
}

/** A day's readings or Mass texts under its name. */
export function MassPage({
  day,
  sections,
  insert,
}: MassPageProps): ReactElement {
  const page = usePrayerRows(sections);
  const above = useCallback(
    (index: number) => (
      <>
        {index === 0 && <DayHeading day={day} />}
        {index === insert?.before && insert.content}
      </>
    ),
    [day, insert],
  );
  if (sections.length === 0)
    return <Notice glyph={SearchX} title={massWords.missing} />;
  return <PrayerText page={page} above={above} />;
}
