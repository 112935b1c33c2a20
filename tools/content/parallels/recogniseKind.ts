import { foldText } from '../../../src/domain/foldText';
import type { ParallelKind } from '../../../src/types/parallels';
import type { VerseIndex } from './verseIndex';
import type { Wording } from './wording';

export interface Evidence {
  /** The verse, and the one of its target that is most like it. */
  places: [number, number];
  likeness: number;
  /** The sources' summed weight. */
  support: number;
}

const ANNOUNCES_QUOTATION =
  /\b(escrit(o|ura)|(el|del) profeta|cumpli(ese|era|o)|habeis leido|fue dicho|(dice|dijo) (isaias|david|moises|dios)|(isaias|david|moises|la ley) (dice|dijo))\b/;
const GOSPELS = ['MAT', 'MRK', 'LUK', 'JHN'];
const LEAST_LIKENESS = 0.2;

/** Tells a quotation or a true parallel that no source marks as one, by the words that the two share. */
export function kindRecogniser(
  index: VerseIndex,
  wording: Wording,
): (evidence: Evidence) => ParallelKind {
  const { verses, isNewTestament } = index;
  const announces = (place: number): boolean =>
    ANNOUNCES_QUOTATION.test(foldText(verses[place].text));
  const isAnnounced = (place: number): boolean =>
    announces(place) ||
    (verses[place - 1].text.endsWith(':') && announces(place - 1));

  return ({ places: [a, b], likeness, support }) => {
    if (likeness < LEAST_LIKENESS || support < 2) return 'related';
    const phrase = wording.sharedPhrase(a, b);
    if (isNewTestament(a) !== isNewTestament(b)) {
      const isQuotation = isAnnounced(Math.max(a, b))
        ? phrase >= 12 && support >= 3
        : phrase >= 22 && likeness >= 0.4 && support >= 3;
      return isQuotation ? 'quotation' : 'related';
    }
    const [bookA, bookB] = [verses[a].bookId, verses[b].bookId];
    const areGospels =
      bookA !== bookB && [bookA, bookB].every(id => GOSPELS.includes(id));
    const isParallel = areGospels
      ? likeness >= 0.4 && phrase >= 12 && support >= 3
      : likeness >= 0.55 && phrase >= 20;
    return isParallel ? 'parallel' : 'related';
  };
}
