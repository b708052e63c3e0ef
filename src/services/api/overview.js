/** @typedef {import('./types').components['schemas']} Schemas */
import { api } from './client';

/** @returns {Promise<Schemas['CurrencyStrengthPage']>} */
export const fetchCurrencyStrength = (period) =>
  api.get('/currency-strength', { params: { period } });

/** @returns {Promise<Schemas['DayRangePage']>} */
export const fetchDayRanges = () => api.get('/day-ranges');

/** @returns {Promise<Schemas['PolicyRatePage']>} */
export const fetchPolicyRates = () => api.get('/policy-rates');

/** @returns {Promise<Schemas['TradingSessionPage']>} */
export const fetchTradingSessions = () => api.get('/trading-sessions');
