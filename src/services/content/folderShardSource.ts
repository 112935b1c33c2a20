import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ShardSource } from './shardReader';

/** A built pack on disk, for tools and tests. The app reads assets instead. */
export function folderShardSource(folder: string): ShardSource {
  return name => readFile(join(folder, `${name}.pack`), 'utf8');
}
