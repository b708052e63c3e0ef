/** @typedef {import('./apiTypes').components['schemas']} Schemas */
import { api } from './api';

/** @returns {Promise<Schemas['DeletionPreview']>} */
export const fetchDeletionPreview = () => api.get('/me/deletion-preview');

export const deleteUserData = () => api.delete('/me');
