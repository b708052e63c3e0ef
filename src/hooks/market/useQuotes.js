import { useQuery } from '@tanstack/react-query';

import { fetchQuotes } from '../../services/api/market';
import { useClockStore } from '../../stores/clockStore';
import { useConnectionStore } from '../../stores/connectionStore';
import { applyQuotes, useQuoteStore } from '../../stores/quoteStore';
import { useShownQuotes } from '../common/useShownData';
import { useRooms } from '../common/useSocket';

const STALE_AGE_MS = 60_000;

/** Keeps the quotes of `symbols` live while the screen is focused, without re-rendering it. */
export function useQuoteSubscription(symbols) {
  useRooms(symbols.map((symbol) => `quotes:${symbol}`));
  useShownQuotes(symbols);
}

/** Re-renders on each tick of `symbol`, so call it in a leaf component. */
export function useQuote(symbol) {
  return useQuoteStore((state) => state.quotes[symbol]);
}

export function useIsQuoteOld(quote) {
  return useClockStore(({ now }) => quote !== undefined && now - quote.time > STALE_AGE_MS);
}

/** An old quote is stale only while the socket, the price feed or its subscription is down. */
export function useIsStale(quote) {
  const isLive = useConnectionStore(
    ({ isConnected, isFeedAlive, unavailableSymbols }) =>
      isConnected && isFeedAlive && !unavailableSymbols.includes(quote?.symbol),
  );
  return useIsQuoteOld(quote) && !isLive;
}

/** Loads every instrument's quote at start and after a reconnection, for lists and offline use. */
export function useQuoteSnapshot() {
  useQuery({
    queryKey: ['quotes'],
    queryFn: async () => {
      applyQuotes((await fetchQuotes()).items);
      return null;
    },
    notifyOnChangeProps: [],
  });
}
