import axios from 'axios';
import { MOST_FEED_BYTES, parseFeed } from '../../domain/news/parseFeed';
import type { NewsItem } from '../../types/news';

const TIMEOUT_MS = 10_000;

export interface NewsService {
  /** The feed's newest items. Rejects when it is slow, unreachable, too large or no feed. */
  fetchNews(signal?: AbortSignal): Promise<NewsItem[]>;
}

/**
 * One signal holds both limits. axios's own would not do: on Node its timeout restarts
 * with each byte, and the XHR adapter that phones use ignores `maxContentLength`.
 */
async function download(
  url: string,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<string> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  const deadline = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const reply = await axios.get<string>(url, {
      responseType: 'text',
      headers: { Accept: '*/*' },
      // React Native keeps and sends cookies unless told not to.
      withCredentials: false,
      signal: request.signal,
      onDownloadProgress({ loaded, total = 0 }) {
        if (Math.max(loaded, total) > MOST_FEED_BYTES) abort();
      },
    });
    return reply.data;
  } finally {
    clearTimeout(deadline);
    signal?.removeEventListener('abort', abort);
  }
}

export function createNewsService(
  feedUrl: string,
  timeoutMs = TIMEOUT_MS,
): NewsService {
  return {
    async fetchNews(signal) {
      const headlines = parseFeed(await download(feedUrl, timeoutMs, signal));
      const fetchedAt = new Date().toISOString();
      return headlines.map(item => ({ id: item.url, ...item, fetchedAt }));
    },
  };
}
