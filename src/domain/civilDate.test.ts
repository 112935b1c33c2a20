import fc from 'fast-check';
import {
  addDays,
  civilDateOf,
  dayOfYear,
  isCivilDate,
  monthStart,
  monthWeeks,
  weekdayOf,
} from './civilDate';

const offset = fc.integer({ min: 0, max: 9861 });

test('stepping forward and back returns to the same day', () => {
  fc.assert(
    fc.property(offset, offset, (start, step) => {
      const date = addDays('2024-01-01', start);
      expect(addDays(addDays(date, step), -step)).toBe(date);
    }),
  );
});

test('weekdays follow one another from Monday, 1 January 2024', () => {
  fc.assert(
    fc.property(offset, days => {
      expect(weekdayOf(addDays('2024-01-01', days))).toBe((days + 1) % 7);
    }),
  );
});

test('the last minute of a local day still belongs to it', () => {
  expect(civilDateOf(new Date(2027, 11, 12, 23, 59))).toBe('2027-12-12');
});

test('leap days count', () => {
  expect(dayOfYear('2028-12-31')).toBe(366);
  expect(isCivilDate('2028-02-29')).toBe(true);
});

test.each(['2027-02-29', '2027-1-6', 'hoy', '', '2027-01-06T10:00'])(
  '"%s" is no date',
  text => {
    expect(isCivilDate(text)).toBe(false);
  },
);

test("a month's grid holds each of its days once, under its weekday", () => {
  fc.assert(
    fc.property(offset, days => {
      const date = addDays('2024-01-01', days);
      const cells = monthWeeks(date).flat();
      const shown = cells.filter(Boolean);
      expect(shown[0]).toBe(`${date.slice(0, 8)}01`);
      expect(addDays(shown[0], shown.length)).toBe(monthStart(date, 1));
      expect(weekdayOf(date)).toBe((cells.indexOf(date) + 1) % 7);
    }),
  );
});
