/** @typedef {import('./types').components['schemas']} Schemas */
import { api } from './client';

/** @returns {Promise<Schemas['SignIn']>} */
export const createSession = (idToken) => api.post('/auth/google', { idToken });

export const deleteSession = (token) =>
  api.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } });

/**
 * @param {Schemas['UserUpdate']} changes
 * @returns {Promise<Schemas['User']>}
 */
export const updateUser = (changes) => api.patch('/me', changes);

/** @returns {Promise<Schemas['Submission']>} */
export const fetchSubmissionOutcome = (resource, idempotencyKey) =>
  api.post('/submissions/resolve', { resource, idempotencyKey });
