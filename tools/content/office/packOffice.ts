import {
  OFFICE_SHARDS,
  officeShardName,
  type OfficePiece,
  type PieceRef,
} from '../../../src/services/content/officeContent';
import {
  HOURS,
  type BareSection,
  type HourStep,
} from '../../../src/types/office';
import type { CalendarDay, OfficePart } from '../types';

/** A date's hours, in the order of `HOURS`. Days that pray alike may share one. */
export type DayPlan = HourStep[][];

/** A text, an hour or a day, kept once however often it is said. */
interface Piece {
  id: number;
  /** The stored form, given where the pieces that it names are. */
  store(refOf: (piece: Piece) => PieceRef): OfficePiece;
  /** How many dates read it, by the shelf that each would look on. */
  readers: Map<string, number>;
  children: Piece[];
}

const MORNING_HOURS = 2;

/**
 * From narrow to wide, the shelves that a date reads anyway: its week's or its
 * month's proper, its day of the psalter, and its season or the saints' commons.
 */
function shelvesOf(day: CalendarDay, isMorning: boolean): string[] {
  const isSaint = day.id !== day.weekdayId;
  const month = day.date.slice(5, 7);
  const family = isSaint ? 'saints' : day.season;
  const psalter = `psalter ${day.psalterWeek}.${day.dayOfWeek}`;
  if (!isMorning) return [`later ${psalter}`, `later ${family}`];
  const proper = isSaint ? month : (day.week ?? month);
  return [`${family} ${proper}`, psalter, family];
}

/** The narrowest shelf that a fair share of its readers look on. The morning's come first. */
function homeOf({ readers }: Piece, candidates: string[][]): string {
  for (const level of candidates) {
    const counts = level.map(shelf => readers.get(shelf) ?? 0);
    const most = Math.max(...counts);
    const total = counts.reduce((sum, count) => sum + count, 0);
    if (total > 0 && most * 3 > total) return level[counts.indexOf(most)];
  }
  return 'common';
}

function createPool(): (plan: DayPlan) => Piece {
  const byContent = new Map<string, Piece>();
  const byIdentity = new Map<unknown, Piece>();
  function intern(
    value: unknown,
    describe: () => [key: string, children: Piece[], store: Piece['store']],
  ): Piece {
    const known = byIdentity.get(value);
    if (known) return known;
    const [key, children, store] = describe();
    const piece = byContent.get(key) ?? {
      id: byContent.size,
      store,
      children,
      readers: new Map(),
    };
    byContent.set(key, piece);
    byIdentity.set(value, piece);
    return piece;
  }
  const idsOf = (pieces: Piece[]): string => pieces.map(({ id }) => id).join();
  const text = (value: string | BareSection): Piece =>
    intern(value, () => [JSON.stringify(value), [], () => value]);
  const hour = (steps: HourStep[]): Piece =>
    intern(steps, () => {
      const rows = steps.map(({ section, antiphon, others = [] }) =>
        [section, ...(antiphon ? [antiphon] : []), ...others].map(text),
      );
      return [
        `hour ${rows.map(idsOf).join(';')}`,
        rows.flat(),
        refOf => rows.map(row => row.map(refOf)),
      ];
    });
  return plan =>
    intern(plan, () => {
      const hours = plan.map(hour);
      return [`day ${idsOf(hours)}`, hours, refOf => hours.map(refOf)];
    });
}

/** Stores each text once, on the shard where most of the dates that say it already look. */
export function packOffice(
  plans: Map<CalendarDay, DayPlan>,
): Omit<OfficePart, 'report'> {
  const intern = createPool();
  const pieces = new Set<Piece>();
  const levels: Set<string>[] = [];
  function noteReader(piece: Piece, shelves: string[]): void {
    pieces.add(piece);
    for (const shelf of shelves) {
      piece.readers.set(shelf, (piece.readers.get(shelf) ?? 0) + 1);
    }
  }
  for (const [day, plan] of plans) {
    const root = intern(plan);
    const [morning, later] = [shelvesOf(day, true), shelvesOf(day, false)];
    [...morning, ...later].forEach((shelf, i) =>
      (levels[i] ??= new Set()).add(shelf),
    );
    noteReader(root, morning);
    HOURS.forEach((_, i) => {
      const hour = root.children[i];
      for (const piece of [hour, ...hour.children]) {
        noteReader(piece, i < MORNING_HOURS ? morning : later);
      }
    });
  }

  const candidates = levels.map(level => [...level]);
  const shelves = new Map<string, Piece[]>();
  const refs = new Map<Piece, PieceRef>();
  for (const piece of pieces) {
    const home = homeOf(piece, candidates);
    if (!shelves.has(home)) shelves.set(home, []);
    shelves.get(home)!.push(piece);
  }
  if (shelves.size > OFFICE_SHARDS) {
    throw new Error(`The office needs ${shelves.size} shards`);
  }
  const shards = [...shelves.values()];
  shards.forEach((shard, number) =>
    shard.forEach((piece, place) =>
      refs.set(piece, place * OFFICE_SHARDS + number),
    ),
  );
  const refOf = (piece: Piece): PieceRef => refs.get(piece)!;
  return {
    shards: Object.fromEntries(
      shards.map((shard, number) => [
        officeShardName(number),
        shard.map(piece => piece.store(refOf)),
      ]),
    ),
    breviaryId: day => refOf(intern(plans.get(day)!)).toString(36),
  };
}
