import { PARALLEL_KINDS } from '../../../src/services/content/parallelsContent';
import type { ParallelKind } from '../../../src/types/parallels';
import type { Claim } from './claims';
import { lengthOf, overlaps, type Span } from './link';

/** One target of a verse, and the claims that stand behind it. */
export interface Target extends Span {
  kind: ParallelKind;
  claims: Claim[];
}

/** Folding never stretches a target beyond this many verses. */
export const LONGEST_FOLD = 5;

export const byKind = (
  a: { kind: ParallelKind },
  b: { kind: ParallelKind },
): number => PARALLEL_KINDS.indexOf(a.kind) - PARALLEL_KINDS.indexOf(b.kind);

/**
 * Folds claims that overlap into targets that do not. The strongest claim sets
 * the range; a weaker one adds its support, and its verses only while the range stays short.
 */
export function fold(claims: Claim[]): Target[] {
  const targets: Target[] = [];
  const strongestFirst = [...claims].sort(
    (a, b) => byKind(a, b) || b.weight - a.weight || lengthOf(a) - lengthOf(b),
  );
  for (const claim of strongestFirst) {
    const touched = targets.filter(target => overlaps(target, claim));
    const { first, last, kind } = claim;
    if (!touched.length) targets.push({ first, last, kind, claims: [claim] });
    for (const target of touched) target.claims.push(claim);
    if (touched.length !== 1 || touched[0].kind !== kind) continue;
    const union = {
      first: Math.min(first, touched[0].first),
      last: Math.max(last, touched[0].last),
    };
    if (lengthOf(union) <= LONGEST_FOLD) Object.assign(touched[0], union);
  }
  return targets;
}
