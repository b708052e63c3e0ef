import { useCandleHistory, useCandleSeries } from './useCandles';

/** The live D1 candles `today` and `previousDay`; either can be undefined. Call it in a leaf. */
export function useTradingDays(symbol) {
  const { data: history = [] } = useCandleHistory({ symbol, frame: 'D1', limit: 2 });
  const days = useCandleSeries({ symbol, frame: 'D1', history });
  return { today: days.getCandle(days.length - 1), previousDay: days.getCandle(days.length - 2) };
}
