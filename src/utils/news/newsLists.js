/** Pure updates of article lists. A list is ordered newest first, as the server sends it. */

const MAX_MOVE_COUNT = 2;

/** Negative when `a` precedes `b` in a list. */
export function compareArticles(a, b) {
  return Date.parse(b.publishedAt) - Date.parse(a.publishedAt) || b.id.localeCompare(a.id, 'en');
}

function isPastEnd(article, articles) {
  return articles.length > 0 && compareArticles(article, articles.at(-1)) > 0;
}

/** Whether `article` names the instrument or is about one of its currencies. */
export function isAboutInstrument({ symbols, currencies }, symbol) {
  return symbols.includes(symbol) || symbol.split('/').some((code) => currencies.includes(code));
}

/** Applies the parameters of `GET /news` other than `q`, which only the server can evaluate. */
export function matchesFilter(article, { kind, category, feedCategory = [], feedSymbol = [] }) {
  const matchesFeedPreferences =
    feedCategory.length + feedSymbol.length === 0 ||
    feedCategory.includes(article.category) ||
    feedSymbol.some((symbol) => isAboutInstrument(article, symbol));
  return (
    matchesFeedPreferences &&
    (!kind || article.kind === kind) &&
    (!category || article.category === category)
  );
}

/** The first symbols with a price at publication. An earlier version stored no `basePrices`. */
export function listMoveSymbols({ symbols, basePrices = {} }) {
  return symbols.filter((symbol) => symbol in basePrices).slice(0, MAX_MOVE_COUNT);
}

/** Gives `release` the fields by which articles are sorted and filtered. */
export function createReleaseItem(release) {
  return {
    id: release.key,
    publishedAt: release.time,
    kind: 'news',
    category: release.lead.category === 'central_bank' ? 'central_banks' : 'economy',
    symbols: [],
    currencies: [release.currency],
    release,
  };
}

/** Inserts the `releaseItems` that match `filter`, except those of a page not loaded yet. */
export function mergeReleaseItems(articles, releaseItems, filter, hasNextPage) {
  const items = releaseItems.filter(
    (item) => matchesFilter(item, filter) && !(hasNextPage && isPastEnd(item, articles)),
  );
  return items.length > 0 ? [...articles, ...items].sort(compareArticles) : articles;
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
 * Returns the rows of a scrolled list: `shownArticles` updated from `articles`, without the changes
 * that would move the visible rows. New articles are deferred, and so are the corrections and
 * retractions of the rows before `firstVisibleIndex`.
 */
export function deferNewArticles(shownArticles, articles, firstVisibleIndex) {
  const articlesById = new Map(articles.map((article) => [article.id, article]));
  const shownIds = new Set(shownArticles.map(({ id }) => id));
  // After many new articles, the refetched pages end before the visible rows.
  const updatedArticles = shownArticles
    .slice(firstVisibleIndex)
    .filter((article) => articlesById.has(article.id) || isPastEnd(article, articles))
    .map((article) => articlesById.get(article.id) ?? article);
  const olderArticles = articles.filter(
    (article) => !shownIds.has(article.id) && isPastEnd(article, shownArticles),
  );
  return [...shownArticles.slice(0, firstVisibleIndex), ...updatedArticles, ...olderArticles];
}

/** Returns the ids of the `articles` that precede the end of `knownArticles` and are not in it. */
export function findNewIds(knownArticles, articles) {
  const knownIds = new Set(knownArticles.map(({ id }) => id));
  return articles
    .filter((article) => !knownIds.has(article.id) && !isPastEnd(article, knownArticles))
    .map(({ id }) => id);
}
