import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import { MINUTE_MS } from '../../constants/time';
import { fetchBasePrices, fetchReactions } from '../../services/api/reactions';
import { useClockStore } from '../../stores/clockStore';
import { FRAME_DURATIONS } from '../../utils/chart/frames';
import {
  HIGH_IMPACT,
  listCurrencyPairs,
  listEventCurrencies,
  RECENT_RELEASE_MS,
  selectLiveEvents,
  WINDOW_MINUTES,
} from '../../utils/releases/releases';
import { useEvents } from '../calendar/useEvents';
import { useNow } from '../common/useClock';
import { useInstruments } from '../market/useInstruments';
import { useMajorSymbols, usePortfolios } from '../portfolios/usePortfolios';

/** The server has stored a candle's close this long after the candle ends. */
const STORAGE_DELAY_MS = 4000;
const UPCOMING_EVENT_COUNT = 40;

/** Returns how many of `delaysMs` have passed since `time`, re-rendering only when that changes. */
export function useElapsedCount(time, delaysMs) {
  const start = Date.parse(time);
  return useClockStore(({ now }) => delaysMs.filter((delay) => now >= start + delay).length);
}

/** The symbols of all the user's portfolios, or the majors when there are none. */
export function useFollowedSymbols() {
  const majorSymbols = useMajorSymbols();
  const symbols = usePortfolios().data?.flatMap((portfolio) => portfolio.symbols) ?? [];
  return symbols.length > 0 ? symbols : majorSymbols;
}

/** The instruments of the event's currency, those that the user follows first. */
export function useEventPairs(event) {
  const { data: instruments = [] } = useInstruments();
  return listCurrencyPairs(instruments, event.currency, useFollowedSymbols());
}

/**
 * The `query` of high-volatility events for `symbols`, and the latest and next `releases`, each as
 * `{ event, otherCount }` with the number of other events at its time.
 */
export function useLiveReleases(symbols) {
  const hourStart = useNow(FRAME_DURATIONS.H1);
  const query = useEvents({
    from: new Date(hourStart - RECENT_RELEASE_MS).toISOString(),
    currency: listEventCurrencies(symbols, useInstruments().data),
    impact: [HIGH_IMPACT],
    limit: UPCOMING_EVENT_COUNT,
  });
  const events = query.data ?? [];
  const liveEvents = useClockStore(useShallow(({ now }) => selectLiveEvents(events, now)));
  const releases = liveEvents.map((event) => ({
    event,
    otherCount: events.filter(({ time }) => time === event.time).length - 1,
  }));
  return { query, releases };
}

/** The query of an event's reaction history, which is refetched as each of its windows closes. */
export function useReactions(event, symbol) {
  const delaysMs = [0, ...WINDOW_MINUTES].map((minutes) => minutes * MINUTE_MS + STORAGE_DELAY_MS);
  const closedWindowCount = useElapsedCount(event.time, delaysMs);
  return useQuery({
    queryKey: ['reactions', symbol, event.id, event.time, event.actual, closedWindowCount],
    queryFn: () => fetchReactions(event.id, symbol),
    placeholderData: (data, query) => (query?.queryKey[1] === symbol ? data : undefined),
  });
}

const indexPrices = ({ items }) =>
  Object.fromEntries(items.map((item) => [item.symbol, item.price]));

/** The query of the bids from which a move since `time` is measured; `data` has them by symbol. */
export function useBasePrices(symbols, time) {
  const isStored = useElapsedCount(time, [STORAGE_DELAY_MS]) > 0;
  return useQuery({
    queryKey: ['basePrices', symbols, time, isStored],
    queryFn: () => fetchBasePrices(symbols, time),
    select: indexPrices,
    placeholderData: keepPreviousData,
    enabled: symbols.length > 0,
  });
}
