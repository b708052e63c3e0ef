import { useClockStore } from '../stores/clockStore';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

/** Returns the server's time rounded down to `resolutionMs`, re-rendering only when that changes. */
export function useNow(resolutionMs = MINUTE_MS) {
  return useClockStore(({ now }) => now - (now % resolutionMs));
}
