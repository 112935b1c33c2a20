import { hasVerse, passageIdOf } from '../../../src/domain/passage';
import { parseReference } from '../../../src/domain/reference/parseReference';
import { resolveRanges } from '../../../src/domain/reference/resolveRanges';
import type { Book, PassageId, VerseAddress } from '../../../src/types/bible';
import type { StyledSpan } from '../../../src/types/text';
import { spansOf } from './inlineText';

const CITATION =
  /((?:(?:IV|I{1,3}|[1-4]) )?[A-ZÉ][a-záéíóú]*\.?) (\d+, ?\d+(?:-\d+)?)/g;

export function linkFootnote(
  note: string,
  _at: VerseAddress,
  books: Book[],
): StyledSpan[] {
  return spansOf(note).flatMap(span => {
    const spans: StyledSpan[] = [];
    let end = 0;
    for (const match of span.text.matchAll(CITATION)) {
      const name = match[1]
        .replace(/^S\.$/, 'Sal')
        .replace(/^(I{1,2}) Reyes/, '$1 Samuel');
      const [reference] = parseReference(`${name} ${match[2]}`, books);
      const ranges =
        reference && resolveRanges(reference.book, reference.ranges);
      if (!ranges || 'cause' in ranges || !hasVerse(reference.book, 1, 1))
        continue;
      const passage: PassageId = passageIdOf(ranges);
      spans.push(
        { ...span, text: span.text.slice(end, match.index) },
        { ...span, text: match[0], passage },
      );
      end = match.index + match[0].length;
    }
    return [...spans, { ...span, text: span.text.slice(end) }].filter(
      ({ text }) => text,
    );
  });
}
