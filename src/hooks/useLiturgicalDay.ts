import type { UseQueryResult } from '@tanstack/react-query';
import type { ContentRepository } from '../services/content/contentRepository';
import { useSettings } from '../stores/settingsStore';
import type { CivilDate, LiturgicalDay } from '../types/calendar';
import { useContent } from './useContent';

export interface OnDay<Data> {
  day: LiturgicalDay;
  data: Data;
}

/** A date's liturgical day in the user's calendar, with what `read` finds for it. Null out of range. */
export function useLiturgicalDay<Data = null>(
  date: CivilDate,
  name = 'day',
  read?: (content: ContentRepository, day: LiturgicalDay) => Promise<Data>,
): UseQueryResult<OnDay<Data | null> | null> {
  const calendar = useSettings(settings => settings.calendar);
  return useContent([name, date, calendar], async content => {
    const day = await content.getDay(date, calendar);
    return day && { day, data: (await read?.(content, day)) ?? null };
  });
}
