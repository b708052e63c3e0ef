/**
 * Android reads at most 2 MB from one AsyncStorage row. Each resource, which is the first element
 * of a query key, has its own share, so that charts never evict news.
 */
export const MAX_CHARACTERS_PER_RESOURCE = 150_000;
const MAX_PERSISTED_PAGES = 2;

function trimQuery(query) {
  const { data } = query.state;
  const trimmedData = data.pages
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGES),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGES),
      }
    : data;
  const state = {
    ...query.state,
    data: trimmedData,
    status: 'success',
    error: null,
    fetchFailureReason: null,
  };
  return { ...query, state };
}

/** Returns the most recently updated dehydrated queries that fit the storage budget. */
export function selectQueriesToPersist(queries) {
  const newestFirst = queries
    .map(trimQuery)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const selectedQueries = [];
  const usedCharacters = {};
  for (const query of newestFirst) {
    const [resource] = query.queryKey;
    const characterCount = (usedCharacters[resource] ?? 0) + JSON.stringify(query).length;
    if (characterCount <= MAX_CHARACTERS_PER_RESOURCE) {
      selectedQueries.push(query);
      usedCharacters[resource] = characterCount;
    }
  }
  return selectedQueries;
}
