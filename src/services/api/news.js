/** @typedef {import('./types').components['schemas']} Schemas */
import { api } from './client';

const PAGE_SIZE = 20;

/** @returns {Promise<Schemas['NewsSummaryPage']>} */
export const fetchNews = (params) => api.get('/news', { params: { limit: PAGE_SIZE, ...params } });

/** @returns {Promise<Schemas['NewsItem']>} */
export const fetchArticle = (id) => api.get(`/news/${encodeURIComponent(id)}`);

/** @returns {Promise<Schemas['FeedPreferences']>} */
export const fetchFeedPreferences = () => api.get('/feed-preferences');

/**
 * @param {Schemas['FeedPreferences']} preferences
 * @returns {Promise<Schemas['FeedPreferences']>}
 */
export const saveFeedPreferences = (preferences) => api.put('/feed-preferences', preferences);
