import type { RichText, Span, StyledSpan } from '../../../src/types/text';

/** Stand for the start and end of italics while a text is still one string. */
export const ITALIC_ON = '\u0001';
export const ITALIC_OFF = '\u0002';

export const withoutItalics = (text: string): string =>
  text.replaceAll(ITALIC_ON, '').replaceAll(ITALIC_OFF, '');

/** Closes up the spaces that the source leaves around italics and notes. */
export function tidy(text: string): string {
  return text
    .replace(/\u00ad/g, '')
    .replace(/\s+/g, ' ')
    .replace(/\u0001 /g, ` ${ITALIC_ON}`)
    .replace(/ \u0002/g, `${ITALIC_OFF} `)
    .replace(/\u0001\u0002/g, '')
    .replace(/ +(?=[\u0001\u0002]*[ ,;:.)\]?!”»])/g, '')
    .replace(/([([¿¡“«][\u0001\u0002]*) /g, '$1')
    .trim();
}

export function spansOf(marked: string): StyledSpan[] {
  return marked
    .split(/[\u0001\u0002]/)
    .map((text, index): StyledSpan =>
      index % 2 ? { text, style: 'italic' } : { text },
    )
    .filter(span => span.text);
}

/** The shortest form of a styled text. */
export function richTextOf(spans: StyledSpan[]): RichText {
  const compact = spans.map((span): Span =>
    span.style || span.passage ? span : span.text,
  );
  return compact.length === 1 && typeof compact[0] === 'string'
    ? compact[0]
    : compact;
}
