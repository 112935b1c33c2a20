import type {
  CivilDate,
  Colour,
  PsalterWeek,
  Rank,
  Season,
} from '../../../src/types/calendar';
import type { CalendarDay } from '../types';

/** A celebration, or a season's own day, apart from the date on which it falls. */
export interface Observance {
  id: string;
  rank: Rank;
  colour: Colour;
  /** Its number in the Table of Liturgical Days: 1 is the Triduum, 13 a weekday. */
  precedence: number;
  /** Of the Proper of Saints, which goes by the date. */
  isSanctoral: boolean;
}

/** A day while the rules are still at work on it. */
export interface DraftDay extends Pick<
  CalendarDay,
  'dayOfWeek' | 'weekdayId' | 'sundayCycle' | 'weekdayCycle'
> {
  date: CivilDate;
  season: Season;
  week: number | null;
  psalterWeek: PsalterWeek;
  observance: Observance;
}
