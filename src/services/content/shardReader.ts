/** Gives the JSON text of one shard, by name. */
export type ShardSource = (name: string) => Promise<string>;

export interface ShardReader {
  /** The parsed shard, shared between callers: never change it. */
  read<Shard>(name: string): Promise<Shard>;
}

/** Characters of JSON kept parsed: several offices and books, never the whole pack. */
const CACHE_BUDGET = 3_000_000;

interface Entry {
  shard: Promise<unknown>;
  size: number;
}

/** Reads shards on demand and drops the least recently used beyond the budget. */
export function createShardReader(
  source: ShardSource,
  budget = CACHE_BUDGET,
): ShardReader {
  const entries = new Map<string, Entry>();
  let held = 0;

  function trim(): void {
    for (const [name, { size }] of entries) {
      if (held <= budget) return;
      // One that is still loading has no size yet and frees nothing.
      if (size > 0) entries.delete(name);
      held -= size;
    }
  }

  function load(name: string): Entry {
    const entry: Entry = {
      size: 0,
      shard: source(name)
        .then(json => {
          const shard: unknown = JSON.parse(json);
          entry.size = json.length;
          held += json.length;
          trim();
          return shard;
        })
        .catch((cause: unknown) => {
          entries.delete(name);
          throw new Error(`Content shard "${name}" cannot be read`, { cause });
        }),
    };
    return entry;
  }

  return {
    read<Shard>(name: string): Promise<Shard> {
      const entry = entries.get(name) ?? load(name);
      entries.delete(name);
      entries.set(name, entry);
      return entry.shard as Promise<Shard>;
    },
  };
}
