/** @typedef {import('./types').components['schemas']} Schemas */
import { api } from './client';

/** @returns {Promise<Schemas['LegalLinks']>} */
export const fetchLegalLinks = () => api.get('/legal-links');

/** @returns {Promise<Schemas['SupportContacts']>} */
export const fetchSupportContacts = () => api.get('/support-contacts');
