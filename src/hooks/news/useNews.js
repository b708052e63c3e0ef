import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchArticle, fetchNews } from '../../services/api/news';
import { getArticleKey, getNewsListKey, subscribeToNews } from '../../services/cache/newsCache';
import { PERSISTED } from '../../services/cache/queryClient';
import { usePagedQuery } from '../common/usePagedQuery';
import { useShownQuery } from '../common/useShownData';

/**
 * The live list for `filter`, the parameters of `GET /news`; `data` is the array of articles.
 * It stays subscribed beneath other screens, so that going back reloads no pages.
 */
export function useNewsList(filter) {
  useEffect(() => subscribeToNews(), []);
  return usePagedQuery({
    ...(!filter.q && PERSISTED),
    queryKey: getNewsListKey(filter),
    fetchPage: (cursor) => fetchNews({ ...filter, cursor }),
    // A list receives no new articles while no screen shows it.
    staleTime: 0,
  });
}

async function fetchArticleOrNull(id) {
  try {
    return await fetchArticle(id);
  } catch (error) {
    if (error.reason === 'not_found') return null;
    throw error;
  }
}

/** `data` is null for an article that is retracted or does not exist. */
export function useArticle(id) {
  useEffect(() => subscribeToNews(), []);
  useShownQuery(getArticleKey(id));
  return useQuery({
    ...PERSISTED,
    queryKey: getArticleKey(id),
    queryFn: () => fetchArticleOrNull(id),
  });
}
