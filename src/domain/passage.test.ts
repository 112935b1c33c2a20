import fc from 'fast-check';
import { canonBooks as books } from '../test/canonBooks';
import { parsePassage, passageIdOf, passageLabel, verseIdsOf } from './passage';
import { lookUpReference } from './reference/lookUpReference';

const anyPassage = fc
  .constantFrom(...books.filter(book => book.id !== 'ACT'))
  .chain(book => {
    const place = fc.integer({ min: 0, max: book.chapters * 40 - 1 });
    return fc.tuple(place, fc.nat(90)).map(([first, more]) => {
      const last = Math.min(first + more, book.chapters * 40 - 1);
      const [from, to] = [first, last].map(at => ({
        bookId: book.id,
        chapter: Math.floor(at / 40) + 1,
        verse: (at % 40) + 1,
      }));
      return {
        id: passageIdOf([{ from, to }]),
        from,
        to,
        count: last - first + 1,
      };
    });
  });

test('a passage id parses back to its range and lists every verse', () => {
  fc.assert(
    fc.property(anyPassage, ({ id, from, to, count }) => {
      expect(parsePassage(id, books)).toEqual([{ from, to }]);
      expect(verseIdsOf(id, books)).toHaveLength(count);
    }),
  );
});

test('a label, typed back, opens its passage', () => {
  fc.assert(
    fc.property(anyPassage, ({ id }) => {
      const lookup = lookUpReference(passageLabel(id, books), books);
      expect(lookup).toMatchObject({ status: 'found' });
      expect(lookup.choices[0].passage).toBe(id);
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['JHN.3.16', 'Jn 3,16'],
  ['ISA.52.13-53.12', 'Is 52,13–53,12'],
  ['PSA.22.1', 'Sal 22 (23),1'],
  ['PSA.1', 'Sal 1'],
  ['GEN.2.4-9,GEN.2.15,GEN.3.1', 'Gn 2,4-9.15; 3,1'],
  ['GEN.99.1', 'Gn 99,1'],
])('%s is labelled %s', (id, label) => {
  expect(passageLabel(id, books)).toBe(label);
});

test.each([
  '',
  'GEN',
  'GEN.0',
  'GEN.51',
  'GEN.1.41',
  'GEN.1.5-3',
  'XYZ.1.1',
  'GEN.1,EXO.1',
  'ACT.8.37',
  'GEN.1.1-',
])('"%s" is no passage', id => {
  expect(parsePassage(id, books)).toBeNull();
  expect(verseIdsOf(id, books)).toEqual([]);
});

test('a range passes over a verse that this Bible skips', () => {
  expect(verseIdsOf('ACT.8.36-38', books)).toEqual(['ACT.8.36', 'ACT.8.38']);
});
