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
import { tidyCitation } from './tidyCitation';

const GREEK_BOOKS = ['TOB', 'JDT', 'WIS', 'SIR', 'BAR', '1MA', '2MA'];

function renumbered(
  { book, ranges }: Reference,
  numbering: Numbering,
): CitedRange[] {
  return ranges.map(range => {
    if (range.verse === undefined) return range;
    const start = `${book.id}.${range.chapter}.${range.verse}`;
    const end = `${book.id}.${range.lastChapter}.${range.lastVerse}`;
    // A single verse opens where most of its words are.
    const from = addressOf(
      toOurVerse(start, numbering, start === end ? 'main' : 'first'),
    );
    const to = addressOf(toOurVerse(end, numbering, 'last'));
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

function readingsOf(reference: Reference): CitedRange[][] {
  const { book, ranges, isPsalmCertain } = reference;
  if (book.id === 'PSA') {
    return [
      ranges.map(liturgicalPsalm),
      ranges,
      ...(isPsalmCertain ? [] : [asHebrewPsalms(ranges)]),
    ];
  }
  // The liturgy counts the Greek canticles of Daniel 3, as this Bible does.
  if (book.id === 'DAN' && ranges[0].chapter === 3)
    return [ranges, renumbered(reference, 'hebrew')];
  return GREEK_BOOKS.includes(book.id)
    ? [renumbered(reference, 'greek'), ranges]
    : [renumbered(reference, 'hebrew'), ranges, renumbered(reference, 'kjv')];
}

/** The passages that a liturgical citation may mean, the likeliest first. */
export function liturgicalPassages(
  citation: string,
  books: Book[],
): PassageId[] {
  const references = parseReference(tidyCitation(citation), books, {
    listsVersesAfterSemicolon: true,
  });
  const passages = references.flatMap(reference =>
    readingsOf(reference).flatMap(reading => {
      const resolved = resolveRanges(reference.book, reading);
      return 'cause' in resolved ? [] : [passageIdOf(resolved)];
    }),
  );
  return [...new Set(passages)];
}
