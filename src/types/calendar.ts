import type { PassageId } from './bible';

/** "2027-01-06": a day in the device's zone, never an instant. */
export type CivilDate = string;

export const CALENDAR_IDS = ['es', 'general'] as const;
export type CalendarId = (typeof CALENDAR_IDS)[number];

export type Season =
  'advent' | 'christmas' | 'lent' | 'triduum' | 'easter' | 'ordinary';
export type Colour = 'white' | 'red' | 'green' | 'violet' | 'rose';
export type Rank =
  'solemnity' | 'sunday' | 'feast' | 'memorial' | 'commemoration' | 'weekday';
export type PsalterWeek = 1 | 2 | 3 | 4;

export interface Celebration {
  /** romcal's id. */
  id: string;
  /** In Spanish, as an ordo prints it. */
  title: string;
  season: Season;
  /** Null where an ordo prints none: Christmas time, the Triduum, the days after Ash Wednesday. */
  week: number | null;
  psalterWeek: PsalterWeek;
  rank: Rank;
  colour: Colour;
}

/** Whose Vespers a day's evening is. */
export interface Evening {
  celebration: string;
  title: string;
  colour: Colour;
  isFirstVespers: boolean;
}

export interface LiturgicalDay extends Celebration {
  date: CivilDate;
  calendar: CalendarId;
  evening: Evening;
  lectionaryId: string;
  missalId: string;
  breviaryId: string;
  saintIds: string[];
  dailyVerseRef: PassageId | null;
}
