import { create } from 'zustand';

/**
 * An expired session keeps its `user` until Sign-in closes, so the screen beneath keeps its state.
 * `pendingAction` is what asked for Sign-in.
 */
export const useSessionStore = create(() => ({
  token: null,
  user: null,
  isExpired: false,
  pendingAction: null,
}));
