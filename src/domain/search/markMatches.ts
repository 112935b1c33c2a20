import type { SearchTerms } from '../../types/search';
import { foldText } from '../foldText';
import { WORD } from './words';

export interface MarkedPart {
  text: string;
  isMatch: boolean;
}

/** Cuts a verse into parts that join back to it. A match is a whole word, or a whole phrase. */
export function markMatches(text: string, terms: SearchTerms): MarkedPart[] {
  const words: { folded: string; start: number; end: number }[] = [];
  text.replace(WORD, (word, start: number) => {
    words.push({ folded: foldText(word), start, end: start + word.length });
    return word;
  });

  const parts: MarkedPart[] = [];
  let done = 0;
  function take(end: number, isMatch: boolean): void {
    if (end <= done) return;
    const last = parts[parts.length - 1];
    if (last?.isMatch === isMatch) last.text += text.slice(done, end);
    else parts.push({ text: text.slice(done, end), isMatch });
    done = end;
  }

  words.forEach(({ folded, start }, index) => {
    let length = terms.prefixes.some(prefix => folded.startsWith(prefix))
      ? 1
      : 0;
    for (const phrase of terms.phrases) {
      if (phrase.every((word, at) => words[index + at]?.folded === word))
        length = Math.max(length, phrase.length);
    }
    if (!length) return;
    take(start, false);
    take(words[index + length - 1].end, true);
  });
  take(text.length, false);
  return parts;
}
