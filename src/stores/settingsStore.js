import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The device's settings. `language` is null until the user chooses one. */
export const useSettingsStore = create(
  persist(
    () => ({
      language: null,
      theme: 'system',
      pushEnabled: true,
      lastReminder: { leadMinutes: 15, sendsFigure: false },
      onboardingDone: false,
      tutorialDone: false,
      marketsTab: 'overview',
      pathAfterReload: null,
    }),
    { name: 'settings', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

export function selectMarketsTab(marketsTab) {
  useSettingsStore.setState({ marketsTab });
}
