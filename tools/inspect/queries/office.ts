import type { Query } from '../query';

export const officeQueries: Record<string, Query> = {}; // UNBUILT
