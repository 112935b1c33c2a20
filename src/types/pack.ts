import type { CivilDate } from './calendar';

export interface PackInfo {
  /** A digest of the shards: the same content has the same version. */
  version: string;
  isSample: boolean;
  firstDate: CivilDate;
  lastDate: CivilDate;
}
