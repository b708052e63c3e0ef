import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../../constants/time';
import { fetchPairSummaries, fetchReactions } from '../../services/api/reactions';
import { STORAGE_DELAY_MS, WINDOW_MINUTES } from '../../utils/releases/releases';
import { useElapsedCount } from './useReleases';

const WINDOW_ENDS_MS = WINDOW_MINUTES.map((minutes) => minutes * MINUTE_MS + STORAGE_DELAY_MS);

const selectItems = ({ items }) => items;

/** The query of an event's reactions on `symbol`, which is refetched as each window closes. */
export function useReactions(event, symbol) {
  const closedWindowCount = useElapsedCount(event.time, WINDOW_ENDS_MS);
  return useQuery({
    queryKey: ['reactions', symbol, event.id, event.time, closedWindowCount],
    queryFn: () => fetchReactions(event.id, symbol),
    placeholderData: keepPreviousData,
  });
}

/** The query of the reaction summary of each pair of the event's currency; `data` is their array. */
export function usePairSummaries(event, enabled) {
  const closedWindowCount = useElapsedCount(event.time, WINDOW_ENDS_MS);
  return useQuery({
    queryKey: ['pairSummaries', event.id, event.time, closedWindowCount],
    queryFn: () => fetchPairSummaries(event.id),
    select: selectItems,
    placeholderData: keepPreviousData,
    enabled,
  });
}
