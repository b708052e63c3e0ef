import { create } from 'zustand';

/** The account that Account Hub, Position size and the MetaTrader button use. */
export const useAccountStore = create(() => ({ selectedId: null }));

export function selectAccount(selectedId) {
  useAccountStore.setState({ selectedId });
}
