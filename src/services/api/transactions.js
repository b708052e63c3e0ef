/** @typedef {import('./types').components['schemas']} Schemas */
import { api, withIdempotencyKey } from './client';

/** @returns {Promise<Schemas['TransactionPage']>} */
export const fetchTransactions = ({ accountId, cursor }) =>
  api.get('/transactions', { params: { accountId, cursor, limit: 20 } });

/** @returns {Promise<Schemas['TransactionDetail']>} */
export const fetchTransaction = (id) => api.get(`/transactions/${encodeURIComponent(id)}`);

/** @returns {Promise<Schemas['WithdrawalPreview']>} */
export const fetchWithdrawalPreview = ({ accountId, amount }) =>
  api.get('/transactions/withdrawal-preview', { params: { accountId, amount } });

/**
 * @param {Schemas['TransactionRequest']} request
 * @returns {Promise<Schemas['TransactionDetail']>}
 */
export const createTransaction = (request, key) =>
  api.post('/transactions', request, withIdempotencyKey(key));

/** @returns {Promise<Schemas['TransactionDetail']>} */
export const cancelTransaction = (id) => api.post(`/transactions/${id}/cancel`);
