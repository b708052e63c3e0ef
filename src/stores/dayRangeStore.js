import { create } from 'zustand';

/** The bid's `high` and `low` of each symbol's latest trading day, which starts at `time`. */
export const useDayRangeStore = create(() => ({ ranges: {} }));

/** A range of the same day only widens, so the order of snapshots and candles does not matter. */
function mergeRanges(stored, incoming) {
  if (!stored || incoming.time > stored.time) return incoming;
  if (incoming.time < stored.time || (incoming.high <= stored.high && incoming.low >= stored.low))
    return stored;
  return {
    time: stored.time,
    high: Math.max(stored.high, incoming.high),
    low: Math.min(stored.low, incoming.low),
  };
}

export function applyDayRanges(dayRanges) {
  const ranges = { ...useDayRangeStore.getState().ranges };
  for (const { symbol, t, high, low } of dayRanges)
    ranges[symbol] = mergeRanges(ranges[symbol], { time: Date.parse(t), high, low });
  useDayRangeStore.setState({ ranges });
}
