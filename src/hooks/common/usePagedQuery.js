import { useInfiniteQuery } from '@tanstack/react-query';

import { flattenPages } from '../../utils/common/pages';
import { useShownQuery } from './useShownData';

/** The query of a list whose pages `fetchPage(cursor)` loads. `data` is the array of its items. */
export function usePagedQuery({ fetchPage, ...options }) {
  useShownQuery(options.queryKey);
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  });
}
