import { useQuery } from '@tanstack/react-query';

import { fetchEvent, fetchEventCountries, fetchEvents } from '../../services/api/events';
import {
  getEventKey,
  getEventListKey,
  isEventListCached,
  listCachedEvents,
  refetchEvents,
} from '../../services/cache/eventCache';
import { PERSISTED } from '../../services/cache/queryClient';
import { matchesEventParams } from '../../utils/calendar/calendarFilter';
import { useIsOffline } from '../common/useConnection';
import { usePagedQuery } from '../common/usePagedQuery';
import { useShownQuery } from '../common/useShownData';
import { useRefetchOnFocus, useRooms } from '../common/useSocket';

/** Two pages of this size fit the phone's offline budget. */
const PAGE_SIZE = 200;

const selectCountryCodes = (page) => page.items.map(({ code }) => code);

/** Keeps every cached event current while the screen is focused. */
function useEventUpdates() {
  useRooms(['calendar']);
  useRefetchOnFocus(refetchEvents);
}

/**
 * The live, paged query of the events that match `params`, the parameters of GET /events; `data`
 * is the array of events. Offline, a list that was never fetched is built from the other lists,
 * unless it has a keyword. Without `allowsPartialCache`, one of them must hold all of it.
 */
export function useEvents(params, { allowsPartialCache = true } = {}) {
  useEventUpdates();
  const isOffline = useIsOffline();
  const query = usePagedQuery({
    ...PERSISTED,
    queryKey: getEventListKey(params),
    fetchPage: (cursor) => fetchEvents({ limit: PAGE_SIZE, ...params, cursor }),
  });
  if (query.data || !isOffline || params.q) return query;

  const cachedEvents = listCachedEvents()
    .filter((event) => matchesEventParams(event, params))
    .sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
  const isUsable = isEventListCached(params) || (allowsPartialCache && cachedEvents.length > 0);
  return isUsable ? { ...query, data: cachedEvents } : query;
}

/** The live query of one event. An event that a list holds shows at once, also offline. */
export function useEvent(id) {
  useEventUpdates();
  useShownQuery(getEventKey(id));
  return useQuery({
    ...PERSISTED,
    queryKey: getEventKey(id),
    queryFn: () => fetchEvent(id),
    initialData: () => listCachedEvents().find((event) => event.id === id),
    initialDataUpdatedAt: 0,
  });
}

/** The query of the countries that have events; `data` is the array of their codes. */
export function useEventCountries() {
  return useQuery({
    ...PERSISTED,
    queryKey: ['eventCountries'],
    queryFn: fetchEventCountries,
    select: selectCountryCodes,
  });
}
