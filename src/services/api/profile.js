/** @typedef {import('./types').components['schemas']} Schemas */
import { api } from './client';

/** @returns {Promise<Schemas['Profile']>} */
export const fetchProfile = () => api.get('/profile');

/**
 * @param {Schemas['ProfileUpdate']} details
 * @returns {Promise<Schemas['Profile']>}
 */
export const saveProfile = (details) => api.put('/profile', details);
