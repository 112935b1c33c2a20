import type { LiturgicalDay } from '../../types/calendar';
import type { MissalDay } from '../../types/mass';

/** Only the Lord's Supper and the Vigil have a name of their own: both white, and of the Triduum. */
export function massCelebration(
  day: LiturgicalDay,
  missal: MissalDay | null | undefined,
): LiturgicalDay {
  if (!missal?.title) return day;
  return {
    ...day,
    title: missal.title,
    colour: 'white',
    season: 'triduum',
    week: null,
  };
}
