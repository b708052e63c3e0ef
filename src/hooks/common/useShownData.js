/** Tracks the age of the focused screen's data for the offline banner, on the server's clock. */
import { hashKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { queryClient } from '../../services/cache/queryClient';
import { addSocketListener } from '../../services/realtime/socket';
import { useClockStore } from '../../stores/clockStore';
import { useConnectionStore } from '../../stores/connectionStore';
import { useQuoteStore } from '../../stores/quoteStore';
import { addShownData, useShownDataStore } from '../../stores/shownDataStore';

const findQuery = (queryHash) => queryClient.getQueryCache().get(queryHash);

function getQueryTime(queryHash) {
  const time = findQuery(queryHash)?.state.dataUpdatedAt;
  return time ? time + useClockStore.getState().offset : undefined;
}

/** Socket events keep a focused query current, so it is as new as the last status. */
function markQueryCurrent(queryHash) {
  const query = findQuery(queryHash);
  if (query?.state.status !== 'success' || query.state.isInvalidated) return;
  const statusTime = useConnectionStore.getState().updatedAt - useClockStore.getState().offset;
  if (statusTime > query.state.dataUpdatedAt) query.setState({ dataUpdatedAt: statusTime });
}

/** Returns the time of the newest quote, since an instrument may be quiet on a live feed. */
function getQuoteTime(symbols) {
  const { quotes } = useQuoteStore.getState();
  return Math.max(0, ...symbols.map((symbol) => quotes[symbol]?.time ?? 0)) || undefined;
}

export function useShownQuery(queryKey) {
  const queryHash = hashKey(queryKey);
  useFocusEffect(
    useCallback(() => {
      const cleanups = [
        addShownData(() => getQueryTime(queryHash)),
        addSocketListener('disconnect', () => markQueryCurrent(queryHash)),
      ];
      return () => cleanups.forEach((cleanup) => cleanup());
    }, [queryHash]),
  );
}

export function useShownQuotes(symbols) {
  const symbolsKey = symbols.join(' ');
  useFocusEffect(
    useCallback(() => addShownData(() => getQuoteTime(symbolsKey.split(' '))), [symbolsKey]),
  );
}

/** Returns the time of the oldest query or quotes shown, or else that of the last status. */
export function useShownDataTime() {
  const timeGetters = useShownDataStore((state) => state.timeGetters);
  const statusTime = useConnectionStore((state) => state.updatedAt);
  // The clock's store evaluates the getters again each second.
  return useClockStore(() => {
    const times = timeGetters.map((getTime) => getTime()).filter(Boolean);
    return times.length > 0 ? Math.min(...times) : statusTime;
  });
}
