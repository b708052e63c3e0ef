import { useState } from 'react';

import { findNewIds, holdBackArticles } from '../../utils/news/newsLists';

/**
 * Holds new `articles` back while `isScrolled`. Returns the articles to show, the number held
 * back, and the ids that the latest change added at the top.
 */
export function useShownArticles(articles, isScrolled) {
  const [state, setState] = useState({ articles, isScrolled, shown: articles, enteringIds: [] });

  if (state.articles !== articles || state.isScrolled !== isScrolled) {
    setState({
      articles,
      isScrolled,
      shown: isScrolled ? holdBackArticles(state.shown, articles) : articles,
      enteringIds: isScrolled ? [] : findNewIds(state.shown, articles),
    });
  }

  return {
    shownArticles: state.shown,
    heldCount: findNewIds(state.shown, articles).length,
    enteringIds: state.enteringIds,
  };
}
