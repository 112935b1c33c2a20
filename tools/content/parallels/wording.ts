import { foldText } from '../../../src/domain/foldText';

/** Compares verses by their words, each weighed by its rarity in the Bible. */
export interface Wording {
  /** The cosine of the two verses' words: 0 for none shared, 1 for all. */
  likeness(a: number, b: number): number;
  /** The weight of the heaviest phrase that both have, with its words in order and close together. */
  sharedPhrase(a: number, b: number): number;
}

const STEM_LETTERS = 5;
/** What a phrase loses for each word that only one of the verses has there. */
const GAP_COST = 1;

function stemsOf(text: string): string[] {
  // The New Testament quotes the divine name as "el Señor".
  const words = foldText(text)
    .replace(/yahve/g, 'señor')
    .match(/[a-zñ]+/g);
  return (words ?? []).map(word =>
    word.replace(/(?<=...)[aeo]?s?$/, '').slice(0, STEM_LETTERS),
  );
}

export function compareWording(texts: string[]): Wording {
  const numbers = new Map<string, number>();
  const sequences = texts.map(text =>
    stemsOf(text).map(stem => {
      if (!numbers.has(stem)) numbers.set(stem, numbers.size);
      return numbers.get(stem)!;
    }),
  );
  const sets = sequences.map(stems => Int32Array.from(new Set(stems)).sort());
  const counts = new Float64Array(numbers.size);
  for (const set of sets) for (const stem of set) counts[stem]++;
  const rarity = counts.map(count => Math.log(texts.length / count));
  const norms = sets.map(set =>
    Math.sqrt(set.reduce((sum, stem) => sum + rarity[stem] ** 2, 0)),
  );

  return {
    likeness(a, b) {
      const left = sets[a];
      const right = sets[b];
      let shared = 0;
      for (let i = 0, j = 0; i < left.length && j < right.length;) {
        if (left[i] < right[j]) i++;
        else if (left[i] > right[j++]) continue;
        else shared += rarity[left[i++]] ** 2;
      }
      return shared && shared / (norms[a] * norms[b]);
    },

    // Smith and Waterman's local alignment, one row at a time.
    sharedPhrase(a, b) {
      const right = sequences[b];
      const row = new Float64Array(right.length + 1);
      let best = 0;
      for (const stem of sequences[a]) {
        let diagonal = 0;
        for (let j = 1; j <= right.length; j++) {
          const score = Math.max(
            0,
            diagonal + (stem === right[j - 1] ? rarity[stem] : -GAP_COST),
            row[j] - GAP_COST,
            row[j - 1] - GAP_COST,
          );
          diagonal = row[j];
          row[j] = score;
          best = Math.max(best, score);
        }
      }
      return best;
    },
  };
}
