import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { queryClient, USER_SCOPE } from '../services/queryClient';
import { useSessionStore } from '../stores/sessionStore';

export function useUser() {
  return useSessionStore((state) => state.user);
}

export function useIsSignedIn() {
  return useSessionStore((state) => state.user !== null);
}

/** Runs `action` at once when signed in; otherwise opens Sign-in and runs it afterwards. */
export function requireSignIn(action) {
  const { user, isExpired } = useSessionStore.getState();
  if (user && !isExpired) {
    action?.();
    return;
  }
  useSessionStore.setState({ pendingAction: action ?? null });
  router.navigate('/sign-in');
}

/**
 * A query of the signed-in user's data: idle for a guest, removed on sign-out, and refetched when
 * the server reports a change of the resource that `queryKey[0]` names.
 */
export function useUserQuery({ queryKey, enabled = true, ...options }) {
  const isSignedIn = useIsSignedIn();
  return useQuery({
    ...options,
    queryKey: [USER_SCOPE, ...queryKey],
    enabled: enabled && isSignedIn,
  });
}

/** Refetches the user's `resources`; the promise resolves when the screens show the new data. */
export function refetchUserResources(...resources) {
  return Promise.all(
    resources.map((resource) =>
      queryClient.invalidateQueries({ queryKey: [USER_SCOPE, resource] }),
    ),
  );
}
