import {
  describeFullContent,
  fullContent,
  sampleContent,
} from '../../test/packs';

describe('the sample dictionary', () => {
  const content = sampleContent();

  test('"alianza" opens an entry whose references are links', async () => {
    const [first] = await content.findTerms('alianza');
    expect(first).toEqual({ id: 'alianza', term: 'Alianza' });
    const entry = await content.getEntry(first.id);
    expect(entry.refs.map(({ passage }) => passage)).toEqual([
      'GEN.2.3',
      'PSA.22.1-3',
      'JHN.3.16',
    ]);
  });

  test.each(['nada', '', 'constructor'])('id "%s" has no entry', async id => {
    expect(await content.getEntry(id)).toBeNull();
  });
});

describeFullContent('the whole dictionary', () => {
  const content = fullContent();

  test('lists at least 300 terms in Spanish order', async () => {
    const terms = (await content.findTerms('')).map(({ term }) =>
      term.replace(',', ''),
    );
    expect(terms.length).toBeGreaterThanOrEqual(300);
    expect(terms).toEqual([...terms].sort(new Intl.Collator('es').compare));
  });

  test('every term finds itself first and opens its entry', async () => {
    for (const listed of await content.findTerms('')) {
      expect((await content.findTerms(listed.term))[0]).toEqual(listed);
      expect(await content.getEntry(listed.id)).toMatchObject(listed);
    }
  });

  test('the name of every book finds an entry', async () => {
    const unexplained = [];
    for (const { name } of await content.getBooks()) {
      if (!(await content.findTerms(name)).length) unexplained.push(name);
    }
    expect(unexplained).toEqual([]);
  });

  test.each([
    ['Yahveh', 'Yahvé'],
    ['yave', 'Yahvé'],
    ['Jehová', 'Yahvé'],
    ['Abraham', 'Abrahán'],
    ['Betlehem', 'Belén'],
    ['Cafarnaúm', 'Cafarnaún'],
    ['scheol', 'Seol'],
    ['sanhedrín', 'Sanedrín'],
    ['Cristo', 'Mesías'],
    ['misa', 'Eucaristía'],
    ['demonios', 'Satanás'],
    ['apóstoles', 'Apóstol'],
    ['la Virgen María', 'María'],
    ['san José', 'José, esposo de María'],
    ['san Pablo', 'Pablo'],
  ])('"%s" leads to %s', async (query, term) => {
    expect((await content.findTerms(query))[0].term).toBe(term);
  });
});
