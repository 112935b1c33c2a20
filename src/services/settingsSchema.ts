import * as z from 'zod/mini';
import { CALENDAR_IDS } from '../types/calendar';
import { FONT_SIZE, THEME_CHOICES, type Settings } from '../types/settings';

export const settingsSchema: z.ZodMiniType<Settings> = z.object({
  theme: z.enum(THEME_CHOICES),
  fontSize: z.int().check(z.gte(FONT_SIZE.least), z.lte(FONT_SIZE.most)),
  rosaryAutoSet: z.boolean(),
  lastReadVerseId: z.nullable(z.string()),
  calendar: z.enum(CALENDAR_IDS),
});
