import { hashKey, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { getUserKey, refetchIfInvalidated } from '../../services/cache/queryClient';
import { useConnectionStore } from '../../stores/connectionStore';
import { useSessionStore } from '../../stores/sessionStore';
import { usePagedQuery } from '../common/usePagedQuery';

export function useUser() {
  return useSessionStore((state) => state.user);
}

export function useIsSignedIn() {
  return useSessionStore((state) => state.user !== null);
}

/** With `refetchesStoredData: false`, the query is fetched only if the phone has no copy of it. */
function useUserScope({ queryKey, enabled = true, refetchesStoredData = true, ...options }) {
  const userId = useSessionStore((state) => state.user?.id);
  const isConnected = useConnectionStore((state) => state.isConnected);
  const isEnabled = enabled && Boolean(userId);
  const userKey = getUserKey(...queryKey);
  const queryHash = hashKey(userKey);
  const catchesUp = isEnabled && isConnected && refetchesStoredData;
  useFocusEffect(
    useCallback(() => {
      if (catchesUp) refetchIfInvalidated(queryHash);
    }, [catchesUp, queryHash]),
  );
  return { refetchOnMount: refetchesStoredData, ...options, queryKey: userKey, enabled: isEnabled };
}

/**
 * A query of the signed-in user's data: idle for a guest, removed on sign-out, and refetched when
 * the server reports a change of the resource that `queryKey[0]` names.
 */
export function useUserQuery(options) {
  return useQuery(useUserScope(options));
}

/** The paged form of useUserQuery. */
export function usePagedUserQuery(options) {
  return usePagedQuery(useUserScope(options));
}
