import type { Book, VerseAddress, VerseRange } from '../../types/bible';
import { compareAddresses, hasVerse } from '../passage';
import type { CitedRange } from './parseLocator';

/** Why a well-formed reference opens nothing. */
export type Fault =
  | { cause: 'chapter' }
  | { cause: 'verse'; chapter: number }
  | { cause: 'order' };

/** The liturgy numbers Psalms 115 and 147 on from the psalm before; here they restart at 1. */
export const CONTINUED_PSALMS: Record<number, number | undefined> = {
  115: 9,
  147: 11,
};

function restarted(book: Book, range: CitedRange): CitedRange {
  const { chapter, verse = 0, lastVerse = 0 } = range;
  const before = book.id === 'PSA' && CONTINUED_PSALMS[chapter];
  return before && verse > before && !hasVerse(book, chapter, lastVerse)
    ? { ...range, verse: verse - before, lastVerse: lastVerse - before }
    : range;
}

function locate(
  book: Book,
  chapter: number,
  verse: number,
): VerseAddress | null {
  const [c, v] = book.elsewhere?.[`${chapter}.${verse}`] ?? [chapter, verse];
  return hasVerse(book, c, v)
    ? { bookId: book.id, chapter: c, verse: v }
    : null;
}

function missing(book: Book, chapter: number): Fault {
  return chapter >= 1 && chapter <= book.chapters
    ? { cause: 'verse', chapter }
    : { cause: 'chapter' };
}

function wholeChapters(book: Book, range: CitedRange): VerseRange[] | Fault {
  if (range.lastChapter < range.chapter) return { cause: 'order' };
  if (range.chapter < 1 || range.lastChapter > book.chapters)
    return { cause: 'chapter' };
  const at = (chapter: number, verse: number): VerseAddress => ({
    bookId: book.id,
    chapter,
    verse,
  });
  return book.verseCounts
    .slice(range.chapter - 1, range.lastChapter)
    .map((count, index) => ({
      from: at(range.chapter + index, 1),
      to: at(range.chapter + index, count),
      isChapter: true,
    }));
}

function resolveRange(book: Book, cited: CitedRange): VerseRange[] | Fault {
  const { chapter, verse, lastChapter, lastVerse = 0 } = restarted(book, cited);
  if (verse === undefined) return wholeChapters(book, cited);
  const from = locate(book, chapter, verse);
  if (!from) return missing(book, chapter);
  // A range that runs past its chapter's end stops there.
  const to =
    locate(book, lastChapter, lastVerse) ??
    (lastVerse > 0 &&
      locate(book, lastChapter, book.verseCounts[lastChapter - 1]));
  if (!to) return missing(book, lastChapter);
  return compareAddresses(from, to) > 0 ? { cause: 'order' } : [{ from, to }];
}

/** Joins what touches: "7-8a. 8b-9. 10" is 7-10. */
function append(ranges: VerseRange[], next: VerseRange): void {
  const last: VerseRange | undefined = ranges[ranges.length - 1];
  const touches =
    last &&
    !last.isChapter &&
    !next.isChapter &&
    compareAddresses(last.from, next.from) <= 0 &&
    compareAddresses(next.from, { ...last.to, verse: last.to.verse + 1 }) <= 0;
  if (!touches) ranges.push(next);
  else if (compareAddresses(last.to, next.to) < 0) last.to = next.to;
}

/** The verses that cited ranges open in this Bible's numbering, or the first fault. */
export function resolveRanges(
  book: Book,
  cited: readonly CitedRange[],
): VerseRange[] | Fault {
  const ranges: VerseRange[] = [];
  for (const range of cited) {
    const resolved = resolveRange(book, range);
    if ('cause' in resolved) return resolved;
    resolved.forEach(next => append(ranges, next));
  }
  return ranges;
}
