import type { LiturgicalDay } from '../../types/calendar';
import type { LectionaryDay, MissalDay } from '../../types/mass';
import type { ShardReader } from './shardReader';

export interface MassContent {
  getReadings(day: LiturgicalDay): Promise<LectionaryDay | null>;
  getMass(day: LiturgicalDay): Promise<MissalDay | null>;
}

export function createMassContent(_shards: ShardReader): MassContent {
  return {} as MassContent; // UNBUILT
}
