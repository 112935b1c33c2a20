import type { BareSection, HourStep } from '../../../../src/types/office';
import type { CompiledBible } from '../../types';
import type { AlleluiaUse } from '../alleluia';
import type { PsalmCatalog } from '../book/psalmCatalog';
import type { Intercessions } from '../book/texts';
import { wordsOf } from '../markup';
import { memoised } from '../memoised';
import { concluded } from '../rules/collect';
import { hymnStep } from './hymn';
import { marianSection, openingSection } from './ordinary';
import { citationOf, psalmSection } from './psalm';
import {
  intercessionsSection,
  responsorySection,
  verseSection,
} from './spoken';

/** Turns texts into sections, each only once however many days say it. */
export interface Sections {
  opening(use: AlleluiaUse): BareSection;
  /** The opening as it is offered in place of the invitatory. */
  laterOpening(use: AlleluiaUse): BareSection;
  hymn(markup: string): HourStep;
  psalm(id: number): BareSection;
  verse(lines: string[], use: AlleluiaUse): BareSection;
  shortReading(citation: string, text: string): BareSection;
  responsory(lines: string[], use: AlleluiaUse): BareSection;
  intercessions(texts: Intercessions): BareSection;
  ourFather(invitation: string): BareSection;
  collect(words: string, form: 'long' | 'short'): BareSection;
  marian(use: AlleluiaUse): BareSection;
}

const paragraph = (markup: string): BareSection['blocks'] => [
  { kind: 'paragraph', text: wordsOf(markup) },
];

export function createSections(
  bible: CompiledBible,
  catalog: Pick<PsalmCatalog, 'get'>,
): Sections {
  return {
    opening: memoised(openingSection),
    laterOpening: memoised(use => ({
      ...openingSection(use),
      heading: 'Si no es la primera oración del día',
    })),
    hymn: memoised(hymnStep),
    psalm: memoised(id => psalmSection(bible, catalog.get(id), id)),
    verse: memoised(verseSection),
    shortReading: memoised((citation, text) => ({
      key: 'shortReading',
      heading: 'Lectura breve',
      source: citationOf(bible, citation, text),
      blocks: paragraph(text),
    })),
    responsory: memoised(responsorySection),
    intercessions: memoised(intercessionsSection, texts =>
      Object.values(texts).join(),
    ),
    ourFather: memoised(invitation => ({
      key: 'ourFather',
      heading: 'Padre nuestro',
      blocks: paragraph(invitation),
    })),
    collect: memoised((words, form) => ({
      key: 'closingPrayer',
      heading: 'Oración',
      blocks: paragraph(concluded(words, form)),
    })),
    marian: memoised(marianSection),
  };
}
