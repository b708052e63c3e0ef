/** @typedef {import('./apiTypes').components['schemas']} Schemas */
import { api } from './api';

/** @returns {Promise<Schemas['LegalLinks']>} */
export const fetchLegalLinks = () => api.get('/legal-links');
