import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

// The manifest is among these, and it pins every source.
const COMPILER_FOLDERS = [
  'tools/content',
  'src/domain',
  'src/types',
  'src/services/content',
];

/** A digest of everything that a pack's bytes depend on. */
export function compilerFingerprint(): string {
  const files = COMPILER_FOLDERS.flatMap(folder =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(path =>
      join(folder, path),
    ),
  ).filter(path => !path.includes('.test.') && statSync(path).isFile());
  const digest = createHash('sha256');
  for (const path of ['package-lock.json', ...files.sort()]) {
    digest.update(path).update(readFileSync(path));
  }
  return digest.digest('hex');
}
