import { CANON } from '../domain/reference/canon';
import type { Book } from '../types/bible';

const CHAPTERS: Record<string, number> = {
  GEN: 50,
  PSA: 150,
  ISA: 66,
  PHM: 1,
  JUD: 1,
  MAL: 4,
};

/** The 73 books for tests that need no pack: most have 28 chapters, and every chapter 40 verses. */
export const canonBooks: Book[] = CANON.map(([id, name, abbrev], index) => {
  const chapters = CHAPTERS[id] ?? 28;
  return {
    id,
    name,
    abbrev,
    order: index + 1,
    testament: index < 46 ? 'OT' : 'NT',
    chapters,
    verseCounts: Array(chapters).fill(40),
    elsewhere: id === 'ACT' ? { '7.41': [7, 40], '8.37': [8, 36] } : {},
  };
});
