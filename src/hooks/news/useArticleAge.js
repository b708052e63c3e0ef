import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { useNow } from '../common/useClock';

const RESOLUTION_MS = 15 * SECOND_MS;
const FRESH_AGE_MS = 5 * MINUTE_MS;

/** Returns the current time, and whether `article` is recent enough to be highlighted. */
export function useArticleAge(article) {
  const now = useNow(RESOLUTION_MS);
  return { now, isFresh: now - Date.parse(article.publishedAt) < FRESH_AGE_MS };
}
