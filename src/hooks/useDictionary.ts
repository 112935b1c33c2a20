import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { DictionaryEntry, DictionaryTerm } from '../types/dictionary';
import { useContent } from './useContent';

export interface FoundTerms {
  /** What these terms answer, which is a keystroke behind while the next read runs. */
  query: string;
  terms: DictionaryTerm[];
}

export function useTerms(query: string): UseQueryResult<FoundTerms> {
  return useContent<FoundTerms>(
    ['terms', query],
    async content => ({ query, terms: await content.findTerms(query) }),
    { placeholderData: keepPreviousData },
  );
}

export function useEntry(id: string): UseQueryResult<DictionaryEntry | null> {
  return useContent(['entry', id], content => content.getEntry(id));
}
