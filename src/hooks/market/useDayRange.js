import { useEffect } from 'react';

import { applyDayRanges, useDayRangeStore } from '../../stores/dayRangeStore';
import { useSocketEvent } from '../common/useSocket';
import { useDayRanges } from '../overview/useOverview';

/** Keeps `useDayRange` current for the symbols whose quotes are subscribed. */
export function useDayRangeSubscription() {
  const { data } = useDayRanges();
  useEffect(() => applyDayRanges(data?.items ?? []), [data]);
  useSocketEvent('candle', ({ symbol, frame, t, h, l }) => {
    if (frame === 'D1') applyDayRanges([{ symbol, t, high: h, low: l }]);
  });
}

/** Returns the day's `high` and `low`, or undefined. It re-renders only when they change. */
export function useDayRange(symbol) {
  return useDayRangeStore(({ ranges }) => ranges[symbol]);
}
