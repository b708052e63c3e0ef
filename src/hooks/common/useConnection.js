import { useConnectionStore } from '../../stores/connectionStore';

/** True when the phone has no network or the server cannot be reached. */
export function useIsOffline() {
  return useConnectionStore((state) => !state.hasNetwork || state.isUnreachable);
}
