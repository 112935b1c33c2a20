import type { Query } from '../query';

export const newsQueries: Record<string, Query> = {}; // UNBUILT
