/** The end of a record's key, the words as printed, the right ones, and why. */
export type Correction = [
  record: string,
  wrong: string,
  right: string,
  reason: string,
];

/** Stands for the verses of a "Lectura del…" sentence that prints none. */
export const NO_CITATION = '(no citation)';

export const CORRECTIONS: Correction[] = [
  [
    '#P010D',
    'de la carta del apóstol san Pablo a los Corintios',
    'de la primera carta del apóstol san Pablo a los Corintios',
    'The letter has no number',
  ],
  [
    '#O110I',
    'del libro de Samuel',
    'del segundo libro de Samuel',
    'The book has no number',
  ],
  [
    '#S000D',
    '26, 14-75; 27, 1-54',
    '26, 14 — 27, 66',
    'The text runs to the sealing of the tomb',
  ],
  ['#S000D', NO_CITATION, '27, 11-54', "Matthew's shorter form cites nothing"],
];

/** Letters that the scan misread. None of these is a Spanish word, so each is mended wherever it stands. */
export const MISSCANNED_WORDS: Record<string, string> = {
  Tesalonicences: 'Tesalonicenses',
};
