import { chapterLabel } from '../../../../src/domain/books';
import { GLORY_BE } from '../../../../src/domain/commonPrayers';
import type { BareSection } from '../../../../src/types/office';
import type { Block, Citation } from '../../../../src/types/text';
import type { CompiledBible } from '../../types';
import type { PsalmEntry } from '../book/psalmCatalog';
import { stanzasOf, tidy } from '../markup';
import { PART_VERSES } from './psalmVerses';

const PSALM = /^Salmo (\d+)(?:, ?(.*))?/;
const REFRAIN = /^R\.: /;

/** "Rm 11, 33 -36 (cfr.)" as "Cf. Rm 11, 33-36", with the verses that it opens. */
export function citationOf(
  bible: CompiledBible,
  printed: string,
  text: string,
): Citation {
  const bare = printed.replace(/\(cfr?\.?\)/i, '');
  const reference = tidy(bare)
    .replace(/ ?- ?/g, '-')
    .replace(/([.;,])(?=\d)/g, '$1 ')
    .replace(/^(\d)(?=[A-Z])/, '$1 ')
    .replace(/(\d) ([a-c])$/, '$1$2');
  return {
    label: bare === printed ? reference : `Cf. ${reference}`,
    passage: bible.citeLiturgy(reference, text).passage,
  };
}

/** A psalm with both its numbers and the verses of its part. */
function psalmCitation(
  bible: CompiledBible,
  name: string,
  id: number,
  text: string,
): Citation {
  const [, number, printed] = name.match(PSALM) ?? [];
  if (!number) return citationOf(bible, name, text);
  const verses = PART_VERSES.get(id) ?? printed;
  const tail = verses ? `, ${verses}` : '';
  return {
    label: `Salmo ${chapterLabel('PSA', Number(number))}${tail}`,
    passage: bible.citeLiturgy(`Sal ${number}${tail}`).passage,
  };
}

function stanzasWithRefrains(text: string): Block[] {
  return text
    .split('\n\n')
    .flatMap((stanza): Block[] =>
      REFRAIN.test(stanza)
        ? [{ kind: 'response', text: tidy(stanza.replace(REFRAIN, '')) }]
        : stanzasOf(stanza),
    );
}

/** A psalm or canticle without its Gloria, which the app writes out. */
export function psalmSection(
  bible: CompiledBible,
  { heading, text }: PsalmEntry,
  id = 0,
): BareSection {
  // What follows the first line only matters where the invitatory is not Psalm 94.
  const [name, ...title] = heading.split('\n')[0].split(': ');
  const [body, gloria] = text.split(GLORY_BE[0]);
  return {
    key: 'psalm',
    heading: 'Salmodia',
    source: psalmCitation(bible, name, id, body),
    blocks: [
      ...(title.length
        ? [{ kind: 'title', text: title.join(': ') } as const]
        : []),
      ...stanzasWithRefrains(body),
    ],
    ...(gloria === undefined && { hasOwnDoxology: true }),
  };
}
