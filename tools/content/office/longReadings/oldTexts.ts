import type { Sources } from '../../types';
import { READINGS_MAP } from '../pages/readingsMap';
import { EXCERPTS } from './substitutes';

/** A reading of `office-readings`, in markup, under the heading that it had there. */
export interface OldText {
  /** A second reading's is `$title$`, then its author. */
  title: string;
  citation: string;
  text: string;
}

export function readOldTexts(sources: Sources): Map<number, OldText> {
  const [titles, citations, texts] = ['titulos', 'citas', 'textos'].map(
    table => {
      const path = `databases/es/commons/oficio_${table}.json`;
      const rows: { id: number; val: string }[] = JSON.parse(
        sources.text('office-readings', path),
      );
      return new Map(rows.map(({ id, val }) => [id, val]));
    },
  );
  return new Map(
    [...texts].map(([id, text]) => [
      id,
      { title: titles.get(id) ?? '', citation: citations.get(id) ?? '', text },
    ]),
  );
}

/** The text that the map gives for one of the records' headings, if any. */
export function oldTextFor(
  oldTexts: Map<number, OldText>,
  headingId: number,
): OldText | undefined {
  const [textId, paragraphs] = EXCERPTS[headingId] ?? [
    READINGS_MAP.headReadingIdToOldTextId[headingId],
  ];
  const old = oldTexts.get(textId ?? -1);
  const text = old?.text.split('\n\n').slice(0, paragraphs).join('\n\n');
  return old && { ...old, text: text! };
}
