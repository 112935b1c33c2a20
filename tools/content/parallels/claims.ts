import type { ParallelKind } from '../../../src/types/parallels';
import {
  lengthOf,
  overlaps,
  placesOf,
  type Link,
  type LinkSource,
  type Span,
} from './link';
import type { Wording } from './wording';

/** What one link says of one verse. */
export interface Claim extends Span {
  source: LinkSource;
  kind: ParallelKind;
  weight: number;
  /** The source gives it at the other end. */
  isReversed: boolean;
}

/** What each source's full confidence is worth, and the share of it that holds in reverse. */
const WORTH: Record<LinkSource, { weight: number; reversed: number }> = {
  ubs: { weight: 4, reversed: 1 },
  own: { weight: 4, reversed: 1 },
  openbible: { weight: 3, reversed: 0.75 },
  haydock: { weight: 2.5, reversed: 1 },
  footnotes: { weight: 1.6, reversed: 0.75 },
};

/** More verses than this point at nothing in particular. */
export const LONGEST_TARGET = 30;
const PRECISE_RANGE = 3;

const precisionOf = (span: Span): number =>
  Math.min(1, (PRECISE_RANGE / lengthOf(span)) ** 0.25);

/** The verses of a target that lead back: all of a true parallel or a short range, else its first and its likest. */
function returningPlaces(link: Link, wording: Wording): number[] {
  const { source, from, to } = link;
  const places = placesOf(to);
  if (source === 'ubs' || source === 'own' || places.length <= PRECISE_RANGE)
    return places;
  const likeness = places.map(place => wording.likeness(from.first, place));
  const likest = places[likeness.indexOf(Math.max(...likeness))];
  return likest === to.first ? [likest] : [to.first, likest];
}

/** Each verse's claims, by its place: every link is entered at both of its ends. */
export function claimsByVerse(links: Link[], wording: Wording): Claim[][] {
  const claims: Claim[][] = [];
  for (const link of links) {
    const { source, kind, from, to } = link;
    if (overlaps(from, to) || lengthOf(to) > LONGEST_TARGET) continue;
    const worth = WORTH[source];
    const full =
      worth.weight * link.confidence * precisionOf(from) * precisionOf(to);
    const enter = (
      place: number,
      { first, last }: Span,
      isReversed: boolean,
    ): void => {
      const weight = isReversed ? full * worth.reversed : full;
      (claims[place] ??= []).push({
        first,
        last,
        source,
        kind,
        weight,
        isReversed,
      });
    };
    for (let place = from.first; place <= from.last; place++)
      enter(place, to, false);
    for (const place of returningPlaces(link, wording))
      enter(place, from, true);
  }
  return claims;
}
