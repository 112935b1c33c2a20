import type { SearchableTerm } from '../../types/dictionary';
import { searchKey } from './searchKey';

/** Words that a reader adds or leaves out freely: "san Pedro", "arca de (la) alianza", "2 Macabeos". */
const MINOR_WORD = /^(el|la|los|las|de|del|y|e|san|santa|[123]|i{1,3})$/;

function mainWords(key: string): string[] {
  const words = key.split(' ');
  const main = words.filter(word => !MINOR_WORD.test(word));
  return main.length ? main : words;
}

function isPluralOf(plural: string, singular: string): boolean {
  return (
    plural === `${singular}s` || plural === `${singular.replace(/z$/, 'c')}es`
  );
}

function isSameWord(a: string, b: string): boolean {
  return a === b || isPluralOf(a, b) || isPluralOf(b, a);
}

/** The whole name was typed, plurals and minor words aside. */
function isSameName(key: string, typed: string[]): boolean {
  const words = mainWords(key);
  return (
    words.length === typed.length &&
    words.every((word, index) => isSameWord(word, typed[index]))
  );
}

/** Each typed word begins some word of the name, or is its plural. */
function holdsWords(key: string, typed: string[]): boolean {
  const words = key.split(' ');
  return typed.every(part =>
    words.some(word => word.startsWith(part) || isPluralOf(part, word)),
  );
}

/** The ways in which a term can answer a query, best first. */
function matchers(query: string): ((term: SearchableTerm) => boolean)[] {
  const typed = mainWords(query);
  return [
    ({ key }) => key === query,
    ({ key }) => key.startsWith(query),
    ({ otherKeys }) => otherKeys.includes(query),
    ({ key }) => isSameName(key, typed),
    ({ otherKeys }) => otherKeys.some(key => isSameName(key, typed)),
    ({ key }) => holdsWords(key, typed),
    ({ otherKeys }) => otherKeys.some(key => holdsWords(key, typed)),
  ];
}

/** The best matches first, and equal ones in the order given; every term for a blank query. */
export function searchTerms(
  terms: readonly SearchableTerm[],
  query: string,
): readonly SearchableTerm[] {
  if (!query.trim()) return terms;
  const key = searchKey(query);
  if (!key) return [];
  return Array.from(
    new Set(matchers(key).flatMap(matches => terms.filter(matches))),
  );
}
