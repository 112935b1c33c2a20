import * as z from 'zod/mini';
import { webAddress } from '../../domain/news/webAddress';
import type { NewsItem } from '../../types/news';

const address = z.string().check(z.refine(text => webAddress(text) !== null));

export const newsCacheSchema: z.ZodMiniType<{ items: NewsItem[] }> = z.object({
  items: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      source: z.string(),
      publishedAt: z.nullable(z.iso.datetime()),
      url: address,
      imageUrl: z.nullable(address),
      fetchedAt: z.iso.datetime(),
    }),
  ),
});
