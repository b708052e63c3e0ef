import { useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import { MINUTE_MS } from '../../constants/time';
import { fetchBasePrices } from '../../services/api/reactions';
import { getBasePriceKey } from '../../services/cache/eventCache';
import { useClockStore } from '../../stores/clockStore';
import { FRAME_DURATIONS } from '../../utils/chart/frames';
import { groupReleases } from '../../utils/releases/grouping';
import {
  getMinuteStart,
  HIGH_IMPACT,
  listCurrencyPairs,
  listEventCurrencies,
  RECENT_RELEASE_MS,
  selectLiveReleases,
  STORAGE_DELAY_MS,
} from '../../utils/releases/releases';
import { useEvents } from '../calendar/useEvents';
import { useNow } from '../common/useClock';
import { useInstruments } from '../market/useInstruments';
import { useMajorSymbols, usePortfolios } from '../portfolios/usePortfolios';

const UPCOMING_EVENT_COUNT = 100;
const PHASES = ['upcoming', 'live', 'past'];
const PHASE_STARTS_MS = [-15 * MINUTE_MS, 60 * MINUTE_MS];

/** Returns how many of `delaysMs` have passed since `time`, re-rendering only when that changes. */
export function useElapsedCount(time, delaysMs) {
  const start = Date.parse(time);
  return useClockStore(({ now }) => delaysMs.filter((delay) => now >= start + delay).length);
}

/** The symbols of all the user's portfolios, or the majors when there are none. */
export function useFollowedSymbols() {
  const majorSymbols = useMajorSymbols();
  const { data: portfolios = [] } = usePortfolios({ refetchesStoredData: false });
  const symbols = portfolios.flatMap((portfolio) => portfolio.symbols);
  return symbols.length > 0 ? symbols : majorSymbols;
}

/** The instruments of the event's currency, those that the user follows first. */
export function useEventPairs(event) {
  const { data: instruments = [] } = useInstruments();
  return listCurrencyPairs(instruments, event.currency, useFollowedSymbols());
}

/** 'live' lasts from 15 minutes before the event to 60 after. Holidays, among others, are 'untimed'. */
export function useEventPhase({ time, allDay, cancelled, category }) {
  const phase = PHASES[useElapsedCount(time, PHASE_STARTS_MS)];
  return allDay || cancelled || category === 'holiday' ? 'untimed' : phase;
}

/** The live `release` of `event`, and the `otherReleases` of its minute. */
export function useEventRelease(event) {
  const start = getMinuteStart(event.time);
  const { data = [] } = useEvents({
    from: new Date(start).toISOString(),
    to: new Date(start + MINUTE_MS).toISOString(),
  });
  const others = data.filter(({ id, allDay }) => id !== event.id && !allDay && !event.allDay);
  const releases = groupReleases([event, ...others]);
  const release = releases.find(({ events }) => events.includes(event));
  return { release, otherReleases: releases.filter((other) => other !== release) };
}

/** The `query` of high-volatility releases, and the latest and next `releases` for `symbols`. */
export function useLiveReleases(symbols) {
  // The parameters change only daily, since many releases fall on the hour.
  const query = useEvents({
    from: new Date(useNow(FRAME_DURATIONS.D1) - RECENT_RELEASE_MS).toISOString(),
    releaseImpact: HIGH_IMPACT,
    limit: UPCOMING_EVENT_COUNT,
  });
  const currencies = listEventCurrencies(symbols, useInstruments().data);
  const allReleases = groupReleases(query.data ?? []);
  const releases = useClockStore(
    useShallow(({ now }) => selectLiveReleases(allReleases, currencies, now)),
  );
  return { query, releases };
}

const indexPrices = ({ items }) =>
  Object.fromEntries(items.map((item) => [item.symbol, item.price]));

/**
 * The query of the bids from which a move since `time` is measured; `data` has them by symbol.
 * In the `calendar` room they arrive as that minute starts, and no request is made.
 */
export function useBasePrices(time) {
  const start = getMinuteStart(time);
  return useQuery({
    queryKey: getBasePriceKey(start),
    queryFn: () => fetchBasePrices(new Date(start).toISOString()),
    select: indexPrices,
    staleTime: Infinity,
    enabled: useClockStore(({ now }) => now >= start + STORAGE_DELAY_MS),
  });
}
