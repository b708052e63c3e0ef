/** @typedef {import('./types').components['schemas']} Schemas */
import { api } from './client';

/** @returns {Promise<Schemas['ReactionHistory']>} */
export const fetchReactions = (eventId, symbol) =>
  api.get(`/events/${encodeURIComponent(eventId)}/reactions`, { params: { symbol } });

/** @returns {Promise<Schemas['UsualSpreadPage']>} */
export const fetchUsualSpreads = () => api.get('/spreads');

/** @returns {Promise<Schemas['BasePricePage']>} */
export const fetchBasePrices = (at) => api.get('/base-prices', { params: { at } });

/** @returns {Promise<Schemas['MarkerPage']>} */
export const fetchMarkers = (params) => api.get('/markers', { params });

/** @returns {Promise<Schemas['PairSummaryPage']>} */
export const fetchPairSummaries = (eventId) =>
  api.get(`/events/${encodeURIComponent(eventId)}/pairs`);

/** @returns {Promise<Schemas['TypicalMovePage']>} */
export const fetchTypicalMoves = (eventIds, symbol) =>
  api.get('/typical-moves', { params: { eventId: eventIds, symbol } });
