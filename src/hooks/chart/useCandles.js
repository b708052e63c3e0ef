import { useState } from 'react';

import { fetchCandles } from '../../services/api/market';
import { PERSISTED } from '../../services/cache/queryClient';
import {
  createSeries,
  joinCandlePages,
  parseCandle,
  upsertCandle,
} from '../../utils/chart/candleSeries';
import { CANDLE_PAGE_SIZE } from '../../utils/chart/frames';
import { usePagedQuery } from '../common/usePagedQuery';
import { useRefetchOnFocus, useSocketEvent } from '../common/useSocket';
import { useQuote } from '../market/useQuotes';

const selectHistory = ({ pages }) => joinCandlePages(pages);

/** The query of stored candles up to `before`, or up to now; `fetchNextPage` loads older ones. */
export function useCandleHistory({ symbol, frame, before = null, limit = CANDLE_PAGE_SIZE }) {
  const query = usePagedQuery({
    ...PERSISTED,
    queryKey: ['candles', symbol, frame, before, limit],
    fetchPage: (cursor) => fetchCandles({ symbol, frame, before: cursor, limit }),
    initialPageParam: before,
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
