import type { BookId, VerseId } from './bible';

export interface BookMatches {
  bookId: BookId;
  verseIds: VerseId[];
}

/** The words as matched: folded, and with ñ where n found nothing. */
export interface SearchTerms {
  prefixes: string[];
  phrases: string[][];
}

export type SearchResult =
  | { status: 'tooShort' | 'tooLong' }
  | {
      status: 'found';
      total: number;
      books: BookMatches[];
      terms: SearchTerms;
    };
