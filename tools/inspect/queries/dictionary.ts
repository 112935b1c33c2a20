import type { Query } from '../query';

export const dictionaryQueries: Record<string, Query> = {}; // UNBUILT
