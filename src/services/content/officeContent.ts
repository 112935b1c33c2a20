import { joinHours } from '../../domain/office/joinHours';
import { writeOut } from '../../domain/office/writeOut';
import type { LiturgicalDay } from '../../types/calendar';
import {
  HOURS,
  type BareSection,
  type BreviaryHour,
  type Hour,
  type HourStep,
  type OfficeId,
  type OfficeSection,
} from '../../types/office';
import type { ShardReader } from './shardReader';

export interface OfficeContent {
  /** Null when the hour, or either hour of the hybrid, is missing: never part of a text. */
  getOffice(day: LiturgicalDay, office: OfficeId): Promise<BreviaryHour | null>;
}

/** Where a piece is: its place in a shard times `OFFICE_SHARDS`, plus the shard's number. */
export type PieceRef = number;
export const OFFICE_SHARDS = 150;

/** A step: its section, and then its antiphon or the sections offered in its place. */
export type StoredStep = PieceRef[];
/** A day's hours, in the order of `HOURS`. A breviaryId is its ref in base 36. */
export type StoredDay = PieceRef[];
export type OfficePiece = string | BareSection | StoredStep[] | StoredDay;

export const officeShardName = (shard: number): string => `office_${shard}`;

export function createOfficeContent(shards: ShardReader): OfficeContent {
  async function piece<Piece extends OfficePiece>(
    ref: PieceRef,
  ): Promise<Piece> {
    const shard = officeShardName(ref % OFFICE_SHARDS);
    return (await shards.read<Piece[]>(shard))[Math.floor(ref / OFFICE_SHARDS)];
  }

  async function readStep(refs: StoredStep): Promise<HourStep> {
    const [section, ...rest] = await Promise.all(refs.map(piece));
    return {
      section: section as BareSection,
      ...(typeof rest[0] === 'string'
        ? { antiphon: rest.shift() as string }
        : {}),
      others: rest as BareSection[],
    };
  }

  async function readHour(
    { breviaryId }: LiturgicalDay,
    hour: Hour,
  ): Promise<OfficeSection[] | null> {
    if (!breviaryId) return null;
    const day = await piece<StoredDay>(parseInt(breviaryId, 36));
    const ref: PieceRef | undefined = day?.[HOURS.indexOf(hour)];
    if (ref === undefined) return null;
    const steps = await piece<StoredStep[]>(ref);
    return writeOut(hour, await Promise.all(steps.map(readStep)));
  }

  async function readHybrid(
    day: LiturgicalDay,
  ): Promise<OfficeSection[] | null> {
    const [readings, lauds] = await Promise.all([
      readHour(day, 'readings'),
      readHour(day, 'lauds'),
    ]);
    return joinHours(readings, lauds);
  }

  return {
    async getOffice(day, hour) {
      const sections = await (hour === 'hybrid'
        ? readHybrid(day)
        : readHour(day, hour));
      return sections && { id: `${day.breviaryId}.${hour}`, hour, sections };
    },
  };
}
