import type { Block, RichText, Span } from '../types/text';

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

/** Cuts a text at its spaces, each word keeping the styles that it had. */
export function wordsOf(text: RichText): Span[][] {
  const words: Span[][] = [[]];
  for (const span of typeof text === 'string' ? [text] : text) {
    plainText([span])
      .split(' ')
      .forEach((piece, index) => {
        if (index > 0) words.push([]);
        if (piece)
          words[words.length - 1].push(
            typeof span === 'string' ? piece : { ...span, text: piece },
          );
      });
  }
  return words.filter(word => word.length > 0);
}
