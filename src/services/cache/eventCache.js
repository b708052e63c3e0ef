/** Keeps the cached event lists and details in step with the `calendar` room. */
import { coversEventParams } from '../../utils/calendar/calendarFilter';
import { applyEventToList } from '../../utils/calendar/eventLists';
import { scheduleRefetch, updateQueries } from './liveUpdates';
import { queryClient } from './queryClient';

const EVENTS_KEY = ['events'];
const LISTS_KEY = [...EVENTS_KEY, 'list'];
export const MARKERS_KEY = ['markers'];
/** The fields that decide which searches and chart markers have an event. */
const LISTING_FIELDS = ['time', 'allDay', 'cancelled', 'impact', 'currency', 'title'];

export const getEventListKey = (params) => [...LISTS_KEY, params];
export const getEventKey = (id) => [...EVENTS_KEY, 'detail', id];
export const getBasePriceKey = (minuteStart) => ['basePrices', minuteStart];

export function flattenEventPages(data) {
  // An event that moves between the requests for two pages is in both.
  return dedupeEvents(data?.pages.flatMap((page) => page.items) ?? []);
}

function dedupeEvents(events) {
  return [...new Map(events.map((event) => [event.id, event])).values()];
}

/** Every event of the cached lists, each in its most recently fetched version. */
export function listCachedEvents() {
  const states = queryClient
    .getQueryCache()
    .findAll({ queryKey: LISTS_KEY })
    .map((query) => query.state)
    .sort((first, second) => first.dataUpdatedAt - second.dataUpdatedAt);
  return dedupeEvents(states.flatMap((state) => flattenEventPages(state.data)));
}

/** Whether a completely loaded list holds every event of the list for `params`. */
export function isEventListCached(params) {
  return queryClient
    .getQueriesData({ queryKey: LISTS_KEY })
    .some(
      ([queryKey, data]) =>
        data?.pages.at(-1).nextCursor === null && coversEventParams(queryKey.at(-1), params),
    );
}

export const refetchEvents = () => queryClient.invalidateQueries({ queryKey: EVENTS_KEY });

/** Whether each of `events` is cached and differs only in its figures, as at a release. */
function areFigureChanges(events) {
  const cachedById = new Map(listCachedEvents().map((event) => [event.id, event]));
  return events.every((event) =>
    LISTING_FIELDS.every((name) => event[name] === cachedById.get(event.id)?.[name]),
  );
}

function scheduleListingRefetches() {
  scheduleRefetch(MARKERS_KEY);
  for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: LISTS_KEY })) {
    if (queryKey.at(-1).q) scheduleRefetch(queryKey);
  }
}

export function applyEventChanges({ items, truncated }) {
  if (truncated) scheduleRefetch(EVENTS_KEY);
  if (truncated || !areFigureChanges(items)) scheduleListingRefetches();
  for (const event of items) updateQueries(getEventKey(event.id), () => event);
  updateQueries(LISTS_KEY, (data, { queryKey }) => {
    const applyEvent = (list, event) => applyEventToList(list, event, queryKey.at(-1));
    const updatedData = items.reduce(applyEvent, data);
    return updatedData === data ? undefined : updatedData;
  });
}

export function storeBasePrices(page) {
  queryClient.setQueryData(getBasePriceKey(Date.parse(page.time)), page);
}
