import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { bundledContent } from '../services/content/bundledContent';
import type { ContentRepository } from '../services/content/contentRepository';

/** One read from the pack. `key` names it, and must hold everything that `read` depends on. */
export function useContent<Data>(
  key: readonly unknown[],
  read: (content: ContentRepository) => Promise<Data>,
  options: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'> = {},
): UseQueryResult<Data> {
  return useQuery({
    queryKey: ['content', ...key],
    queryFn: () => read(bundledContent),
    staleTime: Infinity,
    // The repository has the bounded cache; a second one here would only grow.
    gcTime: 0,
    ...options,
  });
}
