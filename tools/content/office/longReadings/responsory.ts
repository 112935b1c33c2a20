import type { OfficeSection } from '../../../../src/types/office';
import { inSeason, withoutAlleluia, type AlleluiaUse } from '../alleluia';
import { wordsOf } from '../markup';
import type { PageSection } from '../pages/readPage';
import { sharedStems } from './fit';
import { typeset, withFullStop } from './prose';

/** The book's note that Easter time adds Aleluya, in the spelling of these records. */
const EASTER_NOTE = /\s*\(T\. ?P\.:? Aleluya\.?\)/;

export const pageResponsory = ({ lines }: PageSection): string[] =>
  lines
    .filter(Boolean)
    .map(line => line.replace(/^\$[VR]\.\$/, '').replace(/\s*\$?\*\$?/, ''));

/** Whether it has three lines, of which the last takes up the first. */
export function isWholeResponsory(lines: string[]): boolean {
  if (lines.length !== 3 || lines.some(line => wordsOf(line).length < 8)) {
    return false;
  }
  const [response, , repeated] = lines.map(line =>
    withoutAlleluia(wordsOf(line)),
  );
  return sharedStems(repeated, response) > 0.5;
}

/** Labelled by position, since the records swap ℟ and ℣. The verse takes no Aleluya. */
export function responsorySection(
  lines: string[],
  use: AlleluiaUse,
): OfficeSection {
  const [response, verse, repeated] = lines.map(line =>
    typeset(
      wordsOf(line)
        .replace(EASTER_NOTE, '')
        .replace('Aleluya Aleluya', 'Aleluya'),
    ),
  );
  const said = (text: string): string => inSeason(withFullStop(text), use);
  return {
    key: 'responsory',
    heading: 'Responsorio',
    blocks: [
      { kind: 'response', text: said(response) },
      {
        kind: 'versicle',
        text: use === 'omitted' ? withoutAlleluia(verse) : verse,
      },
      { kind: 'response', text: said(repeated) },
    ],
  };
}
