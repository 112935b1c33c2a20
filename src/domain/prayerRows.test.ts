import fc from 'fast-check';
import { prayerRows, withNextChoice } from './prayerRows';

const blocks = fc.array(
  fc.record({ kind: fc.constant('paragraph'), text: fc.string() }),
  { maxLength: 4 },
);
const sections = fc.array(
  fc.record({
    blocks,
    alternatives: fc.array(fc.record({ blocks }), { maxLength: 3 }),
  }),
  { minLength: 1, maxLength: 6 },
);
const blocksOf = (rows, index) =>
  rows
    .filter(row => row.block && row.sectionIndex === index)
    .map(row => row.block);

test('a page has a head for each section, and every block in order', () => {
  fc.assert(
    fc.property(sections, all => {
      expect(prayerRows(all, {}).map(row => row.block ?? 'head')).toEqual(
        all.flatMap(section => ['head', ...section.blocks]),
      );
    }),
  );
});

test('asking for the next text shows each alternative, then the first again', () => {
  fc.assert(
    fc.property(sections, all => {
      let choices = {};
      for (const expected of [...all[0].alternatives, all[0]]) {
        choices = withNextChoice(all, choices, 0);
        expect(blocksOf(prayerRows(all, choices), 0)).toEqual(expected.blocks);
      }
    }),
  );
});
