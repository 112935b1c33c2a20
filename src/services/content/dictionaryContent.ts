import { searchTerms } from '../../domain/dictionary/searchTerms';
import type {
  DictionaryEntry,
  DictionaryTerm,
  SearchableTerm,
} from '../../types/dictionary';
import type { ShardReader } from './shardReader';

export interface DictionaryContent {
  /** A to Z for an empty query, else the best matches first. */
  findTerms(query: string): Promise<DictionaryTerm[]>;
  getEntry(id: string): Promise<DictionaryEntry | null>;
}

/** Every term from A to Z, with the number of the shard that holds its entry. */
export type DictionaryIndex = (SearchableTerm & { volume: number })[];

export const DICTIONARY_INDEX = 'dictionary';

export const dictionaryVolume = (volume: number): string =>
  `dictionary_${volume}`;

export function createDictionaryContent(
  shards: ShardReader,
): DictionaryContent {
  const readIndex = (): Promise<DictionaryIndex> =>
    shards.read(DICTIONARY_INDEX);

  return {
    async findTerms(query) {
      const found = searchTerms(await readIndex(), query);
      return found.map(({ id, term }) => ({ id, term }));
    },

    async getEntry(id) {
      const listed = (await readIndex()).find(term => term.id === id);
      if (!listed) return null;
      const entries = await shards.read<DictionaryEntry[]>(
        dictionaryVolume(listed.volume),
      );
      return entries.find(entry => entry.id === id) ?? null;
    },
  };
}
