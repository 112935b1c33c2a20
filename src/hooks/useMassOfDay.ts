import type { UseQueryResult } from '@tanstack/react-query';
import type { CivilDate } from '../types/calendar';
import type { LectionaryDay, MissalDay } from '../types/mass';
import { useLiturgicalDay, type OnDay } from './useLiturgicalDay';

export interface MassOfDay {
  missal: MissalDay | null;
  lectionary: LectionaryDay | null;
}

/** Readings and Missal each need both: one for the Mass's name, the other for its summary. */
export function useMassOfDay(
  date: CivilDate,
): UseQueryResult<OnDay<MassOfDay | null> | null> {
  return useLiturgicalDay(date, 'mass', async (content, day) => {
    const [missal, lectionary] = await Promise.all([
      content.getMass(day),
      content.getReadings(day),
    ]);
    return { missal, lectionary };
  });
}
