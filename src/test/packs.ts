import { existsSync, readFileSync } from 'node:fs';
import { createContentRepository } from '../services/content/contentRepository';
import { folderShardSource } from '../services/content/folderShardSource';

const SAMPLE_PACK = '.cache/sample-pack';
export const FULL_PACK = 'pack';

export const sampleContent = () =>
  createContentRepository(folderShardSource(SAMPLE_PACK));

export const fullContent = () =>
  createContentRepository(folderShardSource(FULL_PACK));

const info = `${FULL_PACK}/info.pack`;
const hasFullPack =
  existsSync(info) && !JSON.parse(readFileSync(info, 'utf8')).isSample;

/** Skipped without the sources, except in CI, where the tests then fail. */
export const describeFullContent =
  hasFullPack || process.env.REQUIRE_FULL_CONTENT ? describe : describe.skip;
