import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { calendarWords as words } from '../../constants/words/calendar';
import { dateLabel } from '../../domain/dateLabels';
import { usePackInfo } from '../../hooks/usePackInfo';
import { chooseToday } from '../../stores/dateStore';
import { Notice } from '../ui/Notice';

export function OutOfRange({
  onToday = chooseToday,
}: {
  onToday?: () => void;
}): ReactElement {
  const info = usePackInfo();
  return (
    <Notice
      glyph={CalendarX}
      title={words.noContent}
      hint={
        info && words.range(dateLabel(info.firstDate), dateLabel(info.lastDate))
      }
      actions={[{ label: words.backToToday, onPress: onToday }]}
    />
  );
}
