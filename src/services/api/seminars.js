/** @typedef {import('./types').components['schemas']} Schemas */
import { api } from './client';

const MAX_SEMINAR_COUNT = 1000;

/** @returns {Promise<Schemas['SeminarPage']>} */
export const fetchSeminars = () => api.get('/seminars', { params: { limit: MAX_SEMINAR_COUNT } });

/** @returns {Promise<Schemas['Seminar']>} */
export const fetchSeminar = (id) => api.get(`/seminars/${encodeURIComponent(id)}`);

/** @returns {Promise<Schemas['Registration']>} */
export const createRegistration = (seminarId) => api.post('/registrations', { seminarId });

/** @returns {Promise<Schemas['Registration']>} */
export const cancelRegistration = (id) => api.delete(`/registrations/${id}`);
