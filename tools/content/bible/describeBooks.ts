import { hasVerse } from '../../../src/domain/passage';
import { CANON } from '../../../src/domain/reference/canon';
import { addressOf } from '../../../src/domain/verseId';
import type { Book, Chapter } from '../../../src/types/bible';
import { differencesOf } from './numbering';

const FIRST_NT_BOOK = CANON.findIndex(([id]) => id === 'MAT');

/** Where to send a reader who asks for a verse that only other Bibles have. */
function findElsewhere(book: Book, chapters: Chapter[]): Book['elsewhere'] {
  const elsewhere: Book['elsewhere'] = {};
  for (const { number, verses } of chapters) {
    verses.forEach(({ verse }, index) => {
      for (let gap = verse + 1; gap < verses[index + 1]?.verse; gap++)
        elsewhere[`${number}.${gap}`] = [number, verse];
    });
  }
  // Psalms differ by whole chapters, which the reference parser handles.
  if (book.id === 'PSA') return elsewhere;
  for (const numbering of ['hebrew', 'kjv'] as const) {
    for (const [theirs, ours] of differencesOf(numbering)) {
      if (!theirs.startsWith(book.id)) continue;
      const [from, to] = [addressOf(theirs), addressOf(ours.main)];
      if (
        !hasVerse(book, from.chapter, from.verse) &&
        hasVerse(book, to.chapter, to.verse)
      )
        elsewhere[`${from.chapter}.${from.verse}`] ??= [to.chapter, to.verse];
    }
  }
  return elsewhere;
}

export function describeBooks(allChapters: Chapter[]): Book[] {
  return CANON.flatMap(([id, name, abbrev], index) => {
    const chapters = allChapters.filter(chapter => chapter.bookId === id);
    if (!chapters.length) return [];
    const book: Book = {
      id,
      testament: index < FIRST_NT_BOOK ? 'OT' : 'NT',
      order: index + 1,
      name,
      abbrev,
      chapters: chapters.length,
      verseCounts: chapters.map(
        ({ verses }) => verses[verses.length - 1].verse,
      ),
    };
    return [{ ...book, elsewhere: findElsewhere(book, chapters) }];
  });
}
