import type { ZodMiniType } from 'zod/mini';
import type { KeyValueStore } from './keyValueStore';
import { decode, encode, type Decoded } from './storedFormat';

const PREFIX = 'user/';
const SET_ASIDE = 'damaged/';

/** Everything that the user has on the device. Calls take effect in the order made. */
export interface UserStorage {
  read<Data>(key: string, schema: ZodMiniType<Data>): Promise<Decoded<Data>>;
  /** Every value whose key starts with `folder`, by the rest of its key. */
  readAll<Data>(
    folder: string,
    schema: ZodMiniType<Data>,
  ): Promise<Map<string, Decoded<Data>>>;
  /** Stores what `change` makes of the present value; null removes it. A damaged one is first set aside. */
  update<Data>(
    key: string,
    schema: ZodMiniType<Data>,
    change: (present: Data | null) => Data | null,
  ): Promise<Data | null>;
  eraseAll(): Promise<void>;
}

export function createUserStorage(store: KeyValueStore): UserStorage {
  let lastCall: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(call: () => Promise<Result>): Promise<Result> {
    const result = lastCall.then(call);
    lastCall = result.catch(() => undefined);
    return result;
  }

  const keysUnder = async (folder: string): Promise<string[]> =>
    (await store.getAllKeys()).filter(key => key.startsWith(PREFIX + folder));

  async function setAside(key: string, stored: string): Promise<void> {
    const folder = `${SET_ASIDE}${key}/`;
    const earlier = await keysUnder(folder);
    await store.setItem(`${PREFIX}${folder}${earlier.length}`, stored);
  }

  return {
    read: (key, schema) =>
      inTurn(async () =>
        decode(key, await store.getItem(PREFIX + key), schema),
      ),

    readAll: (folder, schema) =>
      inTurn(async () => {
        const keys = await keysUnder(folder);
        const pairs = keys.length ? await store.multiGet(keys) : [];
        return new Map(
          pairs.map(([fullKey, stored]) => {
            const key = fullKey.slice(PREFIX.length);
            return [key.slice(folder.length), decode(key, stored, schema)];
          }),
        );
      }),

    update: (key, schema, change) =>
      inTurn(async () => {
        const stored = await store.getItem(PREFIX + key);
        const present = decode(key, stored, schema);
        const next = change(present.status === 'ok' ? present.data : null);
        if (stored !== null && present.status === 'damaged')
          await setAside(key, stored);
        // Parsed on the way in too: nothing is stored that could not be read back.
        if (next === null) await store.removeItem(PREFIX + key);
        else await store.setItem(PREFIX + key, encode(schema.parse(next)));
        return next;
      }),

    eraseAll: () =>
      inTurn(async () => {
        const keys = await keysUnder('');
        if (keys.length) await store.multiRemove(keys);
      }),
  };
}
