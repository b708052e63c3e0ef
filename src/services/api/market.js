/** @typedef {import('./types').components['schemas']} Schemas */
import { api } from './client';

/** @returns {Promise<Schemas['InstrumentPage']>} */
export const fetchInstruments = () => api.get('/instruments');

/** @returns {Promise<Schemas['QuotePage']>} */
export const fetchQuotes = () => api.get('/quotes');

/** @returns {Promise<Schemas['SparklinePage']>} */
export const fetchSparklines = () => api.get('/sparklines');

/** @returns {Promise<Schemas['CandlePage']>} */
export const fetchCandles = ({ symbol, frame, before, limit }) =>
  api.get('/candles', { params: { symbol, frame, before, limit } });
