import { bibleWords } from '../../../constants/words/bible';
import type { Book } from '../../../types/bible';

export function chapterCount({ id, chapters }: Book): string {
  return bibleWords.books[id === 'PSA' ? 'psalms' : 'chapters'](chapters);
}
