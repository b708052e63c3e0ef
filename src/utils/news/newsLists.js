/** Pure updates of article lists. A list is ordered newest first, as the server sends it. */

/** Negative when `a` precedes `b` in a list. */
function compareArticles(a, b) {
  return Date.parse(b.publishedAt) - Date.parse(a.publishedAt) || b.id.localeCompare(a.id, 'en');
}

function isPastEnd(article, articles) {
  return articles.length > 0 && compareArticles(article, articles.at(-1)) > 0;
}

/** Applies the parameters of `GET /news` other than `q`, which only the server can evaluate. */
export function matchesFilter(article, { kind, category, feedCategory = [], feedSymbol = [] }) {
  const isInFeed =
    feedCategory.length + feedSymbol.length === 0 ||
    feedCategory.includes(article.category) ||
    feedSymbol.some((symbol) => article.symbols.includes(symbol));
  return (
    isInFeed && (!kind || article.kind === kind) && (!category || article.category === category)
  );
}

export function removeArticle(data, id) {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.filter((article) => article.id !== id),
  }));
  return { ...data, pages };
}

/** Adds or replaces `article`. One that belongs to a page not loaded yet is left to that page. */
export function upsertArticle(data, article) {
  const pageIndex = data.pages.findIndex(
    ({ items, nextCursor }) =>
      nextCursor === null || (items.length > 0 && !isPastEnd(article, items)),
  );
  const pages = removeArticle(data, article.id).pages.map((page, index) =>
    index === pageIndex ? { ...page, items: [...page.items, article].sort(compareArticles) } : page,
  );
  return { ...data, pages };
}

/**
 * Returns what a reader who has scrolled sees: `shownArticles` with corrections, retractions and
 * older pages from `articles`, but nothing inserted that would move the rows.
 */
export function holdBackArticles(shownArticles, articles) {
  const articlesById = new Map(articles.map((article) => [article.id, article]));
  const shownIds = new Set(shownArticles.map(({ id }) => id));
  // After a long gap, the refetched pages end before the rows that the reader is at.
  const keptArticles = shownArticles
    .filter((article) => articlesById.has(article.id) || isPastEnd(article, articles))
    .map((article) => articlesById.get(article.id) ?? article);
  const olderArticles = articles.filter(
    (article) => !shownIds.has(article.id) && isPastEnd(article, shownArticles),
  );
  return [...keptArticles, ...olderArticles];
}

/** Returns the ids of the `articles` that precede the end of `knownArticles` and are not in it. */
export function findNewIds(knownArticles, articles) {
  const knownIds = new Set(knownArticles.map(({ id }) => id));
  return articles
    .filter((article) => !knownIds.has(article.id) && !isPastEnd(article, knownArticles))
    .map(({ id }) => id);
}
