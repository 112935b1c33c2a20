import type { Block, RichText } from '../types/text';

export function plainText(text: RichText): string {
  return typeof text === 'string'
    ? text
    : text.map(span => (typeof span === 'string' ? span : span.text)).join('');
}

/** What a person reads or copies: lines on their own, a blank line between blocks. */
export function blocksText(blocks: readonly Block[]): string {
  return blocks
    .map(block =>
      block.kind === 'stanza'
        ? block.lines.map(plainText).join('\n')
        : plainText(block.text),
    )
    .join('\n\n');
}
