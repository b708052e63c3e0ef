import { useQuery } from '@tanstack/react-query';

import { getUserKey } from '../../services/cache/queryClient';
import { useSessionStore } from '../../stores/sessionStore';
import { usePagedQuery } from '../common/usePagedQuery';

export function useUser() {
  return useSessionStore((state) => state.user);
}

export function useIsSignedIn() {
  return useSessionStore((state) => state.user !== null);
}

function useUserScope({ queryKey, enabled = true, ...options }) {
  const userId = useSessionStore((state) => state.user?.id);
  return { ...options, queryKey: getUserKey(...queryKey), enabled: enabled && Boolean(userId) };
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
