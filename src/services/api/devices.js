/** @typedef {import('./apiTypes').components['schemas']} Schemas */
import { api } from './api';

/** @param {Schemas['Device']} device */
export const registerDevice = (device) => api.post('/devices', device);

export const unregisterDevice = () => api.delete('/devices/current');
