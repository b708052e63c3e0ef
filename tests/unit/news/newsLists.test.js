import { flattenPages } from '../../../src/utils/common/pages';
import {
  deferNewArticles,
  matchesFilter,
  mergeReleaseItems,
  upsertArticle,
} from '../../../src/utils/news/newsLists';
import { createPage } from '../../support/fixtures';
import { createSummary } from '../../support/newsFixtures';

const [A, B, C, D] = ['a', 'b', 'c', 'd'].map((id, index) => createSummary(id, (index + 1) * 10));
const DATA = { pages: [createPage([A, B], 'cursor-1'), createPage([C, D], 'cursor-2')] };

const joinIds = (articles) => articles.map(({ id }) => id).join('');

test.each([
  ['a new article is inserted first', createSummary('x', 0), 'xabcd'],
  ['a late article is inserted by its time', createSummary('x', 25), 'abxcd'],
  ['an article of an unloaded page is omitted', createSummary('x', 50), 'abcd'],
  ['the last loaded article is replaced', D, 'abcd'],
  ['an article with a corrected time moves', createSummary('c', 0), 'cabd'],
])('%s', (_, article, expectedIds) => {
  expect(joinIds(flattenPages(upsertArticle(DATA, article)))).toBe(expectedIds);
});

test('an empty list accepts an article', () => {
  expect(flattenPages(upsertArticle({ pages: [createPage([])] }, A))).toEqual([A]);
});

test('an article on two pages is listed once', () => {
  expect(joinIds(flattenPages({ pages: [createPage([A, B]), createPage([B, C])] }))).toBe('abc');
});

test.each([
  [{}, true],
  [{ kind: 'analysis' }, false],
  [{ category: 'metals' }, false],
  [{ feedCategory: ['metals'], feedSymbol: ['EUR/USD'] }, true],
  [{ feedCategory: ['forex'], feedSymbol: [] }, true],
  [{ feedSymbol: ['EUR/GBP'] }, true],
  [{ feedCategory: ['metals'], feedSymbol: ['USD/JPY'] }, false],
])('a forex story on EUR/USD matches %j: %s', (filter, expected) => {
  expect(matchesFilter({ ...A, symbols: ['EUR/USD'], currencies: ['EUR'] }, filter)).toBe(expected);
});

test.each([
  ['newer articles are deferred', [B, D], [A, B, C, D], 'bd'],
  ['older pages are appended', [A, B], [A, B, C, D], 'abcd'],
  ['a retracted article is removed', [A, B, C], [A, C], 'ac'],
  ['rows past the refetched pages are kept', [C, D], [A, B], 'cd'],
])('while scrolled, %s', (_, shownArticles, articles, expectedIds) => {
  expect(joinIds(deferNewArticles(shownArticles, articles, 0))).toBe(expectedIds);
});

test.each([
  ['correction', [{ ...A, headline: 'Corrected' }, B, C]],
  ['retraction', [B, C]],
])('a %s above the visible rows is deferred', (_, articles) => {
  expect(deferNewArticles([A, B, C], articles, 1)).toEqual([A, B, C]);
});

test('a correction of a visible row is applied', () => {
  const corrected = { ...B, headline: 'Corrected' };

  expect(deferNewArticles([A, B], [A, corrected], 1)).toEqual([A, corrected]);
});

test.each([
  [false, 'axby'],
  [true, 'axb'],
])('with hasNextPage %s, releases are merged by time into %s', (hasNextPage, expectedIds) => {
  const releaseItems = [createSummary('y', 50), createSummary('x', 15)];

  expect(joinIds(mergeReleaseItems([A, B], releaseItems, {}, hasNextPage))).toBe(expectedIds);
});
