import { useEffect } from 'react';

import { useCalendarFilterStore } from '../../stores/calendarFilterStore';
import { getDay } from '../../utils/calendar/calendarDays';
import { buildEventParams, getFilterDays } from '../../utils/calendar/calendarFilter';
import { listEventCurrencies } from '../../utils/releases/releases';
import { useNow } from '../common/useClock';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { useInstruments } from '../market/useInstruments';
import { useFollowedSymbols } from '../releases/useReleases';
import { useEvents } from './useEvents';

/** The remembered filter, the days that it covers, and the query of its events. */
export function useCalendar() {
  const filter = useCalendarFilterStore();
  const keyword = useDebouncedValue(filter.keyword);
  const followedCurrencies = listEventCurrencies(useFollowedSymbols(), useInstruments().data);
  const currencies = filter.isMyPairsOn ? followedCurrencies : filter.currencies;
  const days = getFilterDays(filter, getDay(useNow()));
  const params = buildEventParams({ ...filter, keyword, currencies }, days);
  const eventsQuery = useEvents(params, { allowsPartialCache: false });

  // The day strip counts and scrolls to the whole week, so all of its pages are loaded.
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = eventsQuery;
  const needsNextPage = !filter.customDays && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) fetchNextPage({ cancelRefetch: false });
  }, [needsNextPage, fetchNextPage, data]);

  return { filter, days, params, eventsQuery };
}
