/** Applies the events of the `news` room to the cached lists and articles. */
import { flattenPages } from '../../utils/common/pages';
import {
  compareArticles,
  matchesFilter,
  removeArticle,
  upsertArticle,
} from '../../utils/news/newsLists';
import { addSocketListener, joinRooms } from '../realtime/socket';
import { scheduleRefetch, updateQueries } from './liveUpdates';
import { queryClient } from './queryClient';

// A first page that live articles have grown past this length is refetched.
const MAX_FIRST_PAGE_LENGTH = 100;

export const getNewsListKey = (filter) => ['news', filter];
export const getArticleKey = (id) => ['article', id];

let subscriberCount = 0;
let cleanups = [];

function findArticle(data, id) {
  return data && flattenPages(data).find((article) => article.id === id);
}

function handleArticle(article) {
  const { body, url, ...summary } = article;
  updateQueries(getArticleKey(article.id), () => article);
  updateQueries(['news'], (data, query) => {
    const [, filter] = query.queryKey;
    const acceptsNewArticles = query.isActive() && !filter.q;
    if (!acceptsNewArticles && !findArticle(data, article.id)) return undefined;
    return matchesFilter(article, filter)
      ? upsertArticle(data, summary)
      : removeArticle(data, article.id);
  });
  queryClient.invalidateQueries({
    queryKey: ['news'],
    fetchStatus: 'idle',
    predicate: ({ state }) => state.data?.pages[0].items.length > MAX_FIRST_PAGE_LENGTH,
  });
}

function handleRetraction({ id }) {
  updateQueries(getArticleKey(id), () => null);
  updateQueries(['news'], (data) => removeArticle(data, id));
}

/** The server sent only the newest articles of an import, so any cached one may be outdated. */
function handleTruncation() {
  scheduleRefetch(['news']);
  scheduleRefetch(['article']);
}

/** Keeps the cache current, and returns the function that ends the subscription. */
export function subscribeToNews() {
  subscriberCount += 1;
  if (subscriberCount === 1) {
    cleanups = [
      joinRooms(['news']),
      addSocketListener('news', handleArticle),
      addSocketListener('newsRetracted', handleRetraction),
      addSocketListener('newsTruncated', handleTruncation),
    ];
  }
  return () => {
    subscriberCount -= 1;
    if (subscriberCount === 0) cleanups.forEach((cleanup) => cleanup());
  };
}

/** Returns the article as a cached list has it, without `body` and `url`. */
export function findCachedSummary(id) {
  return queryClient
    .getQueriesData({ queryKey: ['news'] })
    .map(([, data]) => findArticle(data, id))
    .find(Boolean);
}

/** Returns the articles of all cached lists that match `filter`, newest first. */
export function listCachedSummaries(filter) {
  const pages = queryClient
    .getQueriesData({ queryKey: ['news'] })
    .flatMap(([, data]) => data?.pages ?? []);
  return flattenPages({ pages })
    .filter((article) => matchesFilter(article, filter))
    .sort(compareArticles);
}
