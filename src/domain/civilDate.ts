import moment from 'moment';
import type { CivilDate } from '../types/calendar';

const ISO_DAY = 'YYYY-MM-DD';

// Arithmetic runs in UTC, which has no skipped or repeated midnights.
const parse = (date: CivilDate): moment.Moment =>
  moment.utc(date, ISO_DAY, true);

/** The day on the device's own clock. */
export function civilDateOf(instant: Date): CivilDate {
  return moment(instant).format(ISO_DAY);
}

export function isCivilDate(text: string): boolean {
  return parse(text).isValid();
}

export function addDays(date: CivilDate, days: number): CivilDate {
  return parse(date).add(days, 'days').format(ISO_DAY);
}

/** 0 is Sunday. */
export function weekdayOf(date: CivilDate): number {
  return parse(date).day();
}

/** 1 is the first of January. */
export function dayOfYear(date: CivilDate): number {
  return parse(date).dayOfYear();
}
