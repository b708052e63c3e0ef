import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchCandles } from '../services/marketApi';
import { PERSISTED } from '../services/queryClient';
import { createSeries, joinCandlePages, parseCandle, upsertCandle } from '../utils/candleSeries';
import { useQuote } from './useQuotes';
import { useRefetchOnFocus, useSocketEvent } from './useSocket';

export const CANDLE_PAGE_SIZE = 300;

const selectHistory = ({ pages }) => joinCandlePages(pages);

/** The query of stored candles up to `before`, or up to now; `fetchNextPage` loads older ones. */
export function useCandleHistory({ symbol, frame, before = null, limit = CANDLE_PAGE_SIZE }) {
  const query = useInfiniteQuery({
    ...PERSISTED,
    queryKey: ['candles', symbol, frame, before, limit],
    queryFn: ({ pageParam }) => fetchCandles({ symbol, frame, before: pageParam, limit }),
    initialPageParam: before,
    getNextPageParam: (page) => page.nextCursor,
    select: selectHistory,
    staleTime: 0,
  });
  useRefetchOnFocus(query.refetch);
  return query;
}

/**
 * Returns `history` as a series that follows the socket, unless `isLive` is false. The caller
 * subscribes to the symbol's quotes, and remounts for another symbol or frame.
 */
export function useCandleSeries({ symbol, frame, history, isLive = true }) {
  const [liveCandles, setLiveCandles] = useState([]);
  const quote = useQuote(symbol);

  useSocketEvent('candle', (candle) => {
    if (candle.symbol === symbol && candle.frame === frame) {
      setLiveCandles((candles) => upsertCandle(candles, parseCandle(candle)));
    }
  });

  return createSeries({ history, frame, ...(isLive && { liveCandles, quote }) });
}
