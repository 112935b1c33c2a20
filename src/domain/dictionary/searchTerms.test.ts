import fc from 'fast-check';
import { searchKey } from './searchKey';
import { searchTerms } from './searchTerms';

const listed = (term: string, ...otherNames: string[]) => ({
  id: term,
  term,
  key: searchKey(term),
  otherKeys: otherNames.map(searchKey),
});

const TERMS = [
  listed('Alianza', 'Pacto'),
  listed('Ángel'),
  listed('Arca de la alianza'),
  listed('Cruz'),
  listed('Fariseos'),
  listed('Macabeos'),
  listed('Maná', 'Pan del cielo'),
  listed('Multiplicación de los panes'),
  listed('Pan'),
  listed('Pedro', 'Cefas'),
  listed('Sanedrín'),
  listed('Señor'),
  listed('Yahvé', 'Yahveh', 'Yavé'),
];

const found = (query: string, terms = TERMS) =>
  searchTerms(terms, query).map(({ term }) => term);

test.each([
  ['alianza', ['Alianza', 'Arca de la alianza']],
  ['ALI', ['Alianza', 'Arca de la alianza']],
  ['pan', ['Pan', 'Multiplicación de los panes', 'Maná']],
  ['yave', ['Yahvé']],
  ['ángeles', ['Ángel']],
  ['cruces', ['Cruz']],
  ['fariseo', ['Fariseos']],
  ['pactos', ['Alianza']],
  ['senor', ['Señor']],
  ['san', ['Sanedrín']],
  ['San Pedro', ['Pedro']],
  ['II Macabeos', ['Macabeos']],
  [' ¿el  arca de alianza? ', ['Arca de la alianza']],
  ['lianza', []],
  ['arca de Noé', []],
  ['.*', []],
  ['🙏', []],
])('"%s" finds %j', (query, terms) => {
  expect(found(query)).toEqual(terms);
});

test('a blank query lists every term', () => {
  expect(searchTerms(TERMS, ' \n')).toEqual(TERMS);
});

// Few letters, so that names often share a beginning.
const word = fc.string({
  unit: fc.constantFrom(...'aálmñosú'),
  minLength: 1,
  maxLength: 5,
});
const name = fc
  .array(word, { minLength: 1, maxLength: 3 })
  .map(words => words.join(' '));
const dictionaryAndTerm = fc
  .uniqueArray(
    fc
      .tuple(name, fc.array(name, { maxLength: 2 }))
      .map(([term, others]) => listed(term, ...others)),
    { minLength: 1, maxLength: 30, selector: ({ key }) => key },
  )
  .chain(terms => fc.tuple(fc.constant(terms), fc.constantFrom(...terms)));

test('a term comes first when typed whole, and its other names find it', () => {
  fc.assert(
    fc.property(dictionaryAndTerm, ([terms, { term, otherKeys }]) => {
      expect(found(term, terms)[0]).toBe(term);
      for (const other of otherKeys)
        expect(found(other, terms)).toContain(term);
    }),
  );
});

test('the terms that begin with the query come before all others', () => {
  fc.assert(
    fc.property(dictionaryAndTerm, fc.nat(8), ([terms, { key }], length) => {
      const query = key.slice(0, length + 1).trim();
      const beginning = terms.filter(term => term.key.startsWith(query));
      expect(
        new Set(searchTerms(terms, query).slice(0, beginning.length)),
      ).toEqual(new Set(beginning));
    }),
  );
});

test('case, accents, their encoding and stray spaces change nothing', () => {
  fc.assert(
    fc.property(dictionaryAndTerm, ([terms, { term, key }]) => {
      for (const query of [
        term.toUpperCase(),
        term.normalize('NFD'),
        ` ${term.replace(/ /g, '  ')} `,
      ])
        expect(found(query, terms)).toEqual(found(key, terms));
    }),
  );
});

test('a plural finds its singular, and a singular its plural', () => {
  fc.assert(
    fc.property(word, singular => {
      const plural = singular + (/[aáoú]$/.test(singular) ? 's' : 'es');
      expect(found(plural, [listed(singular)])).toEqual([singular]);
      expect(found(singular, [listed(plural)])).toEqual([plural]);
    }),
  );
});

test('any text gives each term at most once', () => {
  fc.assert(
    fc.property(
      dictionaryAndTerm,
      fc.oneof(name, fc.string({ unit: 'binary' })),
      ([terms], query) => {
        const results = found(query, terms);
        expect(results).toEqual([...new Set(results)]);
      },
    ),
  );
});
