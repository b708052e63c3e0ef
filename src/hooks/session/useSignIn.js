import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { goBack } from '../services/navigation';
import { clearSession, signIn } from '../services/session';
import { useSessionStore } from '../stores/sessionStore';

function completeSignIn(isSignedIn) {
  if (!isSignedIn) return;
  const { pendingAction } = useSessionStore.getState();
  goBack();
  pendingAction?.();
}

function handleScreenClose() {
  useSessionStore.setState({ pendingAction: null });
  if (useSessionStore.getState().isExpired) clearSession();
}

/** The Sign-in screen's state. Success returns to the screen that asked and runs its action. */
export function useSignIn() {
  const isExpired = useSessionStore((state) => state.isExpired);
  const { mutate, isPending, error } = useMutation({ mutationFn: signIn });
  useEffect(() => handleScreenClose, []);
  return {
    signIn: () => mutate(undefined, { onSuccess: completeSignIn }),
    isPending,
    isExpired,
    error,
  };
}
