import type { Citation } from './text';

export interface DictionaryTerm {
  id: string;
  term: string;
}

export interface DictionaryEntry extends DictionaryTerm {
  definition: string;
  refs: Citation[];
}
