import type { Choices } from '../domain/prayerRows';
import { prayerPlacesSchema } from '../services/prayerPlacesSchema';
import type { CivilDate, LiturgicalDay } from '../types/calendar';
import type { OfficeId } from '../types/office';
import { useDateStore } from './dateStore';
import { createSavedStore } from './savedStore';

export interface PrayerPlace {
  row: number;
  choices: Choices;
}

interface PrayerPlaces {
  prayedOn: CivilDate;
  places: Record<string, PrayerPlace>;
}

const { useStore, load, save } = createSavedStore<PrayerPlaces>(
  'prayerPlaces',
  prayerPlacesSchema,
  () => ({
    prayedOn: '',
    places: {},
  }),
);

export const loadPrayerPlaces = load;

const keyOf = ({ date, calendar }: LiturgicalDay, office: OfficeId): string =>
  `${date}/${calendar}/${office}`;

const placesOn = (
  today: CivilDate,
  { prayedOn, places }: PrayerPlaces,
): PrayerPlaces['places'] => (prayedOn === today ? places : {});

const todaysPlaces = (): PrayerPlaces['places'] =>
  placesOn(useDateStore.getState().today, useStore.getState());

export function prayerPlaceOf(
  day: LiturgicalDay,
  office: OfficeId,
): PrayerPlace | undefined {
  return todaysPlaces()[keyOf(day, office)];
}

export function useIsUnderWay(day: LiturgicalDay, office: OfficeId): boolean {
  const today = useDateStore(state => state.today);
  return useStore(state => placesOn(today, state)[keyOf(day, office)]?.row > 0);
}

/** Null forgets the place, once the hour is finished. */
export function savePrayerPlace(
  day: LiturgicalDay,
  office: OfficeId,
  place: PrayerPlace | null,
): void {
  const places = { ...todaysPlaces() };
  if (place) places[keyOf(day, office)] = place;
  else delete places[keyOf(day, office)];
  save({ prayedOn: useDateStore.getState().today, places });
}
