import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** How the user last viewed a chart. */
export const useChartStore = create(
  persist(() => ({ frame: 'H1', style: 'candlestick', hasMarkers: true }), {
    name: 'chart',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
