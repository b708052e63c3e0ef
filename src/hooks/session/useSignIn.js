import { useEffect } from 'react';

import { signIn } from '../../services/session/session';
import { closeSignIn, completeSignIn } from '../../services/session/signInPrompt';
import { useSessionStore } from '../../stores/sessionStore';
import { useAction } from '../common/useAction';

/** The Sign-in screen's state. Success returns to the screen that asked and runs its action. */
export function useSignIn() {
  const isExpired = useSessionStore((state) => state.isExpired);
  const { mutate, isPending, error } = useAction(signIn);
  useEffect(() => closeSignIn, []);
  return {
    signIn: () => mutate(undefined, { onSuccess: (isSignedIn) => isSignedIn && completeSignIn() }),
    isPending,
    isExpired,
    error,
  };
}
