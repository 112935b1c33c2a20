import type { Claim } from './claims';
import { byKind, fold, type Target } from './fold';
import { lengthOf, type Span } from './link';
import { kindRecogniser } from './recogniseKind';
import type { VerseIndex } from './verseIndex';
import type { Wording } from './wording';

export interface RankedTarget extends Target {
  score: number;
}

/** What identical wording adds to a score. */
const WORDING_WEIGHT = 3;
/** A source that gives a link at both ends adds this share of the weaker one. */
const MUTUAL_SHARE = 0.4;
/** A mere relation under this score is noise. */
const LEAST_SCORE = 1.9;
/** OpenBible, which lends most links their support, lacks these books. */
const LEAST_DEUTEROCANONICAL_SCORE = 1.5;
/** A relation with this score is kept however crowded the verse, so that it runs both ways. */
const STRONG_SCORE = 5;
const MOST_TARGETS = 15;
/** The verses around one are already on the page. */
const NEIGHBOURHOOD = 3;

/** Each source counts once, so agreement outweighs repetition. */
function supportOf(target: Target): number {
  const best: Record<string, [forward: number, reversed: number]> = {};
  for (const claim of target.claims) {
    const weights = (best[claim.source] ??= [0, 0]);
    const side = Number(claim.isReversed);
    // A long range says little about the few verses of it that the target holds.
    const share = Math.min(
      1,
      Math.sqrt((2 * lengthOf(target)) / lengthOf(claim)),
    );
    weights[side] = Math.max(weights[side], claim.weight * share);
  }
  return Object.values(best).reduce(
    (sum, [a, b]) => sum + Math.max(a, b) + MUTUAL_SHARE * Math.min(a, b),
    0,
  );
}

/** Turns a verse's claims into the targets worth opening, best first. */
export function ranker(
  index: VerseIndex,
  wording: Wording,
): (place: number, claims: Claim[]) => RankedTarget[] {
  const recogniseKind = kindRecogniser(index, wording);

  function judge(place: number, target: Target): RankedTarget {
    let likest = target.first;
    let likeness = 0;
    for (let other = target.first; other <= target.last; other++) {
      const found = wording.likeness(place, other);
      if (found > likeness) [likest, likeness] = [other, found];
    }
    const support = supportOf(target);
    const kind =
      target.kind === 'related'
        ? recogniseKind({ places: [place, likest], likeness, support })
        : target.kind;
    return { ...target, kind, score: support + WORDING_WEIGHT * likeness };
  }

  function isWorthOpening(place: number, target: RankedTarget): boolean {
    if (target.kind !== 'related') return true;
    const around: Span = {
      first: place - NEIGHBOURHOOD,
      last: place + NEIGHBOURHOOD,
    };
    if (target.first >= around.first && target.last <= around.last)
      return false;
    const least = [place, target.first].some(index.isDeuterocanonical)
      ? LEAST_DEUTEROCANONICAL_SCORE
      : LEAST_SCORE;
    return target.score >= least;
  }

  return (place, claims) =>
    fold(claims)
      .map(target => judge(place, target))
      .filter(target => isWorthOpening(place, target))
      .sort((a, b) => byKind(a, b) || b.score - a.score || a.first - b.first)
      .filter(
        ({ kind, score, claims: behind }, position) =>
          position < MOST_TARGETS ||
          kind !== 'related' ||
          score >= STRONG_SCORE ||
          behind.some(({ source }) => source === 'own'),
      );
}
