import { create } from 'zustand';

export const useConnectionStore = create(() => ({
  hasNetwork: true,
  isConnected: false,
  isUnreachable: false,
  hasMissedEvents: false,
  isFeedAlive: true,
  isTradingWeek: true,
  isSimulated: false,
  /** The symbols whose subscription the price feed's venue rejects. */
  unavailableSymbols: [],
  /** The `serverTime` of the last status, in milliseconds. */
  updatedAt: null,
}));
