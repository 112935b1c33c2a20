import type { PassageId } from './bible';

export const MYSTERY_SETS = [
  'joyful',
  'luminous',
  'sorrowful',
  'glorious',
] as const;
export type MysterySet = (typeof MYSTERY_SETS)[number];

export const SESSION_STATES = ['inProgress', 'completed', 'abandoned'] as const;

export interface RosaryMystery {
  title: string;
  ref: PassageId;
}

export type RosaryPrayer =
  | 'signOfTheCross'
  | 'creed'
  | 'ourFather'
  | 'hailMary'
  | 'gloryBe'
  | 'hailHolyQueen';

export interface RosaryStep {
  kind: RosaryPrayer | 'mystery';
  /** 1 to 5; 0 before and after the decades. */
  decade: number;
  /** Which Hail Mary of its run; 0 on any other step. */
  bead: number;
}

export interface RosarySession {
  id: string;
  set: MysterySet;
  startedAt: string;
  state: (typeof SESSION_STATES)[number];
  /** 1 to 73. Decade and bead alone would not tell an Our Father from a Glory Be. */
  step: number;
  decade: number;
  bead: number;
  completedAt: string | null;
}

export interface RosaryState {
  latest: RosarySession | null;
  /** The mysteries that the user last picked. */
  chosenSet: MysterySet | null;
}
