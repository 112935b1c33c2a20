import type { Reading } from './types';

/** One record's first or second reading. */
type Place = `${string} ${Reading}`;
type ByPlace<Value> = Record<Place, Value | undefined>;

const CYRIL =
  'cyril_constantine_the_philosopher_monk_and_methodius_michael_of_thessaloniki_bishop';

/** Readings that a record lacks, and the record that has them. */
export const BORROWED_READINGS: ByPlace<string> = {
  // A feast in Spain, recorded as a memorial. St Teresa's is the Common of Virgins'.
  'catherine_of_siena_virgin first': 'teresa_of_jesus_of_avila_virgin',
  // No record has these two days before Epiphany. Isaiah, unlike Colossians, is not yet read.
  'christmas_time_january_6 first': 'baptism_of_the_lord',
  'christmas_time_january_7 first': 'monday_after_epiphany',
};

/** Responsories that are lost, and one on the same theme. */
export const BORROWED_RESPONSORIES: ByPlace<Place> = {
  // Shifted by a line. The basilica's has the same words.
  'easter_time_5_thursday first': 'dedication_of_the_lateran_basilica second',
  // "TBD". Friday's also follows Lamentations.
  'ordinary_time_23_saturday first': 'ordinary_time_23_friday first',
  // The record's answers the reading of the saints of the day.
  'christmas_time_january_2 second': 'christmas_time_january_4 second',
  // It has the id of a weekday's, and speaks of baptism. This one is on wisdom.
  'thomas_aquinas_priest second': 'ordinary_time_30_friday first',
  // Both are those of the weekday on which the record was captured.
  [`${CYRIL} first`]: 'ordinary_time_27_tuesday first',
  [`${CYRIL} second`]: 'boniface_of_mainz_bishop second',
};

/** Second readings to be taken from `office-readings`, heading and all. */
export const OLD_SECOND_READINGS: Record<string, number | undefined> = {
  // A weekday's heading overwrote theirs; the responsory is still their own.
  timothy_of_ephesus_and_titus_of_crete_bishops: 17,
  // The map misses it, as its title was reworded.
  easter_time_2_friday: 123,
  // The record holds the reading of the saints of the day.
  christmas_time_january_2: 1363,
};

/** By heading, the readings that are only the opening paragraphs of a text. */
export const EXCERPTS: Record<
  number,
  [textId: number, paragraphs: number] | undefined
> = {
  // Christmas Day's Is 11, 1-10, for which the map gives a sermon.
  733: [392, 5],
  // The book's other choices follow these, mostly with no heading between.
  281: [281, 6],
  364: [364, 6],
  387: [387, 5],
  628: [152, 7],
  639: [639, 5],
  708: [708, 7],
};
