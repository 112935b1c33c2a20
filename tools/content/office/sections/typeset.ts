import type { BareSection } from '../../../../src/types/office';
import type { Block, RichText } from '../../../../src/types/text';

/** The dashes, inner quotation marks, stops and spaces that the source's typist had no keys for, or missed. */
export function typeset(words: string): string {
  return words
    .replace(/^- /, '—')
    .replace(/ Amén$/, ' Amén.')
    .replace(/(^|\s)-(?=[\p{L}¡¿])/gu, '$1—')
    .replace(/(?<=[\p{L}!?])-(?=$|[\s.,;:])/gu, '—')
    .replace(/«([^«»]*)«([^«»]*)»/g, '«$1“$2”')
    .replace(/(?<=\p{Ll}[.,;:])(?=[\p{Lu}¡¿])/gu, ' ')
    .replace(/(?<=[\p{L}?]\.|\?)\.(?!\.)(?<!\.{3})/gu, '');
}

/** A section with every run of words passed through `change`. */
export function reworded(
  section: BareSection,
  change: (words: string) => string,
): BareSection {
  const rich = (text: RichText): RichText =>
    typeof text === 'string'
      ? change(text)
      : text.map(span => (typeof span === 'string' ? change(span) : span));
  const blocks = section.blocks.map((block): Block =>
    block.kind === 'stanza'
      ? { ...block, lines: block.lines.map(rich) }
      : { ...block, text: rich(block.text) },
  );
  return { ...section, blocks };
}
