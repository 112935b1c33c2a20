import type {
  Book,
  PassageId,
  VerseAddress,
  VerseId,
  VerseRange,
} from '../types/bible';
import { chapterLabel, findBook } from './books';
import { verseIdOf } from './verseId';

const RANGE_ID = /^(\w{3})\.(\d+)(?:\.(\d+)(?:-(?:(\d+)\.)?(\d+))?)?$/;

/** False too for the few verses that this Bible skips, such as Acts 8:37. */
export function hasVerse(book: Book, chapter: number, verse: number): boolean {
  return (
    verse >= 1 &&
    verse <= book.verseCounts[chapter - 1] &&
    !book.elsewhere?.[`${chapter}.${verse}`]
  );
}

/** Negative when `a` comes first; both are of one book. */
export function compareAddresses(a: VerseAddress, b: VerseAddress): number {
  return a.chapter - b.chapter || a.verse - b.verse;
}

function parseRange(id: string, books: readonly Book[]): VerseRange | null {
  const [, bookId, ...numbers] = RANGE_ID.exec(id) ?? [];
  const book = findBook(books, bookId);
  if (!book) return null;
  const [chapter, verse, lastChapter = chapter, lastVerse = verse] = numbers;
  const from = { bookId, chapter: Number(chapter), verse: Number(verse ?? 1) };
  const to = {
    bookId,
    chapter: Number(lastChapter),
    verse: Number(lastVerse ?? book.verseCounts[from.chapter - 1]),
  };
  const isValid =
    hasVerse(book, from.chapter, from.verse) &&
    hasVerse(book, to.chapter, to.verse) &&
    compareAddresses(from, to) <= 0;
  if (!isValid) return null;
  return verse ? { from, to } : { from, to, isChapter: true };
}

/** Null when the id is malformed or names a verse that this Bible lacks. */
export function parsePassage(
  id: PassageId,
  books: readonly Book[],
): VerseRange[] | null {
  const ranges: VerseRange[] = [];
  for (const part of id.split(',')) {
    const range = parseRange(part, books);
    if (!range) return null;
    if (ranges.length && range.from.bookId !== ranges[0].from.bookId)
      return null;
    ranges.push(range);
  }
  return ranges;
}

export function passageIdOf(ranges: readonly VerseRange[]): PassageId {
  return ranges
    .map(({ from, to, isChapter }) => {
      if (isChapter) return `${from.bookId}.${from.chapter}`;
      const start = verseIdOf(from);
      if (to.chapter !== from.chapter)
        return `${start}-${to.chapter}.${to.verse}`;
      return to.verse === from.verse ? start : `${start}-${to.verse}`;
    })
    .join(',');
}

/** Each verse once, in the order cited; none for a passage that does not exist. */
export function verseIdsOf(
  passage: PassageId,
  books: readonly Book[],
): VerseId[] {
  const ids = new Set<VerseId>();
  for (const { from, to } of parsePassage(passage, books) ?? []) {
    const book = findBook(books, from.bookId)!;
    for (let chapter = from.chapter; chapter <= to.chapter; chapter++) {
      const first = chapter === from.chapter ? from.verse : 1;
      const last =
        chapter === to.chapter ? to.verse : book.verseCounts[chapter - 1];
      for (let verse = first; verse <= last; verse++) {
        if (hasVerse(book, chapter, verse))
          ids.add(verseIdOf({ bookId: book.id, chapter, verse }));
      }
    }
  }
  return Array.from(ids);
}

function versesLabel({ from, to }: VerseRange): string {
  if (to.chapter !== from.chapter)
    return `${from.verse}–${chapterLabel(to.bookId, to.chapter)},${to.verse}`;
  return to.verse === from.verse
    ? `${from.verse}`
    : `${from.verse}-${to.verse}`;
}

/** The part of a label after the book: "2,4-9.15; 3,1". */
export function rangesLabel(ranges: readonly VerseRange[]): string {
  return ranges
    .map((range, index) => {
      const { bookId, chapter } = range.from;
      const previous: VerseRange | undefined = ranges[index - 1];
      const opening = `${previous ? '; ' : ''}${chapterLabel(bookId, chapter)}`;
      if (range.isChapter) return opening;
      const continues = previous?.to.chapter === chapter && !previous.isChapter;
      return `${continues ? '.' : `${opening},`}${versesLabel(range)}`;
    })
    .join('');
}

/** "Jn 3,16", "Is 52,13–53,12", "Sal 22 (23),1". A passage that does not exist is labelled as well as its id allows. */
export function passageLabel(
  passage: PassageId,
  books: readonly Book[],
): string {
  const bookId = passage.slice(0, 3);
  const abbrev = findBook(books, bookId)?.abbrev ?? bookId;
  const ranges = parsePassage(passage, books);
  const numbers = ranges
    ? rangesLabel(ranges)
    : passage.split(',')[0].slice(4).replace(/\./g, ',');
  return `${abbrev} ${numbers}`.trim();
}
