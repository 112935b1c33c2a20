import {
  DAYTIME_HOURS,
  NO_FIRST_VESPERS,
  SEASON_LENDS,
  type Mend,
} from './mend';
import { PSALMODY, type Part } from './texts';

// The records were captured on real dates, so each holds whatever fell on its day that year.

const SEASONAL: Part[] = ['hymn', 'shortReading', 'intercessions'];
const DAYTIME: Part[] = ['hymn', 'antiphons', 'shortReading'];
const WHOLE: Part[] = [...SEASONAL, 'gospelAntiphon', 'collect'];

const afterEpiphany = (...days: string[]): string[] =>
  days.map(day => `${day}_after_epiphany`);

const ADVENT: Mend[] = [
  ...['wednesday', 'thursday', 'friday'].flatMap((day): Mend[] => [
    {
      hours: ['laudes'],
      ids: [`advent_3_${day}`],
      why: 'A copy of the first week; only the Readings kept the collect',
      from: `officium:advent_3_${day}`,
      parts: ['collect'],
    },
    {
      hours: ['laudes', 'vesperae'],
      ids: [`advent_3_${day}`],
      why: 'Its gospel antiphons are in no source',
      from: `advent_1_${day}`,
      parts: ['gospelAntiphon'],
      standIn: SEASON_LENDS,
    },
  ]),
  ...[
    ['advent_1_sunday_1v', 'andrew_apostle'],
    ['advent_4_sunday_1v', 'advent_december_21'],
  ].map(([id, from]): Mend => ({
    hours: ['vesperae'],
    ids: [id],
    why: 'Captured under the day that fell on that Saturday',
    from,
  })),
  {
    hours: ['vesperae'],
    ids: ['advent_december_21'],
    why: "Holds the fourth Sunday's First Vespers",
    from: 'advent_2_wednesday',
    parts: ['shortReading', 'intercessions'],
    standIn: SEASON_LENDS,
  },
  {
    hours: ['tertia'],
    ids: ['advent_4_sunday'],
    why: "Holds 24 December's reading",
    from: 'advent_3_sunday',
  },
];

const CHRISTMAS: Mend[] = [
  {
    hours: ['officium'],
    ids: ['christmas_octave_day_5'],
    why: "Holds 30 December's",
    from: 'sync/2025/dic/29/oficio.htm',
  },
  {
    hours: ['officium'],
    ids: ['christmas_octave_day_6', 'christmas_octave_day_7'],
    why: "Holds a hymn of the Latin psalter's weekdays",
    from: 'nativity_of_the_lord',
    parts: ['hymn'],
  },
  {
    hours: ['vesperae'],
    ids: ['holy_innocents_martyrs'],
    why: "Holds the Holy Family's First Vespers",
    from: 'christmas_octave_day_6',
    standIn: SEASON_LENDS,
    rows: { gospelAntiphon: [2130] },
  },
  {
    hours: DAYTIME_HOURS,
    ids: ['christmas_time_january_2'],
    why: "Holds 3 January's; its own were captured under its saints",
    from: 'basil_the_great_and_gregory_nazianzen_bishops',
    parts: [...DAYTIME, 'collect'],
  },
  {
    hours: ['vesperae'],
    ids: ['second_sunday_after_christmas_1v'],
    why: "Captured as the Sunday's Second Vespers",
    from: 'second_sunday_after_christmas',
  },
  {
    hours: ['vesperae'],
    ids: ['second_sunday_after_christmas'],
    why: 'Holds First Vespers',
    from: 'nativity_of_the_lord',
    parts: SEASONAL,
    standIn: SEASON_LENDS,
  },
  {
    hours: ['vesperae'],
    ids: ['second_sunday_after_christmas'],
    why: 'Holds First Vespers',
    from: 'mary_mother_of_god',
    parts: ['gospelAntiphon'],
    standIn: SEASON_LENDS,
  },
  {
    hours: DAYTIME_HOURS,
    ids: ['second_sunday_after_christmas'],
    why: 'Holds an Ordinary Sunday',
    from: 'nativity_of_the_lord',
    parts: DAYTIME,
    standIn: SEASON_LENDS,
  },
  {
    hours: ['vesperae'],
    ids: ['christmas_time_january_4', 'christmas_time_january_5'],
    why: 'Hold the First Vespers of the Sunday and of Epiphany',
    from: 'christmas_time_january_3',
    standIn: SEASON_LENDS,
    rows: { gospelAntiphon: [1829] },
  },
];

