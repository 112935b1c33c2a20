import type { Book, BookId, ChapterId } from '../types/bible';
import { foldText } from './foldText';
import { hebrewPsalmNumbers } from './psalmNumbers';
import { bookKey, findBookIds } from './reference/findBookIds';

export function findBook(books: readonly Book[], id: BookId): Book | undefined {
  return books.find(book => book.id === id);
}

/** The books with a word that the query begins, or that it abbreviates, in canonical order. */
export function filterBooks(books: readonly Book[], query: string): Book[] {
  const compact = (text: string): string =>
    foldText(text).replace(/[\s.]/g, '');
  const typed = compact(query);
  const key = bookKey(query);
  const named = findBookIds(query);
  return books.filter(
    book =>
      named.includes(book.id) ||
      book.name
        .split(' ')
        .some((_, at, words) =>
          compact(words.slice(at).join('')).startsWith(typed),
        ) ||
      compact(book.abbrev).startsWith(typed) ||
      compact(book.abbrev).replace(/^\d/, '') === key,
  );
}

/** "23" for Psalm 22, "9-10" for Psalm 9; null where both numberings agree. */
export function hebrewPsalmLabel(vulgateNumber: number): string | null {
  const label = hebrewPsalmNumbers(vulgateNumber).join('-');
  return label === String(vulgateNumber) ? null : label;
}

/** A chapter's number as printed: a psalm carries the Hebrew one too, "22 (23)". */
export function chapterLabel(bookId: BookId, chapter: number): string {
  const hebrew = bookId === 'PSA' && hebrewPsalmLabel(chapter);
  return hebrew ? `${chapter} (${hebrew})` : String(chapter);
}

/** "Génesis 1", "Salmo 22 (23)". */
export function chapterTitle(book: Book, chapter: number): string {
  const name = book.id === 'PSA' ? 'Salmo' : book.name;
  return `${name} ${chapterLabel(book.id, chapter)}`;
}

/** The next or previous chapter, across books; null at the Bible's two ends. */
export function neighbourChapter(
  books: readonly Book[],
  chapterId: ChapterId,
  step: 1 | -1,
): ChapterId | null {
  const [bookId, number] = chapterId.split('.');
  const index = books.findIndex(book => book.id === bookId);
  if (index < 0) return null;
  const chapter = Number(number) + step;
  if (chapter >= 1 && chapter <= books[index].chapters)
    return `${bookId}.${chapter}`;
  const next: Book | undefined = books[index + step];
  return next ? `${next.id}.${step === 1 ? 1 : next.chapters}` : null;
}
