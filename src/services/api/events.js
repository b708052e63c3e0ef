/** @typedef {import('./types').components['schemas']} Schemas */
import { api } from './client';

/** @returns {Promise<Schemas['EventPage']>} */
export const fetchEvents = (params) => api.get('/events', { params });

/** @returns {Promise<Schemas['Event']>} */
export const fetchEvent = (id) => api.get(`/events/${encodeURIComponent(id)}`);

/** @returns {Promise<Schemas['EventCountryPage']>} */
export const fetchEventCountries = () => api.get('/events/countries');

/** @returns {Promise<Schemas['HistoryItemPage']>} */
export const fetchEventHistory = (id, limit) =>
  api.get(`/events/${encodeURIComponent(id)}/history`, { params: { limit } });

/** @returns {Promise<Schemas['Description']>} */
export const fetchEventDescription = (id, language) =>
  api.get(`/events/${encodeURIComponent(id)}/description`, { params: { language } });
