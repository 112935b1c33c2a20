import { CORRECTIONS, MISSCANNED_WORDS, NO_CITATION } from './corrections';
import { hasMark, type Line } from './line';
import { mendTypography } from './typography';

export interface Mender {
  mend(key: string, lines: Line[]): Line[];
  unused(): string[];
}

export function createMender(
  corrections = CORRECTIONS,
  words = MISSCANNED_WORDS,
): Mender {
  const rightWords = new Map(Object.entries(words));
  const unusedWords = new Set(rightWords.keys());
  const unusedRows = new Set(corrections);

  function mendWord(word: string): string {
    unusedWords.delete(word);
    return rightWords.get(word) ?? word;
  }

  function mend(key: string, lines: Line[]): Line[] {
    const rows = corrections.filter(([record]) => key.endsWith(record));
    function correct(printed: string): string {
      let text = printed;
      for (const row of rows) {
        const [, wrong, right] = row;
        if (text.includes(wrong)) unusedRows.delete(row);
        text = text.replaceAll(wrong, right);
      }
      return text;
    }
    return lines.map(line => ({
      ...line,
      citation: correct(
        line.citation || (hasMark(line, 'Areadingfrom') ? NO_CITATION : ''),
      ).replace(NO_CITATION, ''),
      runs: line.runs.map(run => ({
        ...run,
        text: mendTypography(
          correct(run.text).replace(/[A-Za-zÀ-ÿ\d]+/g, mendWord),
        ),
      })),
    }));
  }

  return {
    mend,
    unused: () => [
      ...unusedWords,
      ...[...unusedRows].map(([record, wrong]) => `${record}: ${wrong}`),
    ],
  };
}
