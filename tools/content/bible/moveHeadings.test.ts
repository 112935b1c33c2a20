import fc from 'fast-check';
import { moveHeadings } from './moveHeadings';

const HEADING = '<title type="x-s">Título</title>';
const NOTE = '<note placement="foot">Nota.</note>';
const move = (...chapters) =>
  moveHeadings(
    chapters.map((slots, index) => ({
      bookId: 'GEN',
      number: index + 1,
      slots,
    })),
  ).map(chapter => chapter.slots);

test('a closing heading passes to the next chapter, and one in mid-verse stays', () => {
  expect(move([`Uno.${HEADING}Dos.${HEADING}${NOTE}`], ['Tres.'])).toEqual([
    [`Uno.${HEADING}Dos.`],
    [`${HEADING}${NOTE}Tres.`],
  ]);
});

test('nothing is lost or reordered, and no scripture changes verse', () => {
  const slot = fc
    .array(fc.constantFrom(HEADING, NOTE, 'Verso.'))
    .map(parts => parts.join(''));
  const counts = slots => slots.map(text => text.split('Verso.').length);
  fc.assert(
    fc.property(fc.array(slot), some => {
      const slots = [...some, 'Verso.'];
      const [moved] = move(slots);
      expect(moved.join('')).toBe(slots.join(''));
      expect(counts(moved)).toEqual(counts(slots));
    }),
  );
});
