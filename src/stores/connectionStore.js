import { create } from 'zustand';

export const useConnectionStore = create(() => ({
  hasNetwork: true,
  isConnected: false,
  isUnreachable: false,
  hasMissedEvents: false,
  isFeedAlive: true,
  isTradingWeek: true,
  isSimulated: false,
  /** When the server was last heard from, in milliseconds on its clock. */
  updatedAt: null,
}));
