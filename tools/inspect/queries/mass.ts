import type { Query } from '../query';

export const massQueries: Record<string, Query> = {}; // UNBUILT
