import type { LiturgicalDay } from '../../types/calendar';
import type { BreviaryHour, OfficeId } from '../../types/office';
import type { ShardReader } from './shardReader';

export interface OfficeContent {
  /** Null when the hour, or either hour of the hybrid, is missing: never part of a text. */
  getOffice(day: LiturgicalDay, office: OfficeId): Promise<BreviaryHour | null>;
}

export function createOfficeContent(_shards: ShardReader): OfficeContent {
  return {} as OfficeContent; // UNBUILT
}
