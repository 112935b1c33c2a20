import type { Link } from './link';
import type { VerseIndex } from './verseIndex';

/** Rows of our own table: a deuterocanonical passage, a New Testament one, their kind and the reason. */
export function importOwnLinks(rows: string[][], index: VerseIndex): Link[] {
  return rows.map(row => {
    const [from] = index.spansOf(row[0]);
    const [to] = index.spansOf(row[1]);
    const [, , kind, reason] = row;
    const fail = (fault: string): never => {
      throw new Error(`Our link ${row[0]} – ${row[1]} ${fault}`);
    };
    if (!from || !to) return fail('names a verse that this Bible lacks');
    if (
      !index.isDeuterocanonical(from.first) ||
      !index.isNewTestament(to.first)
    )
      return fail('is not from a deuterocanonical text to the New Testament');
    if ((kind !== 'parallel' && kind !== 'related') || !reason)
      return fail('needs a kind, parallel or related, and a reason');
    const confidence = kind === 'parallel' ? 1 : 0.75;
    return { source: 'own', from, to, kind, confidence };
  });
}
