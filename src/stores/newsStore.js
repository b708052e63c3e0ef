import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The switches of the news screens, remembered on the device. */
export const useNewsStore = create(
  persist(() => ({ isMyFeedOn: false, isKeepAwakeOn: false }), {
    name: 'news',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
