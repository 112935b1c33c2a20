import { createInterface } from 'node:readline';
import { createContentRepository } from '../../src/services/content/contentRepository';
import { folderShardSource } from '../../src/services/content/folderShardSource';
import { bibleQueries } from './queries/bible';
import { dayQueries } from './queries/day';
import { dictionaryQueries } from './queries/dictionary';
import { massQueries } from './queries/mass';
import { newsQueries } from './queries/news';
import { officeQueries } from './queries/office';
import { parallelsQueries } from './queries/parallels';
import { oneOf } from './query';

const QUERIES = {
  ...bibleQueries,
  ...parallelsQueries,
  ...dayQueries,
  ...officeQueries,
  ...massQueries,
  ...dictionaryQueries,
  ...newsQueries,
};

const content = createContentRepository(folderShardSource('pack'));

async function answer(line: string): Promise<unknown> {
  const [name] = line.split(/\s/, 1);
  try {
    const query = QUERIES[oneOf(Object.keys(QUERIES), name)];
    return (await query(content, line.slice(name.length).trim())) ?? null;
  } catch (error) {
    return { error: (error as Error).message };
  }
}

async function main(): Promise<void> {
  const words = process.argv.slice(2);
  const lines = words.length
    ? [words.join(' ')]
    : createInterface({ input: process.stdin });
  for await (const line of lines) {
    console.log(JSON.stringify(await answer(line.trim())));
  }
}

void main();
