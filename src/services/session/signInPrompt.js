import { router } from 'expo-router';

import { useSessionStore } from '../../stores/sessionStore';
import { goBack } from '../shell/navigation';
import { clearSession } from './session';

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

export function completeSignIn() {
  const { pendingAction } = useSessionStore.getState();
  goBack();
  pendingAction?.();
}

/** Leaving Sign-in without renewing an expired session signs its user out. */
export function closeSignIn() {
  useSessionStore.setState({ pendingAction: null });
  if (useSessionStore.getState().isExpired) clearSession();
}
