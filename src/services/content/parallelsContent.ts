import type { ChapterId, VerseId } from '../../types/bible';
import type { Parallel, ParallelMarkers } from '../../types/parallels';
import type { BibleContent } from './bibleContent';
import type { ShardReader } from './shardReader';

export interface ParallelsContent {
  getParallelMarkers(chapterId: ChapterId): Promise<ParallelMarkers>;
  /** Best first. */
  getParallels(verseId: VerseId): Promise<Parallel[]>;
}

export function createParallelsContent(
  _shards: ShardReader,
  _bible: BibleContent,
): ParallelsContent {
  return {} as ParallelsContent; // UNBUILT
}
