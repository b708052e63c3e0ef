import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchArticle, fetchNews } from '../../services/api/news';
import {
  getArticleKey,
  getNewsListKey,
  listCachedSummaries,
  subscribeToNews,
} from '../../services/cache/newsCache';
import { PERSISTED } from '../../services/cache/queryClient';
import { useIsOffline } from '../common/useConnection';
import { usePagedQuery } from '../common/usePagedQuery';
import { useShownQuery } from '../common/useShownData';

/**
 * The live list for `filter`, the parameters of `GET /news`; `data` is the array of articles.
 * It stays subscribed beneath other screens, so that going back reloads no pages. Offline, a list
 * that was never fetched is built from the others, unless only the server can evaluate `filter`.
 */
export function useNewsList(filter) {
  useEffect(() => subscribeToNews(), []);
  const isOffline = useIsOffline();
  const query = usePagedQuery({
    ...(!filter.q && PERSISTED),
    queryKey: getNewsListKey(filter),
    fetchPage: (cursor) => fetchNews({ ...filter, cursor }),
    // A list receives no new articles while no screen shows it.
    staleTime: 0,
  });
  if (query.data || !isOffline || filter.q || filter.symbol) return query;

  const cachedArticles = listCachedSummaries(filter);
  return cachedArticles.length > 0 ? { ...query, data: cachedArticles } : query;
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
