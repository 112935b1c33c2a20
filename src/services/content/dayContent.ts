import { dayOfYear, isCivilDate } from '../../domain/civilDate';
import type {
  CalendarId,
  CivilDate,
  Evening,
  LiturgicalDay,
} from '../../types/calendar';
import type { PackInfo } from '../../types/pack';
import type { ShardReader } from './shardReader';

export interface DayContent {
  /** Null outside the pack's range. */
  getDay(date: CivilDate, calendar: CalendarId): Promise<LiturgicalDay | null>;
}

/** A day is stored as a row of these, since field names would double the shard. */
export const DAY_COLUMNS = [
  'id',
  'title',
  'season',
  'week',
  'psalterWeek',
  'rank',
  'colour',
  'lectionaryId',
  'missalId',
  'breviaryId',
  'saintIds',
  'dailyVerseRef',
] as const satisfies (keyof LiturgicalDay)[];

type StoredDay = Pick<LiturgicalDay, (typeof DAY_COLUMNS)[number]>;

export interface YearShard {
  rows: unknown[][];
  /** By row, the evenings that are not simply the day's own. */
  evenings: Record<number, Evening>;
}

export function yearShardName(date: CivilDate, calendar: CalendarId): string {
  return `days_${calendar}_${date.slice(0, 4)}`;
}

export function ownEvening({ id, title, colour }: StoredDay): Evening {
  return { celebration: id, title, colour, isFirstVespers: false };
}

export function createDayContent(
  shards: ShardReader,
  getInfo: () => Promise<PackInfo>,
): DayContent {
  return {
    async getDay(date, calendar) {
      const { firstDate, lastDate } = await getInfo();
      if (!isCivilDate(date) || date < firstDate || date > lastDate)
        return null;
      const year = await shards.read<YearShard>(yearShardName(date, calendar));
      const row = dayOfYear(date) - 1;
      const day = Object.fromEntries(
        DAY_COLUMNS.map((column, i) => [column, year.rows[row][i]]),
      ) as StoredDay;
      return {
        ...day,
        date,
        calendar,
        evening: year.evenings[row] ?? ownEvening(day),
      };
    },
  };
}
