import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { newestFirst } from '../../domain/recordOrder';
import { memoryStore } from '../../test/memoryStore';
import format1 from '../../test/storedFormat1/records.json';
import { HIGHLIGHT_COLOURS } from '../../types/records';
import { createUserStorage } from '../storage/userStorage';
import { createUserRecords, recordKey } from './userRecords';

const start = store => createUserRecords(createUserStorage(store), randomUUID);
const note = body => ({ kind: 'note' as const, body });

test('records stored in format 1 open', async () => {
  const records = start(memoryStore(format1));
  const found = await records.list();
  expect(found.damaged).toEqual([]);
  expect(newestFirst(found.records)).toMatchObject([
    {
      kind: 'note',
      id: '0b0f6f0e-5d0c-4c57-9a55-1f4f3c6f8a02',
      verseId: 'JHN.3.16',
      body: 'Homilía del <b>domingo</b>\nAño B 🙏🏽',
      createdAt: '2027-01-06T06:01:00.000Z',
      updatedAt: '2027-01-07T18:30:00.000Z',
    },
    { kind: 'highlight', verseId: 'PSA.22.1', colour: 'green' },
    { kind: 'bookmark', verseId: 'JHN.3.16' },
  ]);
  expect(await records.readDraft('LUK.1.68')).toBe('A medio escribir ');
});

test('an edit keeps the id and the creation time; a refused one changes nothing', async () => {
  const records = start(memoryStore(format1));
  const edited = await records.put('JHN.3.16', note(' Otra '));
  expect(edited).toMatchObject({
    id: '0b0f6f0e-5d0c-4c57-9a55-1f4f3c6f8a02',
    createdAt: '2027-01-06T06:01:00.000Z',
    body: 'Otra',
  });
  for (const body of [' ', 'a'.repeat(2001)])
    await expect(records.put('JHN.3.16', note(body))).rejects.toThrow();
  expect((await records.list('JHN.3')).records).toContainEqual(edited);
});

test('5,000 full-length notes fit, each far below 2 MB, and a chapter reads only its own', async () => {
  const store = memoryStore();
  const records = start(store);
  const body = '🙏'.repeat(2000);
  await Promise.all(
    Array.from({ length: 5000 }, (_, count) =>
      records.put(
        `PSA.${(count % 125) + 1}.${Math.floor(count / 125) + 1}`,
        note(body),
      ),
    ),
  );
  const sizes = [...store.values.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(sizes).toHaveLength(5000);
  expect(Math.max(...sizes)).toBeLessThan(10_000);

  const read = jest.spyOn(store, 'multiGet');
  expect((await records.list('PSA.1')).records).toHaveLength(40);
  expect(read.mock.calls.flat(2)).toHaveLength(40);
});

describe('against a model', () => {
  const OPERATIONS = 12_000;
  const DISK = 5000;
  const DAMAGES = [
    value => value.slice(0, -9),
    value => value.replace('"format":1', '"format":99'),
    value => value.replace('"createdAt":"', '"createdAt":"ayer '),
    value => value.replace(/"verseId":"\w{3}/, '"verseId":"REV'),
  ];

  const verseId = fc
    .tuple(
      fc.constantFrom('GEN.1', 'GEN.10', 'JHN.3'),
      fc.constantFrom(1, 2, 16),
    )
    .map(parts => parts.join('.'));
  const content = fc.oneof(
    fc.constant({ kind: 'bookmark' }),
    fc
      .constantFrom(...HIGHLIGHT_COLOURS)
      .map(colour => ({ kind: 'highlight', colour })),
    fc
      .string({ unit: 'binary', maxLength: 300, size: 'max' })
      .map(text => note(`<${text}>`)),
  );
  const write = fc.record({
    verseId,
    content,
    removes: fc.nat(3).map(die => die === 0),
  });
  const round = fc.record({
    // Made at once, without waiting for each other.
    writes: fc.array(write, { minLength: 6, maxLength: 6 }),
    event: fc.constantFrom('none', 'restart', 'failures', 'fullDisk', 'damage'),
    dice: fc.array(fc.nat(), { minLength: 6, maxLength: 6 }),
  });

  test(`${OPERATIONS} operations with restarts, failed writes, a full disk and damage lose nothing confirmed`, async () => {
    const store = memoryStore();
    let records = start(store);
    const confirmed = new Map();
    const damagedKeys = new Set();
    const damagedValues = new Set();
    const refused = { failures: 0, fullDisk: 0 };

    const used = () =>
      [...confirmed.keys()].reduce(
        (sum, key) =>
          sum + (store.values.get(`user/records/${key}`)?.length ?? 0),
        0,
      );

    for (const { writes, event, dice } of fc.sample(round, {
      numRuns: OPERATIONS / 6,
      unbiased: true,
    })) {
      let attempt = 0;
      store.beforeWrite = (_key, value) => {
        const fails =
          event === 'failures'
            ? dice[attempt++ % dice.length] % 2
            : event === 'fullDisk' && value && used() + value.length > DISK;
        if (!fails) return;
        refused[event]++;
        throw new Error(event);
      };
      if (event === 'restart') records = start(store);
      if (event === 'damage' && confirmed.size) {
        const key = [...confirmed.keys()][dice[0] % confirmed.size];
        const value = DAMAGES[dice[1] % DAMAGES.length](
          store.values.get(`user/records/${key}`),
        );
        store.values.set(`user/records/${key}`, value);
        confirmed.delete(key);
        damagedKeys.add(key);
        damagedValues.add(value);
      }

      const results = await Promise.allSettled(
        writes.map(({ verseId, content, removes }) =>
          removes
            ? records.remove(verseId, content.kind)
            : records.put(verseId, content),
        ),
      );
      results.forEach((result, index) => {
        if (result.status === 'rejected')
          return expect(result.reason.message).toBe(event);
        const { verseId, content, removes } = writes[index];
        const key = recordKey(verseId, content.kind);
        damagedKeys.delete(key);
        if (removes) confirmed.delete(key);
        else confirmed.set(key, { ...result.value, ...content, verseId });
      });

      const found = await records.list();
      expect(
        Object.fromEntries(
          found.records.map(record => [
            recordKey(record.verseId, record.kind),
            record,
          ]),
        ),
      ).toEqual(Object.fromEntries(confirmed));
      expect(found.damaged.sort()).toEqual([...damagedKeys].sort());
    }

    const kept = new Set(store.values.values());
    expect([...damagedValues].filter(value => !kept.has(value))).toEqual([]);
    expect(
      Math.min(damagedValues.size, refused.failures, refused.fullDisk),
    ).toBeGreaterThan(100);
  });
});
