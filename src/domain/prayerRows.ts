import type { Block, PrayerSection } from '../types/text';

/** For a section's index, which of its alternatives is shown; absent or 0 is its own text. */
export type Choices = Record<number, number | undefined>;

/** A page is a flat list of these, so that it can be virtualized and a place can be one paragraph. */
export type PrayerRow =
  | { type: 'head'; sectionIndex: number }
  | { type: 'block'; sectionIndex: number; block: Block; runsOn: boolean };

/** An intercession's two halves, or a verse and its response, are set close together. */
function runsOn({ kind }: Block, next: Block | undefined): boolean {
  return (
    kind === 'versicle' || kind === 'petition' || next?.kind === 'petition'
  );
}

export function prayerRows(
  sections: readonly PrayerSection[],
  choices: Choices,
): PrayerRow[] {
  return sections.flatMap((section, sectionIndex): PrayerRow[] => {
    const { blocks } =
      section.alternatives?.[(choices[sectionIndex] ?? 0) - 1] ?? section;
    return [
      { type: 'head', sectionIndex },
      ...blocks.map((block, index) => ({
        type: 'block' as const,
        sectionIndex,
        block,
        runsOn: runsOn(block, blocks[index + 1]),
      })),
    ];
  });
}

/** The choices after asking a section for its next text, round to the first. */
export function withNextChoice(
  sections: readonly PrayerSection[],
  choices: Choices,
  sectionIndex: number,
): Choices {
  const count = (sections[sectionIndex].alternatives?.length ?? 0) + 1;
  return {
    ...choices,
    [sectionIndex]: ((choices[sectionIndex] ?? 0) + 1) % count,
  };
}
