import NetInfo, { useNetInfo } from '@react-native-community/netinfo';
import { useQuery } from '@tanstack/react-query';
import { refreshNews, useNewsCache } from '../stores/newsStore';
import type { NewsItem } from '../types/news';

// Left on, NetInfo asks a Google address every minute whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export interface News {
  items: NewsItem[];
  isRefreshing: boolean;
  /** The device has no network, or the feed did not answer well. */
  isOffline: boolean;
  refresh(): void;
}

/** Asks the feed when the screen opens, and drops the request when it closes. */
export function useNews(): News {
  const { isConnected } = useNetInfo();
  const query = useQuery({
    queryKey: ['news'],
    queryFn: ({ signal }) => refreshNews(signal),
    gcTime: 0,
  });
  return {
    items: useNewsCache(cache => cache.items),
    isRefreshing: query.isFetching,
    // Not `isError`, which a retry clears at once: the banner would blink.
    isOffline: isConnected === false || (query.isFetched && !query.isSuccess),
    refresh: () => void query.refetch({ cancelRefetch: false }),
  };
}
