import { getLocales } from 'expo-localization';
import type { CalendarId } from '../types/calendar';

export function regionalCalendar(): CalendarId {
  return getLocales()[0]?.regionCode === 'ES' ? 'es' : 'general';
}
