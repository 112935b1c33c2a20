import type { ParallelKind } from '../../../src/types/parallels';

/** Consecutive verses of one book, as places counted through the whole Bible. */
export interface Span {
  first: number;
  last: number;
}

export type LinkSource = 'ubs' | 'own' | 'haydock' | 'footnotes' | 'openbible';

/** One source's claim that two passages belong together. */
export interface Link {
  source: LinkSource;
  from: Span;
  to: Span;
  kind: ParallelKind;
  /** How far the source stands behind it, from 0 to 1. */
  confidence: number;
}

export interface Imported {
  links: Link[];
  /** The source's records that gave no link, for the build report. */
  skipped: string[];
}

export const lengthOf = ({ first, last }: Span): number => last - first + 1;

export const placesOf = (span: Span): number[] =>
  Array.from({ length: lengthOf(span) }, (_, offset) => span.first + offset);

export const overlaps = (a: Span, b: Span): boolean =>
  a.first <= b.last && b.first <= a.last;
