import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import type { SourceId, Sources } from '../types';
import pinnedSources from './manifest.json';

export interface PinnedSource {
  id: string;
  repo: string;
  commit: string;
  /** SHA-256 by path. */
  files: Record<string, string | undefined>;
}

export interface SourceOptions {
  manifest: PinnedSource[];
  localFolder: string;
  cacheFolder: string;
  /** Null forbids downloads. */
  downloadOrigin: string | null;
  onProgress(message: string): void;
}

/** A file is nowhere to be had, as opposed to present and altered. */
export class SourceUnavailableError extends Error {}

const DOWNLOAD_TIMEOUT_MS = 120_000;

export function defaultSourceOptions(): SourceOptions {
  return {
    manifest: pinnedSources,
    localFolder: process.env.CONTENT_SOURCES ?? '../shared/sources',
    cacheFolder: '.cache/sources',
    downloadOrigin:
      process.env.CONTENT_OFFLINE === '1'
        ? null
        : 'https://raw.githubusercontent.com',
    onProgress: message => console.error(message),
  };
}

function verified(
  bytes: Buffer,
  sha256: string | undefined,
  origin: string,
): Buffer {
  if (createHash('sha256').update(bytes).digest('hex') === sha256) return bytes;
  throw new Error(
    `${origin} is not the file that the manifest pins: its SHA-256 differs. Restore or remove it.`,
  );
}

async function download(url: string, name: string): Promise<Buffer> {
  try {
    const reply = await fetch(url, {
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    if (!reply.ok) throw new Error(`HTTP ${reply.status}`);
    return Buffer.from(await reply.arrayBuffer());
  } catch (error) {
    throw new SourceUnavailableError(
      `${name} could not be downloaded (${(error as Error).message}).`,
    );
  }
}

async function obtain(
  source: PinnedSource,
  path: string,
  progress: string,
  options: SourceOptions,
): Promise<Buffer> {
  const name = `${source.id}/${path}`;
  const sha256 = source.files[path];
  const cached = join(options.cacheFolder, source.commit, path);
  const copy = [join(options.localFolder, name), cached].find(existsSync);
  if (copy) return verified(readFileSync(copy), sha256, copy);
  if (!options.downloadOrigin) {
    throw new SourceUnavailableError(
      `${name} is not in ${options.localFolder}, and downloads are off.`,
    );
  }
  options.onProgress(`Downloading ${progress} ${name}`);
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  const url = `${options.downloadOrigin}/${source.repo}/${source.commit}/${encodedPath}`;
  const bytes = verified(
    await download(url, name),
    sha256,
    `The download of ${name}`,
  );
  mkdirSync(dirname(cached), { recursive: true });
  writeFileSync(`${cached}.part`, bytes);
  renameSync(`${cached}.part`, cached);
  return bytes;
}

/** Takes each file from the local folder, else the cache, else a download, and checks its hash. */
export async function loadSources(
  options = defaultSourceOptions(),
): Promise<Sources> {
  const wanted = options.manifest.flatMap(source =>
    Object.keys(source.files).map(path => ({ source, path })),
  );
  const files = new Map<string, Buffer>();
  for (const { source, path } of wanted) {
    const progress = `${files.size + 1}/${wanted.length}`;
    files.set(
      `${source.id}/${path}`,
      await obtain(source, path, progress, options),
    );
  }
  function bytes(source: SourceId, path: string): Buffer {
    const file = files.get(`${source}/${path}`);
    if (!file) throw new Error(`${source}/${path} is not in the manifest`);
    return file;
  }
  return {
    bytes,
    text: (source, path) => new TextDecoder().decode(bytes(source, path)),
    paths: id =>
      wanted.filter(({ source }) => source.id === id).map(({ path }) => path),
  };
}
