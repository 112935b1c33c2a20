import type { CalendarDay } from '../types';

/** Every day from 2024 to 2050, in both calendars. */
export async function buildCalendars(): Promise<CalendarDay[]> {
  return []; // UNBUILT
}
