import type { LiturgicalDay } from '../../types/calendar';
import type { DailyVerse } from '../../types/dailyVerse';
import type { ShardReader } from './shardReader';

export interface DailyVerseContent {
  /** The day's own verse, else the curated list's by day of the year. */
  getDailyVerse(day: LiturgicalDay): Promise<DailyVerse>;
}

export function createDailyVerseContent(
  _shards: ShardReader,
): DailyVerseContent {
  return {} as DailyVerseContent; // UNBUILT
}
