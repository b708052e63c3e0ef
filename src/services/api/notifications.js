/** @typedef {import('./types').components['schemas']} Schemas */
import { api } from './client';

/** @returns {Promise<Schemas['InboxPage']>} */
export const fetchNotifications = (params) => api.get('/notifications', { params });

/** Marks the notification `id` and all older ones. */
export const markNotificationsRead = (id) => api.post(`/notifications/${id}/read`);
