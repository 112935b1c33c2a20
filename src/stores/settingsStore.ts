import { regionalCalendar } from '../services/deviceRegion';
import { settingsSchema } from '../services/settingsSchema';
import { FONT_SIZE, type Settings } from '../types/settings';
import { createSavedStore } from './savedStore';

export const {
  useStore: useSettings,
  load: loadSettings,
  save: saveSettings,
} = createSavedStore<Settings>('settings', settingsSchema, () => ({
  theme: 'system',
  fontSize: FONT_SIZE.usual,
  rosaryAutoSet: true,
  lastReadVerseId: null,
  calendar: regionalCalendar(),
}));
