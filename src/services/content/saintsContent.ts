import type { LiturgicalDay } from '../../types/calendar';
import type { Saint, SaintName } from '../../types/saints';
import type { ShardReader } from './shardReader';

export interface SaintsContent {
  /** The celebrated saint first. */
  getSaintNames(day: LiturgicalDay): Promise<SaintName[]>;
  getSaint(id: string): Promise<Saint | null>;
}

export function createSaintsContent(_shards: ShardReader): SaintsContent {
  return { getSaintNames: async () => [], getSaint: async () => null }; // UNBUILT
}
