import type { Citation } from './text';

export interface DictionaryTerm {
  id: string;
  term: string;
}

export interface DictionaryEntry extends DictionaryTerm {
  definition: string;
  refs: Citation[];
}

/** A term with the names that find it, each as `searchKey` writes it. */
export interface SearchableTerm extends DictionaryTerm {
  key: string;
  otherKeys: string[];
}
