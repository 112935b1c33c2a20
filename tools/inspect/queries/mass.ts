import { blocksText } from '../../../src/domain/richText';
import type { PrayerSection } from '../../../src/types/text';
import { dayQuery, type Query } from '../query';

function plain({
  heading,
  source,
  blocks,
  alternatives,
}: PrayerSection): object {
  return {
    heading,
    ref: typeof source === 'object' ? source.label : source,
    text: blocksText(blocks),
    alternatives: alternatives?.map(other => ({
      label: other.label,
      text: blocksText(other.blocks),
    })),
  };
}

export const massQueries: Record<string, Query> = {
  readings: dayQuery(async (content, day) => {
    const lectionary = await content.getReadings(day);
    if (!lectionary) return null;
    const readings = lectionary.readings.map(async reading => {
      const passage = reading.source?.passage;
      const verses = passage ? await content.getPassage(passage) : [];
      return {
        kind: reading.key,
        ...plain(reading),
        verseIds: verses.map(verse => verse.id),
      };
    });
    return { readings: await Promise.all(readings) };
  }),
  mass: dayQuery(async (content, day) => {
    const mass = await content.getMass(day);
    const sections = mass?.sections.map(section => ({
      key: section.key,
      ...plain(section),
    }));
    return mass && { title: mass.title, sections };
  }),
};
