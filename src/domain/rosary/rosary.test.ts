import fc from 'fast-check';
import { describeFullContent, fullContent } from '../../test/packs';
import { addDays } from '../civilDate';
import { MYSTERIES, setOfTheDay } from './mysteries';
import {
  abandoned,
  advanced,
  hasLapsed,
  newSession,
  steppedBack,
} from './session';
import { PRAYER_LINES, STEP_COUNT, stepAt } from './steps';

const START = new Date('2027-01-05T19:00:00Z');
const fresh = () => newSession('id', 'sorrowful', START);
const times = (count, value) => Array(count).fill(value);
const after = taps =>
  times(taps, 0).reduce(session => advanced(session, START), fresh());

test('the 73 steps come in the order prayed', () => {
  const decade = ['mystery', 'ourFather', ...times(10, 'hailMary'), 'gloryBe'];
  expect(
    times(STEP_COUNT, 0).map((_, index) => stepAt(index + 1).kind),
  ).toEqual([
    'signOfTheCross',
    'creed',
    'ourFather',
    ...times(3, 'hailMary'),
    'gloryBe',
    ...times(5, decade).flat(),
    'hailHolyQueen',
  ]);
  expect(STEP_COUNT).toBe(73);
});

test('every prayer ends with one Amén', () => {
  for (const lines of Object.values(PRAYER_LINES))
    expect(lines.join(' ').split('Amén.')).toEqual([expect.any(String), '']);
});

test('the mysteries follow the weekday, from Monday', () => {
  expect(
    times(7, 0).map((_, day) => setOfTheDay(addDays('2027-01-04', day))),
  ).toEqual([
    'joyful',
    'sorrowful',
    'glorious',
    'luminous',
    'sorrowful',
    'joyful',
    'glorious',
  ]);
});

test('a session knows its decade and bead, and the 73rd tap completes it', () => {
  expect(after(25)).toMatchObject({ step: 26, decade: 2, bead: 4 });
  expect(after(72)).toMatchObject({ state: 'inProgress', completedAt: null });
  expect(after(73)).toMatchObject({
    state: 'completed',
    completedAt: START.toISOString(),
  });
  expect(abandoned(after(73)).state).toBe('completed');
});

test('any run of taps and Backs keeps the count', () => {
  const moves = fc.array(fc.integer({ min: 0, max: 3 }), {
    maxLength: 300,
    size: 'max',
  });
  fc.assert(
    fc.property(moves, run => {
      let session = fresh();
      let count = 0;
      for (const isForward of run) {
        session = isForward ? advanced(session, START) : steppedBack(session);
        if (count < 73) count = Math.max(0, count + (isForward ? 1 : -1));
      }
      expect(session).toEqual(after(count));
    }),
  );
});

test('only a session in progress lapses, and only after 12 hours', () => {
  expect(hasLapsed(after(5), new Date('2027-01-06T07:00:00Z'))).toBe(false);
  expect(hasLapsed(after(5), new Date('2027-01-06T07:00:01Z'))).toBe(true);
  expect(hasLapsed(after(73), new Date('2027-02-01T07:00:00Z'))).toBe(false);
});

describeFullContent('the mysteries in this Bible', () => {
  test.each([
    ['joyful', ['Gabriel', 'Isabel', 'pesebre', 'Simeón', 'doctores']],
    ['luminous', ['Jordán', 'Caná', 'reino', 'Moisés', 'cuerpo']],
    ['sorrowful', ['Olivos', 'azot|flagel', 'espinas', 'Cirene', 'crucific']],
    ['glorious', ['resucit', 'nube', 'Pentecostés', 'generaciones', 'corona']],
  ])('each %s one opens the passage that tells it', async (set, words) => {
    const content = fullContent();
    const texts = await Promise.all(
      MYSTERIES[set].map(async ({ ref }) =>
        (await content.getPassage(ref)).map(verse => verse.text).join(' '),
      ),
    );
    expect(texts).toEqual(
      words.map(word => expect.stringMatching(new RegExp(word, 'i'))),
    );
  });
});
