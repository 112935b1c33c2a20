import type { SearchTerms } from '../../types/search';
import { wordsOf } from './words';

export const MIN_QUERY_LENGTH = 3;
export const MAX_QUERY_LENGTH = 200;

const QUOTE = /["“”„«»]/;

/** Words between quotation marks are a phrase; after a mark that is still open they stay plain words. */
export function parseQuery(
  query: string,
): SearchTerms | 'tooShort' | 'tooLong' {
  const typed = query.trim().normalize('NFC');
  if (typed.length > MAX_QUERY_LENGTH) return 'tooLong';
  const prefixes: string[] = [];
  const phrases: string[][] = [];
  typed.split(QUOTE).forEach((part, index, parts) => {
    const words = wordsOf(part);
    const isQuoted = index % 2 === 1 && index < parts.length - 1;
    if (isQuoted && words.length) phrases.push(words);
    else
      for (const word of words)
        if (!prefixes.includes(word)) prefixes.push(word);
  });
  const hasWords = prefixes.length + phrases.length > 0;
  return hasWords && typed.length >= MIN_QUERY_LENGTH
    ? { prefixes, phrases }
    : 'tooShort';
}

/** What a word may be on a keyboard without ñ: each n that could be one, then all of them. */
export function spellingsWithEnye(word: string): string[] {
  const couldBeEnye = /n(?![^aeiou])/g;
  const spellings: string[] = [];
  const all = word.replace(couldBeEnye, (_, at: number) => {
    spellings.push(`${word.slice(0, at)}ñ${word.slice(at + 1)}`);
    return 'ñ';
  });
  return spellings.length > 1 ? [...spellings, all] : spellings;
}
