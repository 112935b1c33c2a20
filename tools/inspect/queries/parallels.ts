import type { Query } from '../query';

export const parallelsQueries: Record<string, Query> = {}; // UNBUILT
