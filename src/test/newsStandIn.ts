import type { NewsService } from '../services/news/newsService';
import type { NewsItem } from '../types/news';

/** A NewsService whose next `answer` is a list, an error, or a timeout that comes on `timeOut()`. */
export function newsStandIn() {
  const standIn = {
    answer: [] as NewsItem[] | 'error' | 'timeout',
    timeOut: () => {},
    async fetchNews() {
      if (standIn.answer === 'error') throw new Error('Refused');
      if (standIn.answer !== 'timeout') return standIn.answer;
      return new Promise<never>((_, reject) => {
        standIn.timeOut = () => reject(new Error('Timed out'));
      });
    },
  };
  return standIn satisfies NewsService;
}
