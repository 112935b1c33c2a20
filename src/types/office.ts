import type { PrayerSection } from './text';

export const HOURS = [
  'readings',
  'lauds',
  'terce',
  'sext',
  'none',
  'vespers',
  'compline',
] as const;
export type Hour = (typeof HOURS)[number];

/** An hour, or the Office of Readings joined to Lauds. */
export type OfficeId = Hour | 'hybrid';

export type OfficeSectionKey =
  | 'invitatory'
  | 'opening'
  | 'examen'
  | 'hymn'
  | 'psalm'
  | 'verse'
  | 'firstReading'
  | 'secondReading'
  | 'responsory'
  | 'teDeum'
  | 'shortReading'
  | 'gospelCanticle'
  | 'intercessions'
  | 'ourFather'
  | 'closingPrayer'
  | 'marianAntiphon';

export type OfficeSection = PrayerSection<OfficeSectionKey>;

export interface BreviaryHour {
  id: string;
  hour: OfficeId;
  sections: OfficeSection[];
}
