import { rosaryWords as words } from '../../constants/words/rosary';
import { beadCountOf, DECADE_COUNT } from '../../domain/rosary/steps';
import type { RosaryStep } from '../../types/rosary';

/** Where a step stands: its part of the rosary, then its bead or prayer. */
export function placeLabels({
  kind,
  decade,
  bead,
}: RosaryStep): [string, string] {
  const outsideDecades =
    kind === 'hailHolyQueen' ? words.closing : words.opening;
  const name = kind === 'mystery' ? words.mystery : words.prayers[kind];
  return [
    decade ? words.decade(decade, DECADE_COUNT) : outsideDecades,
    bead ? words.bead(bead, beadCountOf(decade)) : name,
  ];
}
