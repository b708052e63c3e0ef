/** @typedef {import('./types').components['schemas']} Schemas */
import { api, withIdempotencyKey } from './client';

/** @returns {Promise<Schemas['AlertPage']>} */
export const fetchAlerts = () => api.get('/alerts');

/**
 * @param {Schemas['AlertCreation']} values
 * @returns {Promise<Schemas['Alert']>}
 */
export const createAlert = (values, key) => api.post('/alerts', values, withIdempotencyKey(key));

/**
 * @param {string} id
 * @param {Schemas['AlertUpdate']} changes
 * @returns {Promise<Schemas['Alert']>}
 */
export const updateAlert = (id, changes) => api.patch(`/alerts/${id}`, changes);

export const deleteAlert = (id) => api.delete(`/alerts/${id}`);

/** @returns {Promise<Schemas['ScheduledReminderPage']>} */
export const fetchReminderSchedule = () => api.get('/alerts/schedule');
