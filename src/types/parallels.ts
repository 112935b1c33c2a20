import type { VerseId } from './bible';
import type { Citation } from './text';

export type ParallelKind = 'quotation' | 'parallel' | 'related';

export interface Parallel {
  fromVerseId: VerseId;
  /** A passage id; one that this Bible lacks stays as its source gave it. */
  toRef: string;
  kind: ParallelKind;
  citation: Citation;
}

/** For each verse number of a chapter that has parallels, the strongest kind among them. */
export type ParallelMarkers = Record<number, ParallelKind | undefined>;
