import type { Query } from '../query';

export const parallelsQueries: Record<string, Query> = {
  parallels: async (content, verseId) => ({
    parallels: await Promise.all(
      (await content.getParallels(verseId)).map(async ({ kind, citation }) => {
        const verses = citation.passage
          ? await content.getPassage(citation.passage)
          : [];
        return {
          ref: citation.label,
          kind,
          verseIds: verses.map(({ id }) => id),
        };
      }),
    ),
  }),
};
