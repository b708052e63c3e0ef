import { useInfiniteQuery } from '@tanstack/react-query';

import { flattenPages } from '../../utils/common/pages';

/** The query of a list whose pages `fetchPage(cursor)` loads. `data` is the array of its items. */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  });
}
