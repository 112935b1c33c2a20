import { foldText } from '../foldText';

/** Letters of any script with their combining accents, and digits. */
export const WORD = /[0-9A-Za-z\u00ad\u00c0-\u1fff\u3040-\ud7ff]+/g;

/** The folded words of a text: the index, the query and the marks all split it this way. */
export function wordsOf(text: string): string[] {
  return foldText(text).match(WORD) ?? [];
}
