import { dayQuery, type Query } from '../query';

export const dayQueries: Record<string, Query> = {
  day: dayQuery(async (content, day) => ({
    ...day,
    saints: await content.getSaintNames(day),
  })),
};
