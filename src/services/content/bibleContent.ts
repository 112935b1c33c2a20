import type {
  Book,
  Chapter,
  ChapterId,
  Footnote,
  PassageId,
  Verse,
  VerseId,
} from '../../types/bible';
import type { ShardReader } from './shardReader';

export interface BibleContent {
  getBooks(): Promise<Book[]>;
  getChapter(id: ChapterId): Promise<Chapter | null>;
  /** The verses in order, at most `limit` of them; none for a passage that does not exist. */
  getPassage(passage: PassageId, limit?: number): Promise<Verse[]>;
  getFootnote(verseId: VerseId): Promise<Footnote | null>;
}

export function createBibleContent(_shards: ShardReader): BibleContent {
  return {} as BibleContent; // UNBUILT
}
