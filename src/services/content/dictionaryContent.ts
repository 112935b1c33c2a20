import type { DictionaryEntry, DictionaryTerm } from '../../types/dictionary';
import type { ShardReader } from './shardReader';

export interface DictionaryContent {
  /** A to Z for an empty query, else the best matches first. */
  findTerms(query: string): Promise<DictionaryTerm[]>;
  getEntry(id: string): Promise<DictionaryEntry | null>;
}

export function createDictionaryContent(
  _shards: ShardReader,
): DictionaryContent {
  return {} as DictionaryContent; // UNBUILT
}
