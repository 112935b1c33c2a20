import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { VerseId } from '../../../src/types/bible';

/** `greek` covers the deuterocanonical books; `kjv` and `hebrew` the others. */
export type Numbering = 'kjv' | 'hebrew' | 'greek';

const tables = new Map<Numbering, Map<VerseId, VerseId>>();

/** The verses whose number differs from ours. */
export function differencesOf(numbering: Numbering): Map<VerseId, VerseId> {
  let table = tables.get(numbering);
  if (!table) {
    const file = join(__dirname, 'tables', `${numbering}-to-platense.tsv`);
    const rows = readFileSync(file, 'utf8').trim().split('\n').slice(1);
    table = new Map(rows.map(row => row.split('\t') as [VerseId, VerseId]));
    tables.set(numbering, table);
  }
  return table;
}

/** Our id for a verse of another numbering, with USFM book codes. It does not check that the verse exists. */
export function toOurVerse(verseId: VerseId, numbering: Numbering): VerseId {
  return differencesOf(numbering).get(verseId) ?? verseId;
}
