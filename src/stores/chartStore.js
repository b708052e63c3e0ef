import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const DEFAULT_SETTINGS = {
  frame: 'H1',
  style: 'candlestick',
  hasMarkers: true,
  hasAskLine: false,
  indicators: {
    average1: { isEnabled: true, kind: 'ema', periods: [20] },
    average2: { isEnabled: true, kind: 'ema', periods: [50] },
    average3: { isEnabled: false, kind: 'sma', periods: [200] },
    bollinger: { isEnabled: false, kind: 'bollinger', periods: [20] },
    pivots: { isEnabled: false, kind: 'pivots', periods: [] },
    previousDay: { isEnabled: false, kind: 'previousDay', periods: [] },
    rsi: { isEnabled: true, kind: 'rsi', periods: [14] },
    macd: { isEnabled: false, kind: 'macd', periods: [12, 26, 9] },
    atr: { isEnabled: false, kind: 'atr', periods: [14] },
  },
};

/** How the user last viewed a chart. A setting that is not stored has its default. */
export const useChartStore = create(
  persist(() => DEFAULT_SETTINGS, {
    name: 'chart',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function updateIndicator(id, changes) {
  useChartStore.setState(({ indicators }) => ({
    indicators: { ...indicators, [id]: { ...indicators[id], ...changes } },
  }));
}
