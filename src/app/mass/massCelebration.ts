import type { LiturgicalDay } from '../../types/calendar';
import type { MissalDay } from '../../types/mass';

/** Only the Triduum's three liturgies have a name of their own. Good Friday's is red, and the two Masses white. */
export function massCelebration(
  day: LiturgicalDay,
  missal: MissalDay | null | undefined,
): LiturgicalDay {
  if (!missal?.title) return day;
  return {
    ...day,
    title: missal.title,
    colour: day.colour === 'red' ? 'red' : 'white',
    season: 'triduum',
    week: null,
  };
}
