import { create } from 'zustand';

/** Each getter returns when one part of the focused screen was last current, or undefined. */
export const useShownDataStore = create(() => ({ timeGetters: [] }));

/** Adds `getTime` and returns the function that removes it. */
export function addShownData(getTime) {
  useShownDataStore.setState(({ timeGetters }) => ({ timeGetters: [...timeGetters, getTime] }));
  return () =>
    useShownDataStore.setState(({ timeGetters }) => ({
      timeGetters: timeGetters.filter((getter) => getter !== getTime),
    }));
}
