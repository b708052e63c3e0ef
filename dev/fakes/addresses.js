import Constants from 'expo-constants';

/** The dev servers run on the machine that served the bundle. */
const host = Constants.expoConfig.hostUri?.split(':')[0] ?? globalThis.location.hostname;

export const SERVER_URL = `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
export const STAND_IN_URL = `http://${host}:${process.env.EXPO_PUBLIC_DEV_STAND_IN_PORT}`;
