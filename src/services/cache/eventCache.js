/** Keeps the cached event lists and details in step with the `calendar` room. */
import { coversEventParams, matchesEventParams } from '../../utils/calendar/calendarFilter';
import { queryClient } from './queryClient';

const EVENTS_KEY = ['events'];
const LISTS_KEY = [...EVENTS_KEY, 'list'];

export const getEventListKey = (params) => [...LISTS_KEY, params];
export const getEventKey = (id) => [...EVENTS_KEY, 'detail', id];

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

/** Refetches, after cancelling any request in flight, which may predate the change. */
export async function refetchEvents(queryKey = EVENTS_KEY) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function replaceListedEvent(data, event) {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.id === event.id ? event : item)),
  }));
  return { ...data, pages };
}

/** Whether the change of `event` may add it to the list for `params`, remove it, or move it. */
function mayRearrangeList(event, listedEvent, params) {
  if (!matchesEventParams(event, params)) return Boolean(listedEvent);
  return (
    listedEvent?.time !== event.time || (Boolean(params.q) && listedEvent.title !== event.title)
  );
}

/** Replaces the listed events, and refetches only if one may join, leave or move within the list. */
function updateList({ queryKey, state }, events) {
  const listedById = new Map(flattenEventPages(state.data).map((event) => [event.id, event]));
  const listedEvents = events.filter(({ id }) => listedById.has(id));
  const isRearranged = events.some((event) =>
    mayRearrangeList(event, listedById.get(event.id), queryKey.at(-1)),
  );
  if (listedEvents.length > 0) {
    queryClient.setQueryData(queryKey, listedEvents.reduce(replaceListedEvent, state.data));
  }
  if (isRearranged || state.fetchStatus === 'fetching') refetchEvents(queryKey);
}

function updateDetail(event) {
  const queryKey = getEventKey(event.id);
  const state = queryClient.getQueryState(queryKey);
  if (!state) return;
  queryClient.setQueryData(queryKey, event);
  if (state.fetchStatus === 'fetching') refetchEvents(queryKey);
}

export function applyEventChanges({ items, truncated }) {
  if (truncated) {
    refetchEvents();
    return;
  }
  items.forEach(updateDetail);
  for (const query of queryClient.getQueryCache().findAll({ queryKey: LISTS_KEY })) {
    updateList(query, items);
  }
}
