import type { Book, VerseId } from '../../types/bible';
import type { BookMatches } from '../../types/search';

/**
 * Turns rising ordinals into verse ids by book. An ordinal counts every verse
 * number of every chapter, from 0 at the Bible's first.
 */
export function groupByBook(
  ordinals: readonly number[],
  books: readonly Book[],
  bookEnds: readonly number[],
): BookMatches[] {
  const groups: BookMatches[] = [];
  const { length } = ordinals;
  for (let at = 0, index = 0; at < length;) {
    while (bookEnds[index] <= ordinals[at]) index++;
    const { id, verseCounts } = books[index];
    const bookEnd = bookEnds[index];
    const verseIds: VerseId[] = [];
    let chapter = 0;
    let chapterEnd = bookEnds[index - 1] ?? 0;
    let beforeChapter = 0;
    let prefix = '';
    for (; at < length && ordinals[at] < bookEnd; at++) {
      const ordinal = ordinals[at];
      if (ordinal >= chapterEnd) {
        while (ordinal >= chapterEnd) chapterEnd += verseCounts[chapter++];
        beforeChapter = chapterEnd - verseCounts[chapter - 1] - 1;
        prefix = id + '.' + chapter + '.';
      }
      verseIds.push(prefix + (ordinal - beforeChapter));
    }
    groups.push({ bookId: id, verseIds });
  }
  return groups;
}
