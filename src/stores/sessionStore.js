import { create } from 'zustand';

/**
 * An expired session keeps its `user` until Sign-in closes, so the screen beneath keeps its state.
 * `isDeleted` means that it expired because the user's data was deleted.
 * `pendingAction` is what asked for Sign-in. `signOutCount` rises whenever a user leaves the
 * phone, also by being replaced, and every screen then remounts.
 */
export const useSessionStore = create(() => ({
  token: null,
  user: null,
  isExpired: false,
  isDeleted: false,
  pendingAction: null,
  signOutCount: 0,
}));

export const getUserId = () => useSessionStore.getState().user?.id ?? null;

/** Calls `listener` when a user leaves the phone. Returns the function that unsubscribes. */
export function addSignOutListener(listener) {
  return useSessionStore.subscribe((session, previousSession) => {
    if (session.signOutCount > previousSession.signOutCount) listener();
  });
}

/** Resolves when the expired session is renewed or ended. */
export function waitForSessionChange() {
  return new Promise((resolve) => {
    const unsubscribe = useSessionStore.subscribe(({ isExpired }) => {
      if (isExpired) return;
      unsubscribe();
      resolve();
    });
  });
}
