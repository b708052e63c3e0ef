/** @typedef {import('./types').components['schemas']} Schemas */
import { api } from './client';

/** @returns {Promise<Schemas['SeminarPage']>} */
export const fetchSeminars = (params) => api.get('/seminars', { params });

/** @returns {Promise<Schemas['SeminarFilterOptions']>} */
export const fetchSeminarFilterOptions = () => api.get('/seminars/filter-options');

/** @returns {Promise<Schemas['Seminar']>} */
export const fetchSeminar = (id) => api.get(`/seminars/${encodeURIComponent(id)}`);

/** @returns {Promise<Schemas['Registration']>} */
export const createRegistration = (seminarId) => api.post('/registrations', { seminarId });

/** @returns {Promise<Schemas['Registration']>} */
export const cancelRegistration = (id) => api.delete(`/registrations/${id}`);
