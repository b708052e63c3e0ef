import { MINUTE_MS } from '../../constants/time';
import { useClockStore } from '../../stores/clockStore';

/** Returns the server's time rounded down to `resolutionMs`, re-rendering only when that changes. */
export function useNow(resolutionMs = MINUTE_MS) {
  return useClockStore(({ now }) => now - (now % resolutionMs));
}
