import { useState } from 'react';

import { deferNewArticles, findNewIds } from '../../utils/news/newsLists';

/**
 * Returns the rows to show, the number of deferred new `articles`, and the ids that the latest
 * change added at the top. `firstVisibleIndex` is null while the list is at its top.
 */
export function useShownArticles(articles, firstVisibleIndex) {
  const [state, setState] = useState({
    articles,
    firstVisibleIndex,
    shownArticles: articles,
    enteringIds: [],
  });
  const { shownArticles, enteringIds } = state;

  if (state.articles !== articles || state.firstVisibleIndex !== firstVisibleIndex) {
    const isScrolled = firstVisibleIndex !== null;
    setState({
      articles,
      firstVisibleIndex,
      shownArticles: isScrolled
        ? deferNewArticles(shownArticles, articles, firstVisibleIndex)
        : articles,
      enteringIds: isScrolled ? [] : findNewIds(shownArticles, articles),
    });
  }

  return { shownArticles, enteringIds, deferredCount: findNewIds(shownArticles, articles).length };
}
