import { useMemo, useState } from 'react';
import {
  prayerRows,
  withNextChoice,
  type Choices,
  type PrayerRow,
} from '../domain/prayerRows';
import type { PrayerSection } from '../types/text';

export interface PrayerRows {
  sections: readonly PrayerSection[];
  rows: PrayerRow[];
  choices: Choices;
  chooseNext: (sectionIndex: number) => void;
}

/** A page's rows, which change when the reader asks for another hymn or form. */
export function usePrayerRows(
  sections: readonly PrayerSection[],
  initialChoices: Choices = {},
): PrayerRows {
  const [choices, setChoices] = useState(initialChoices);
  return useMemo(
    () => ({
      sections,
      choices,
      rows: prayerRows(sections, choices),
      chooseNext: index => setChoices(withNextChoice(sections, choices, index)),
    }),
    [sections, choices],
  );
}
