import { readFile } from 'node:fs/promises';
import { parseFeed } from '../../../src/domain/news/parseFeed';
import type { Query } from '../query';

export const newsQueries: Record<string, Query> = {
  feed: async (_content, file) => ({
    items: parseFeed(await readFile(file, 'utf8')),
  }),
};
