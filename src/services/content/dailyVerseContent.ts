import { dayOfYear } from '../../domain/civilDate';
import type { PassageId } from '../../types/bible';
import type { LiturgicalDay } from '../../types/calendar';
import type { DailyVerse } from '../../types/dailyVerse';
import type { ShardReader } from './shardReader';

export interface DailyVerseContent {
  /** The day's own verse, else the curated list's by day of the year. */
  getDailyVerse(day: LiturgicalDay): Promise<DailyVerse>;
}

/** The curated list's passages; their texts follow in the same order, a page to a shard. */
export const DAILY_VERSE_LIST = 'daily_verses';
const DAILY_VERSES_PER_PAGE = 100;

export const dailyVersePageName = (position: number): string =>
  `${DAILY_VERSE_LIST}_${Math.floor(position / DAILY_VERSES_PER_PAGE)}`;

export function createDailyVerseContent(
  shards: ShardReader,
): DailyVerseContent {
  return {
    async getDailyVerse({ date, dailyVerseRef }) {
      const list = await shards.read<PassageId[]>(DAILY_VERSE_LIST);
      const own = dailyVerseRef ? list.indexOf(dailyVerseRef) : -1;
      const position = own >= 0 ? own : dayOfYear(date) % list.length;
      const page = await shards.read<DailyVerse[]>(
        dailyVersePageName(position),
      );
      return page[position % DAILY_VERSES_PER_PAGE];
    },
  };
}
