import { parsePassage, passageLabel } from '../../domain/passage';
import { addressOf, chapterIdOf } from '../../domain/verseId';
import type { BookId, ChapterId, VerseId } from '../../types/bible';
import type {
  Parallel,
  ParallelKind,
  ParallelMarkers,
} from '../../types/parallels';
import type { BibleContent } from './bibleContent';
import type { ShardReader } from './shardReader';

export interface ParallelsContent {
  getParallelMarkers(chapterId: ChapterId): Promise<ParallelMarkers>;
  /** Best first. */
  getParallels(verseId: VerseId): Promise<Parallel[]>;
}

/** Strongest first. */
export const PARALLEL_KINDS: readonly ParallelKind[] = [
  'quotation',
  'parallel',
  'related',
];

export const PARALLELS_INDEX = 'parallels_index';
/** For each book, the number of the shard that holds each chapter. */
export type ParallelsIndex = Record<BookId, number[] | undefined>;
/**
 * One string a verse, from verse 1: its targets, best first, each after the
 * digit of its kind. "0ISA.7.14 2LUK.1.31-33".
 */
type ParallelsShard = Record<ChapterId, string[]>;

export const parallelsShardName = (index: number): string =>
  `parallels_${index}`;

const kindOf = (packed: string): ParallelKind =>
  PARALLEL_KINDS[Number(packed[0])];

export function createParallelsContent(
  shards: ShardReader,
  bible: BibleContent,
): ParallelsContent {
  async function readChapter(chapterId: ChapterId): Promise<string[]> {
    const [bookId, chapter] = chapterId.split('.');
    const index = await shards.read<ParallelsIndex>(PARALLELS_INDEX);
    const number = index[bookId]?.[Number(chapter) - 1];
    if (number === undefined) return [];
    const shard = await shards.read<ParallelsShard>(parallelsShardName(number));
    return shard[chapterId] ?? [];
  }

  return {
    async getParallelMarkers(chapterId) {
      const markers: ParallelMarkers = {};
      (await readChapter(chapterId)).forEach((packed, index) => {
        if (packed) markers[index + 1] = kindOf(packed);
      });
      return markers;
    },

    async getParallels(verseId) {
      const verses = await readChapter(chapterIdOf(verseId));
      const packed = verses[addressOf(verseId).verse - 1];
      if (!packed) return [];
      const books = await bible.getBooks();
      return packed.split(' ').map(target => {
        const toRef = target.slice(1);
        return {
          fromVerseId: verseId,
          toRef,
          kind: kindOf(target),
          citation: {
            label: passageLabel(toRef, books),
            passage: parsePassage(toRef, books) ? toRef : null,
          },
        };
      });
    },
  };
}
