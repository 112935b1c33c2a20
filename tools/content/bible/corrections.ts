import type { VerseId } from '../../../src/types/bible';
import type { SourceChapter } from './swordModule';

type Correction = [
  verse: VerseId,
  wrong: string | RegExp,
  right: string,
  reason: string,
];

const SYMBOL_DASH = 'A dash set in the Symbol font';
const STRAY = 'A stray character';
const MISREAD = 'Misread by the scanner';
const MISPLACED = 'Punctuation on the wrong side of a verse number';
const SKIPPED = 'The brackets of a verse that the translator leaves out';

/** Each row mends the first match in one verse's OSIS. */
const CORRECTIONS: Correction[] = [
  ['1KI.8.42', '¾', '—', SYMBOL_DASH],
  ['2KI.10.14', '¾', '—', SYMBOL_DASH],
  ['1CH.29.19', '{}', '', STRAY],
  ['SNG.8.6', '}¡', '¡', STRAY],
  ['MRK.9.43', / \[ $/, '', SKIPPED],
  ['MRK.9.44', /^\](.*)\. $/, '$1', SKIPPED],
  ['MRK.9.45', / \[ $/, '', SKIPPED],
  ['MRK.9.46', '].', '', SKIPPED],
  ['JHN.5.3', / \[ $/, '', MISPLACED],
  ['JHN.5.4', 'Porque un', '[Porque un', MISPLACED],
  ['ROM.16.23', / \[ $/, '', MISPLACED],
  ['ROM.16.24', 'La gracia', '[La gracia', MISPLACED],
  ['1PE.2.24', 'sanados”', 'sanados”;', MISPLACED],
  ['1PE.2.25', /^; /, '', MISPLACED],
  ['1TH.1.1', '</note>.', '</note>', STRAY],
  ['2TI.4.1', '</note>.', '</note>', STRAY],
  ['TIT.1.1', '</note>.', '</note>', STRAY],
  ['HEB.1.1', '</note>.', '</note>', STRAY],
  ['PSA.58.8', ':..', ':', STRAY],
  ['HOS.6.3', 'y-no', 'y no', STRAY],
  ['GAL.5.15', '(os mord', 'os mord', STRAY],
  [
    'MAT.18.7',
    '</note>Porque',
    '</note>! Porque',
    'The exclamation is left open',
  ],
  ['JOB.38.39', 'Ieoncillos', 'leoncillos', MISREAD],
  ['HOS.8.3', 'lsrael', 'Israel', MISREAD],
  ['AMO.6.1', ' m Sión', ' en Sión', MISREAD],
  ['2SA.6.8', 'aquel sito', 'aquel sitio', MISREAD],
  ['EZK.32.13', 'Exterrninaré', 'Exterminaré', MISREAD],
  [
    'JHN.18.24',
    /\[<hi.*?\]/,
    'Pero Anás lo envió atado a Caifás, el Sumo Sacerdote',
    'Only points to verse 13, where the translator prints these words',
  ],
];

/** The scan read some l as I: no Spanish word has a capital I after its first letter and beside a small one. */
const I_FOR_L = /(?<=[a-záéíóú])I(?![A-Z])|(?<=\b[A-HJ-UWYZ])I(?=[a-záéíóú])/g;

function mendLetters(osis: string): string {
  return osis.replace(/(?<=^|>)[^<]+/g, text => text.replace(I_FOR_L, 'l'));
}

export function correct(chapters: SourceChapter[]): SourceChapter[] {
  const slots = new Map(
    chapters.map(chapter => [
      `${chapter.bookId}.${chapter.number}`,
      chapter.slots.map(mendLetters),
    ]),
  );
  for (const [id, wrong, right] of CORRECTIONS) {
    const [bookId, chapter, verse] = id.split('.');
    const verses = slots.get(`${bookId}.${chapter}`) ?? [];
    const before = verses[Number(verse) - 1] ?? '';
    const after = before.replace(wrong, right);
    if (after === before)
      throw new Error(`The correction of ${id} (${wrong}) no longer matches`);
    verses[Number(verse) - 1] = after;
  }
  return chapters.map(chapter => ({
    ...chapter,
    slots: slots.get(`${chapter.bookId}.${chapter.number}`)!,
  }));
}

export const CORRECTION_COUNT = CORRECTIONS.length;
