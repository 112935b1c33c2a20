import type { Hour, HourStep } from '../../types/office';
import { writeOut } from './writeOut';

const stanza = (line: string) => ({ kind: 'stanza', lines: [line] });
const step = (key: string, blocks: object[], rest = {}) =>
  ({ section: { key, heading: key, blocks }, ...rest }) as HourStep;
const psalm = (antiphon: string) =>
  step('psalm', [stanza('uno')], { antiphon });

/** Each section as the first words of its blocks. */
const said = (hour: Hour, ...steps: HourStep[]) =>
  writeOut(hour, steps).map(({ blocks }) =>
    blocks
      .map(block => (block.lines?.[0] ?? block.text).split(/[ ,.]/)[0])
      .join(' '),
  );

test('the antiphon comes before a psalm and again after the Gloria', () => {
  expect(said('lauds', psalm('A'), psalm('A'))).toEqual([
    'A uno Gloria A',
    'A uno Gloria A',
  ]);
});

test('a canticle with its own doxology has no Gloria', () => {
  const canticle = psalm('A');
  canticle.section.hasOwnDoxology = true;
  expect(said('lauds', canticle)).toEqual(['A uno A']);
});

test("the daytime's one antiphon frames all three psalms", () => {
  expect(said('sext', psalm('A'), psalm('A'), psalm('A'))).toEqual([
    'A uno Gloria',
    'uno Gloria',
    'uno Gloria A',
  ]);
});

test('the invitatory has its antiphon between the stanzas', () => {
  const blocks = [stanza('uno'), stanza('dos')];
  expect(said('lauds', step('invitatory', blocks, { antiphon: 'A' }))).toEqual([
    'Señor Y A uno A dos A Gloria A',
  ]);
});

test('the response follows every intercession, of one half or two', () => {
  const blocks = [
    ['paragraph', 'Digamos'],
    ['response', 'R'],
    ['paragraph', 'uno'],
    ['petition', 'dos'],
    ['paragraph', 'tres'],
    ['rubric', 'libres'],
  ].map(([kind, text]) => ({ kind, text }));
  expect(said('lauds', step('intercessions', blocks))).toEqual([
    'Digamos R uno dos R tres R libres',
  ]);
});

test('each hour closes in its own way', () => {
  const collect = step('closingPrayer', [{ kind: 'paragraph', text: 'C' }]);
  expect(said('lauds', collect)).toEqual(['C Amén El Amén']);
  expect(said('none', collect)).toEqual(['Oremos C Amén Bendigamos Demos']);
});

test('another hymn is offered by its first line', () => {
  const others = [step('hymn', [stanza('Otro himno,')]).section];
  const [hymn] = writeOut('lauds', [step('hymn', [], { others })]);
  expect(hymn.alternatives?.map(({ label }) => label)).toEqual([
    'O bien: Otro himno',
  ]);
});
