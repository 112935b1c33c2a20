import fc from 'fast-check';
import { plainText, wordsOf } from './richText';

const piece = fc.string({ unit: fc.constantFrom('a', 'ñ', ',', ' ') });
const richText = fc.array(
  fc.oneof(piece, fc.record({ text: piece, style: fc.constant('italic') })),
);

test('cutting into words loses and joins none', () => {
  fc.assert(
    fc.property(richText, text => {
      expect(wordsOf(text).map(plainText)).toEqual(
        plainText(text).split(' ').filter(Boolean),
      );
    }),
  );
});

test('a word keeps each of its styles', () => {
  expect(
    wordsOf(['uno (', { text: 'dos tres', style: 'italic' }, ')']),
  ).toEqual([
    ['uno'],
    ['(', { text: 'dos', style: 'italic' }],
    [{ text: 'tres', style: 'italic' }, ')'],
  ]);
});
