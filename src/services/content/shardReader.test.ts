import { createShardReader } from './shardReader';

const tenCharacters = jest.fn(async name => JSON.stringify(name.repeat(8)));
beforeEach(() => tenCharacters.mockClear());

test('a shard is read once, however many ask at a time', async () => {
  const shards = createShardReader(tenCharacters);
  expect(await Promise.all([shards.read('a'), shards.read('a')])).toEqual([
    'aaaaaaaa',
    'aaaaaaaa',
  ]);
  expect(tenCharacters).toHaveBeenCalledTimes(1);
});

test('beyond the budget, the least recently used is dropped', async () => {
  const shards = createShardReader(tenCharacters, 20);
  for (const name of 'abacab') await shards.read(name);
  expect(tenCharacters.mock.calls.join('')).toBe('abcb');
});

test('a damaged shard is named, and is read again on the next try', async () => {
  tenCharacters.mockResolvedValueOnce('{"cut');
  const shards = createShardReader(tenCharacters);
  await expect(shards.read('a')).rejects.toThrow('"a" cannot be read');
  expect(await shards.read('a')).toBe('aaaaaaaa');
});
