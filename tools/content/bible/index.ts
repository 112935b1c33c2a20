import type { BiblePart, Sources } from '../types';

const UNBUILT: BiblePart = {
  shards: {},
  report: [],
  bible: {
    books: [],
    chapters: new Map(),
    footnoteCitations: new Map(),
    versesOf: () => [],
    cite: label => ({ label, passage: null }),
    citeLiturgy: label => ({ label, passage: null }),
  },
};

export function compileBible(_sources: Sources): BiblePart {
  return UNBUILT;
}

export function sampleBible(): BiblePart {
  return UNBUILT;
}
