/** @typedef {import('./types').components['schemas']} Schemas */
import { api } from './client';

/** @returns {Promise<Schemas['PortfolioPage']>} */
export const fetchPortfolios = () => api.get('/portfolios');

/**
 * @param {Schemas['PortfolioCreation']} portfolio
 * @returns {Promise<Schemas['Portfolio']>}
 */
export const createPortfolio = (portfolio) => api.post('/portfolios', portfolio);

/** @returns {Promise<Schemas['Portfolio']>} */
export const renamePortfolio = ({ id, name }) => api.patch(`/portfolios/${id}`, { name });

/** @returns {Promise<Schemas['PortfolioPage']>} */
export const reorderPortfolios = (ids) => api.put('/portfolios/order', { ids });

export const deletePortfolio = (id) => api.delete(`/portfolios/${id}`);

/** @returns {Promise<Schemas['Portfolio']>} */
export const addSymbol = (id, symbol) => api.post(`/portfolios/${id}/symbols`, { symbol });

/** @returns {Promise<Schemas['Portfolio']>} */
export const removeSymbol = (id, symbol) =>
  api.delete(`/portfolios/${id}/symbols`, { params: { symbol } });

/** @returns {Promise<Schemas['Portfolio']>} */
export const replaceSymbols = (id, symbols) => api.patch(`/portfolios/${id}`, { symbols });
