/** @typedef {import('./types').components['schemas']} Schemas */
import { api, withIdempotencyKey } from './client';

/** @returns {Promise<Schemas['AccountOptions']>} */
export const fetchAccountOptions = () => api.get('/account-options');

/** @returns {Promise<Schemas['AccountPage']>} */
export const fetchAccounts = () => api.get('/accounts', { params: { limit: 200 } });

/**
 * @param {Schemas['AccountRequest']} terms
 * @returns {Promise<Schemas['Account']>}
 */
export const openAccount = (terms, key) => api.post('/accounts', terms, withIdempotencyKey(key));

export const closeAccount = (id) => api.delete(`/accounts/${id}`);

/** @returns {Promise<Schemas['WithdrawalPreview']>} */
export const fetchClosurePreview = (id) => api.get(`/accounts/${id}/closure-preview`);

/** @returns {Promise<Schemas['Account']>} */
export const closeWithRemainder = ({ id, bankAccount }) =>
  api.post(`/accounts/${id}/closure`, { bankAccount });

/** @returns {Promise<Schemas['TradingPassword']>} */
export const resetTradingPassword = (id) => api.post(`/accounts/${id}/password`);

/** @returns {Promise<Schemas['PositionPage']>} */
export const fetchPositions = (id) => api.get(`/accounts/${id}/positions`);

/** @returns {Promise<Schemas['Exposure']>} */
export const fetchExposure = (id, eventId) =>
  api.get(`/accounts/${id}/exposure`, { params: { eventId } });
