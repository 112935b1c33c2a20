import fc from 'fast-check';
import { checkNote, MAX_NOTE_UNITS } from './noteBody';

const CHARACTERS = [
  'a',
  'ñ',
  'n\u0303',
  'a\u0301',
  'ἀ',
  'בְּ',
  '<',
  '🙏',
  '🙏🏽',
  '✝️',
  '🇪🇸',
  '🇲🇽',
  '👨‍👩‍👧',
  '❤️‍🔥',
  '🙋🏻‍♀️',
  '1️⃣',
  '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}',
];

test('characters are counted as Unicode segments them', () => {
  const segmenter = new Intl.Segmenter('es');
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...CHARACTERS, ' ', '\r\n'), { maxLength: 40 }),
      parts => {
        const { body, characters } = checkNote(parts.join(''));
        expect(characters).toBe([...segmenter.segment(body)].length);
      },
    ),
  );
});

test.each(CHARACTERS)('2,000 of %s fit, and one more is refused uncut', one => {
  expect(checkNote(` ${one.repeat(2000)}\n`).fault).toBeNull();
  expect(checkNote(one.repeat(2001))).toEqual({
    body: one.repeat(2001),
    characters: 2001,
    fault: 'tooLong',
  });
});

test.each(['', '  \n\t', '\u00a0\u200b \u200d'])('%j is empty', typed => {
  expect(checkNote(typed).fault).toBe('empty');
});

test('one letter under endless accents is too long', () => {
  expect(checkNote(`a${'\u0301'.repeat(MAX_NOTE_UNITS)}`).fault).toBe(
    'tooLong',
  );
});
