import { isDeepStrictEqual } from 'node:util';
import {
  DAY_COLUMNS,
  ownEvening,
  yearShardName,
  type YearShard,
} from '../../../src/services/content/dayContent';
import type { LiturgicalDay } from '../../../src/types/calendar';
import type {
  CalendarDay,
  DailyVersesPart,
  MassPart,
  OfficePart,
  PackPart,
  SaintsPart,
} from '../types';

export interface DayParts {
  office: OfficePart;
  mass: MassPart;
  saints: SaintsPart;
  dailyVerses: DailyVersesPart;
}

/** One shard for each year and calendar, whose days point into the other parts. */
export function packDays(
  days: CalendarDay[],
  { office, mass, saints, dailyVerses }: DayParts,
): PackPart {
  const shards: Record<string, YearShard> = {};
  for (const calendarDay of days) {
    const day: LiturgicalDay = {
      ...calendarDay,
      breviaryId: office.breviaryId(calendarDay),
      lectionaryId: mass.lectionaryId(calendarDay),
      missalId: mass.missalId(calendarDay),
      saintIds: saints.saintIds(calendarDay),
      dailyVerseRef: dailyVerses.dailyVerseRef(calendarDay),
    };
    const name = yearShardName(day.date, day.calendar);
    const year = (shards[name] ??= { rows: [], evenings: {} });
    if (!isDeepStrictEqual(day.evening, ownEvening(day))) {
      year.evenings[year.rows.length] = day.evening;
    }
    year.rows.push(DAY_COLUMNS.map(column => day[column]));
  }
  return { shards, report: [`${days.length} days`] };
}
