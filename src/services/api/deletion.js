/** @typedef {import('./types').components['schemas']} Schemas */
import { api } from './client';

/** @returns {Promise<Schemas['DeletionPreview']>} */
export const fetchDeletionPreview = () => api.get('/me/deletion-preview');

export const deleteUserData = () => api.delete('/me');
