import { passageIdOf } from '../../../src/domain/passage';
import type { CitedRange } from '../../../src/domain/reference/parseLocator';
import {
  asHebrewPsalms,
  parseReference,
  type Reference,
} from '../../../src/domain/reference/parseReference';
import {
  CONTINUED_PSALMS,
  resolveRanges,
} from '../../../src/domain/reference/resolveRanges';
import { addressOf } from '../../../src/domain/verseId';
import type { Book, PassageId } from '../../../src/types/bible';
import { toOurVerse, type Numbering } from './numbering';

const GREEK_BOOKS = ['TOB', 'JDT', 'WIS', 'SIR', 'BAR', '1MA', '2MA'];

function renumbered(
  { book, ranges }: Reference,
  numbering: Numbering,
): CitedRange[] {
  return ranges.map(range => {
    if (range.verse === undefined) return range;
    const [from, to] = [
      `${range.chapter}.${range.verse}`,
      `${range.lastChapter}.${range.lastVerse}`,
    ].map(place => addressOf(toOurVerse(`${book.id}.${place}`, numbering)));
    return {
      chapter: from.chapter,
      verse: from.verse,
      lastChapter: to.chapter,
      lastVerse: to.verse,
    };
  });
}

function liturgicalPsalm(range: CitedRange): CitedRange {
  const { chapter, verse = 0, lastVerse = 0 } = range;
  const before = CONTINUED_PSALMS[chapter];
  return before && verse > before
    ? { ...range, verse: verse - before, lastVerse: lastVerse - before }
    : range;
}

/** The passages that a liturgical citation may mean, the likeliest first. */
export function liturgicalPassages(
  citation: string,
  books: Book[],
): PassageId[] {
  return parseReference(citation, books, {
    listsVersesAfterSemicolon: true,
  }).flatMap(reference => {
    const { book, ranges } = reference;
    const readings =
      book.id === 'PSA'
        ? [ranges.map(liturgicalPsalm), asHebrewPsalms(ranges)]
        : [
            renumbered(
              reference,
              GREEK_BOOKS.includes(book.id) ? 'greek' : 'hebrew',
            ),
            ranges,
          ];
    return readings.flatMap(reading => {
      const resolved = resolveRanges(book, reading);
      return 'cause' in resolved ? [] : [passageIdOf(resolved)];
    });
  });
}
