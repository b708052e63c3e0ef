/** @typedef {import('./types').components['schemas']} Schemas */
import { api } from './client';

/** @param {Schemas['Device']} device */
export const registerDevice = (device) => api.post('/devices', device);

export const unregisterDevice = () => api.delete('/devices/current');
