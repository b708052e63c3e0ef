import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const EMPTY_SEARCH = { searchText: '', topic: {} };

/** The News tab's search and topic, and the news screens' switches, which alone are persisted. */
export const useNewsStore = create(
  persist(() => ({ ...EMPTY_SEARCH, isMyFeedOn: false, isKeepAwakeOn: false }), {
    name: 'news',
    partialize: ({ isMyFeedOn, isKeepAwakeOn }) => ({ isMyFeedOn, isKeepAwakeOn }),
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Clears the search and the topic, so that all news or all of My feed is listed. */
export function resetNewsFilter({ isMyFeedOn }) {
  useNewsStore.setState({ ...EMPTY_SEARCH, isMyFeedOn });
}
