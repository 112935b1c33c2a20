import type { SourceChapter } from './swordModule';

const HEADING = /<title type="x-m?s">/g;
const NOT_SCRIPTURE = /<(title|note)[ >].*?<\/\1>|<[^>]*>/gs;

function splitClosingHeadings(slot: string): [verse: string, rest: string] {
  const first = [...slot.matchAll(HEADING)].find(
    ({ index }) => !slot.slice(index).replace(NOT_SCRIPTURE, '').trim(),
  );
  return first
    ? [slot.slice(0, first.index), slot.slice(first.index)]
    : [slot, ''];
}

/** A heading that ends a verse opens the next, with any footnote after it. */
export function moveHeadings(chapters: SourceChapter[]): SourceChapter[] {
  let carried = '';
  return chapters.map(chapter => ({
    ...chapter,
    slots: chapter.slots.map(slot => {
      const [verse, rest] = splitClosingHeadings(carried + slot);
      carried = rest;
      return verse;
    }),
  }));
}
