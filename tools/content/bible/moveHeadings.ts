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

/** A heading that ends a verse opens the chapter's next, with any footnote after it. */
export function moveHeadings(chapter: SourceChapter): SourceChapter {
  const slots = [...chapter.slots];
  for (let at = 0; at < slots.length - 1; at++) {
    const [verse, rest] = splitClosingHeadings(slots[at]);
    slots[at] = verse;
    slots[at + 1] = rest + slots[at + 1];
  }
  return { ...chapter, slots };
}