/** Lauds and Vespers were captured where the texts go by date, in a year when 7 January was a Tuesday. */
const EPIPHANY: Mend[] = [
  {
    hours: ['laudes'],
    ids: ['epiphany_of_the_lord'],
    why: 'The short reading stops after its first verse; the long reading of 24 December ends with the rest',
    rows: { restOfReading: [1426, 'Escucha: tus vigías'] },
  },
  ...[
    ['tuesday', 'wednesday'],
    ['wednesday', 'thursday'],
    ['thursday', 'friday'],
    ['friday', 'saturday'],
  ].map(([day, next]): Mend => ({
    hours: day === 'friday' ? ['laudes'] : ['laudes', 'vesperae'],
    ids: afterEpiphany(day),
    why: "Holds the day before's, and the next record holds its own",
    from: `${next}_after_epiphany`,
    parts: WHOLE,
  })),
  {
    hours: ['vesperae'],
    ids: afterEpiphany('friday'),
    why: "Its own gave way to the Baptism's First Vespers",
    from: 'monday_after_epiphany',
    standIn: SEASON_LENDS,
  },
  {
    hours: ['laudes'],
    ids: afterEpiphany('saturday'),
    why: "Holds Friday's, and its own were not captured",
    from: 'monday_after_epiphany',
    parts: WHOLE,
    standIn: SEASON_LENDS,
    rows: { gospelAntiphon: [1145] },
  },
  {
    hours: DAYTIME_HOURS,
    ids: afterEpiphany('monday'),
    why: "Holds Ordinary Time's; Saturday's record is of 7 January",
    from: 'saturday_after_epiphany',
    parts: DAYTIME,
  },
  {
    hours: DAYTIME_HOURS,
    ids: afterEpiphany(
      'tuesday',
      'wednesday',
      'thursday',
      'friday',
      'saturday',
    ),
    why: "Hold Ordinary Time's, or 7 January's",
    from: 'epiphany_of_the_lord',
    parts: DAYTIME,
    standIn: SEASON_LENDS,
  },
];

const LENT: Mend[] = [
  {
    hours: ['vesperae'],
    ids: ['lent_1_sunday'],
    why: "Its second psalm is the fourth week's",
    from: 'lent_5_sunday',
    parts: ['psalms'],
  },
  {
    hours: ['vesperae'],
    ids: ['lent_2_tuesday'],
    why: "Holds St Joseph's First Vespers",
    from: 'lent_4_tuesday',
    parts: SEASONAL,
    rows: { gospelAntiphon: [1360] },
  },
  {
    hours: ['vesperae'],
    ids: ['lent_3_monday'],
    why: "Holds the Annunciation's First Vespers",
    from: 'lent_1_monday',
    parts: SEASONAL,
    rows: { gospelAntiphon: [1864] },
  },
];

const EASTER: Mend[] = [
  {
    hours: ['vesperae'],
    ids: ['divine_mercy_sunday_1v'],
    why: "Saturday's record mixes Monday's Vespers with those of the dead",
    from: 'divine_mercy_sunday',
    standIn: NO_FIRST_VESPERS,
  },
  {
    hours: ['laudes'],
    ids: ['easter_time_6_thursday'],
    why: 'A copy of the second week; only the Readings kept the collect',
    from: 'officium:easter_time_6_thursday',
    parts: ['collect'],
    rows: { gospelAntiphon: [172] },
  },
  {
    hours: ['vesperae'],
    ids: ['easter_time_6_thursday'],
    why: 'A copy of the second week',
    rows: { gospelAntiphon: [1268] },
  },
];

const CORPUS = 'most_holy_body_and_blood_of_christ';

const ORDINARY_TIME: Mend[] = [
  {
    hours: ['officium', ...DAYTIME_HOURS],
    ids: [CORPUS],
    why: 'Holds an Ordinary Sunday, and the ninth Sunday holds its own',
    from: 'ordinary_time_9_sunday',
    parts: ['hymn', ...PSALMODY, 'verse', 'shortReading'],
  },
  {
    hours: ['vesperae'],
    ids: [CORPUS],
    why: 'Holds a Thursday',
    from: `${CORPUS}_1v`,
    psalms: ['Salmo 109', 'Salmo 115', 'Ap 19'],
    rows: {
      antiphons: [9569, 9570, 9571],
      shortReading: 3461,
      gospelAntiphon: [1209],
    },
  },
  ...[9, 12, 32].map((week): Mend => ({
    hours: ['laudes'],
    ids: [`ordinary_time_${week}_sunday`],
    why: "Holds a feast's collect or another Sunday's",
    from: `officium:ordinary_time_${week}_thursday`,
    parts: ['collect'],
  })),
  {
    hours: ['vesperae'],
    ids: ['ordinary_time_9_sunday'],
    why: "Holds the 29th Sunday's antiphons",
    rows: { gospelAntiphon: [2423, 2220] },
  },
  {
    hours: ['vesperae'],
    ids: ['ordinary_time_5_saturday'],
    why: "Year C's antiphon is the apostles', whose id is next to its own",
    rows: { gospelAntiphon: [2412, 1418] },
  },
  {
    hours: ['vesperae'],
    ids: ['ordinary_time_24_saturday'],
    why: "Year C's antiphon is blank, so that of Second Vespers is said",
    standIn: NO_FIRST_VESPERS,
    rows: { gospelAntiphon: [2469, 2096] },
  },
];

export const SEASONAL_MENDS = [
  ...ADVENT,
  ...CHRISTMAS,
  ...EPIPHANY,
  ...LENT,
  ...EASTER,
  ...ORDINARY_TIME,
];
