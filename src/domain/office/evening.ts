import type { LiturgicalDay } from '../../types/calendar';

/** False when the evening already belongs to another celebration. */
export function keepsOwnEvening({ id, evening }: LiturgicalDay): boolean {
  return evening.celebration === id && !evening.isFirstVespers;
}
