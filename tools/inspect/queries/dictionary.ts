import type { Query } from '../query';

export const dictionaryQueries: Record<string, Query> = {
  async term(content, query) {
    const terms = await content.findTerms(query);
    return {
      entries: await Promise.all(terms.map(({ id }) => content.getEntry(id))),
    };
  },
};
