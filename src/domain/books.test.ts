import { canonBooks as books } from '../test/canonBooks';
import {
  chapterTitle,
  filterBooks,
  findBook,
  hebrewPsalmLabel,
  neighbourChapter,
} from './books';
import { foldText } from './foldText';

test.each([
  ['GÉNESIS', ['GEN']],
  ['exo', ['EXO']],
  ['jn', ['JHN', '1JN', '2JN', '3JN']],
  ['I Cor', ['1CO']],
  ['eclo', ['SIR']],
  ['sal', ['PSA']],
  ['apostoles', ['ACT']],
  ['enoc', []],
])('the filter "%s" keeps %j', (query, ids) => {
  expect(filterBooks(books, query).map(book => book.id)).toEqual(ids);
});

test('an empty filter keeps every book', () => {
  expect(filterBooks(books, ' ')).toHaveLength(73);
});

test.each([
  ['MAL.4', 1, '1MA.1'],
  ['2MA.28', 1, 'MAT.1'],
  ['EXO.1', -1, 'GEN.50'],
  ['GEN.2', -1, 'GEN.1'],
  ['GEN.1', -1, null],
  ['REV.28', 1, null],
])('from %s a step of %i reaches %s', (id, step, reached) => {
  expect(neighbourChapter(books, id, step)).toBe(reached);
});

test('psalms carry their Hebrew number where it differs', () => {
  expect(
    [8, 9, 22, 113, 114, 115, 146, 147, 148].map(hebrewPsalmLabel),
  ).toEqual([null, '9-10', '23', '114-115', '116', '116', '147', null, null]);
  expect(chapterTitle(findBook(books, 'PSA'), 22)).toBe('Salmo 22 (23)');
  expect(chapterTitle(books[0], 1)).toBe('Génesis 1');
});

test('folding keeps the ñ, however it was typed', () => {
  expect(foldText('AÑO, an\u0303o, Cigüeña, Él')).toBe('año, año, cigueña, el');
});
