import type { Query } from '../query';

export const bibleQueries: Record<string, Query> = {}; // UNBUILT
