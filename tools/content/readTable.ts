import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The rows of a tab-separated table, without its heading. */
export function readTable(folder: string, name: string): string[][] {
  const rows = readFileSync(join(folder, name), 'utf8')
    .trimEnd()
    .split(/\r?\n/);
  return rows.slice(1).map(row => row.split('\t'));
}
