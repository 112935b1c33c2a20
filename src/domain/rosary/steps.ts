import type { RosaryPrayer, RosaryStep } from '../../types/rosary';
import {
  APOSTLES_CREED,
  GLORY_BE,
  HAIL_HOLY_QUEEN,
  HAIL_MARY,
  OUR_FATHER,
  SIGN_OF_THE_CROSS,
} from '../commonPrayers';

export const DECADE_COUNT = 5;

export const PRAYER_LINES: Record<RosaryPrayer, string[]> = {
  signOfTheCross: SIGN_OF_THE_CROSS,
  creed: APOSTLES_CREED,
  ourFather: withAmen(OUR_FATHER),
  hailMary: HAIL_MARY,
  gloryBe: GLORY_BE,
  hailHolyQueen: withAmen(HAIL_HOLY_QUEEN),
};

function withAmen(lines: string[]): string[] {
  return [...lines.slice(0, -1), `${lines[lines.length - 1]} Amén.`];
}

/** The Hail Marys of a decade, or of the opening. */
export function beadCountOf(decade: number): number {
  return decade ? 10 : 3;
}

function single(kind: RosaryStep['kind'], decade = 0): RosaryStep {
  return { kind, decade, bead: 0 };
}

function runOf(decade: number): RosaryStep[] {
  const hailMarys = Array.from(
    { length: beadCountOf(decade) },
    (_, index): RosaryStep => ({ kind: 'hailMary', decade, bead: index + 1 }),
  );
  return [single('ourFather', decade), ...hailMarys, single('gloryBe', decade)];
}

const STEPS: RosaryStep[] = [
  single('signOfTheCross'),
  single('creed'),
  ...runOf(0),
  ...Array.from({ length: DECADE_COUNT }, (_, index) => index + 1).flatMap(
    decade => [single('mystery', decade), ...runOf(decade)],
  ),
  single('hailHolyQueen'),
];

export const STEP_COUNT = STEPS.length;

/** Steps count from 1. */
export function stepAt(number: number): RosaryStep {
  return STEPS[number - 1];
}
