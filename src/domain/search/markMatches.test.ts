import fc from 'fast-check';
import { markMatches } from './markMatches';
import { parseQuery } from './query';

const marked = (text, query) =>
  markMatches(text, parseQuery(query))
    .filter(part => part.isMatch)
    .map(part => part.text);

test.each([
  ['Lo creó, y lo recreó.', 'creo', ['creó']],
  ['Pastor de pastores', 'pastor', ['Pastor', 'pastores']],
  ['El pan, de vida; pan de trigo', '"pan de vida"', ['pan, de vida']],
  ['Un año al anochecer', 'año', ['año']],
  ['Lo creo\u0301 hoy', 'creo', ['creo\u0301']],
])('in "%s", %s marks %j', (text, query, parts) => {
  expect(marked(text, query)).toEqual(parts);
});

test('the parts join back to the text', () => {
  const terms = {
    prefixes: ['a'],
    phrases: [
      ['b', 'a'],
      ['a', 'b'],
    ],
  };
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'aÁb ,¿😀') }), text => {
      expect(
        markMatches(text, terms)
          .map(part => part.text)
          .join(''),
      ).toBe(text);
    }),
  );
});

test.each([
  ['fe', 'tooShort'],
  ['  fe  ', 'tooShort'],
  ['¿¡…!?', 'tooShort'],
  ['a'.repeat(201), 'tooLong'],
  ['«No temas» Sión sion', { prefixes: ['sion'], phrases: [['no', 'temas']] }],
  ['"pan de v', { prefixes: ['pan', 'de', 'v'], phrases: [] }],
])('the query %s is read as %j', (query, read) => {
  expect(parseQuery(query)).toEqual(read);
});
