import type { SearchResult } from '../../types/search';
import type { BibleContent } from './bibleContent';
import type { ShardReader } from './shardReader';

export interface SearchContent {
  search(query: string): Promise<SearchResult>;
}

export function createSearchContent(
  _shards: ShardReader,
  _bible: BibleContent,
): SearchContent {
  return {} as SearchContent; // UNBUILT
}
