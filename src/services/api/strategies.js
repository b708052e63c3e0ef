/** @typedef {import('./types').components['schemas']} Schemas */
import { api, withIdempotencyKey } from './client';

/** @returns {Promise<Schemas['StrategyPage']>} */
export const fetchStrategies = ({ sort, cursor }) =>
  api.get('/strategies', { params: { sort, cursor } });

/** @returns {Promise<Schemas['StrategyDetail']>} */
export const fetchStrategy = (id) => api.get(`/strategies/${encodeURIComponent(id)}`);

/** @returns {Promise<Schemas['FollowPage']>} */
export const fetchFollows = (strategyId) => api.get('/follows', { params: { strategyId } });

/**
 * @param {Schemas['FollowRequest']} request
 * @returns {Promise<Schemas['Follow']>}
 */
export const startFollow = (request, key) => api.post('/follows', request, withIdempotencyKey(key));

/** @returns {Promise<Schemas['Follow']>} */
export const stopFollow = (id) => api.delete(`/follows/${id}`);
