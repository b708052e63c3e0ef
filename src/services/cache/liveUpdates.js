/** Keeps the cache in step with socket events: by an update, or by a refetch. */
import { hashKey, matchQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../../constants/time';
import { queryClient, USER_SCOPE } from './queryClient';

/** The server shares a public reply for a second, and nginx, which rounds, for up to two. */
const MAX_REPLY_AGE_MS = 3000;
/** Well within the time for which the server replays a room's events to a client that joins. */
const REPLAYED_PERIOD_MS = 10_000;
export const MAX_REFETCH_DELAY_MS = 10_000;

const fetchStartTimes = new WeakMap();
const refetchTimers = new Map();
let recentUpdates = [];

function applyUpdate(query, { updateData }) {
  if (query.state.data === undefined) return;
  queryClient.setQueryData(query.queryKey, updateData(query.state.data, query));
}

/**
 * Replaces the data of the queries under `queryKey` with `updateData(data, query)`, unless that is
 * undefined. It is called again for each reply that may predate it, so it must be idempotent.
 */
export function updateQueries(queryKey, updateData) {
  const update = { queryKey, updateData, time: Date.now() };
  recentUpdates = [...recentUpdates.filter(({ time }) => time > update.time - MINUTE_MS), update];
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) applyUpdate(query, update);
}

function handleCacheEvent({ query, action }) {
  if (action?.type === 'fetch') fetchStartTimes.set(query, Date.now());
  if (action?.type !== 'success' || action.manual) return;
  const replyTime = fetchStartTimes.get(query) - MAX_REPLY_AGE_MS;
  recentUpdates
    .filter(({ queryKey, time }) => time >= replyTime && matchQuery({ queryKey }, query))
    .forEach((update) => applyUpdate(query, update));
}

/** Refetches the queries under `queryKey` after a random delay, since every app got the same event. */
export function scheduleRefetch(queryKey) {
  const queryHash = hashKey(queryKey);
  if (refetchTimers.has(queryHash)) return;
  const delayMs = MAX_REPLY_AGE_MS + Math.random() * (MAX_REFETCH_DELAY_MS - MAX_REPLY_AGE_MS);
  const timer = setTimeout(() => {
    refetchTimers.delete(queryHash);
    queryClient.invalidateQueries({ queryKey });
  }, delayMs);
  refetchTimers.set(queryHash, timer);
}

/**
 * Refetches the public queries that may have missed an event since `disconnectionTime`. Those of
 * the user are only invalidated: useUserQuery refetches each once its screen is focused.
 */
export function refetchAfterReconnection(disconnectionTime) {
  const replayStart = Math.max(disconnectionTime, Date.now() - REPLAYED_PERIOD_MS);
  const isCurrent = (query) => !query.state.error && fetchStartTimes.get(query) > replayStart;
  queryClient.invalidateQueries({ queryKey: [USER_SCOPE], refetchType: 'none' });
  queryClient.invalidateQueries({
    predicate: (query) => query.queryKey[0] !== USER_SCOPE && !isCurrent(query),
  });
}

/** Starts to correct replies, and returns the function that stops that and the scheduled refetches. */
export function startLiveUpdates() {
  const unsubscribe = queryClient.getQueryCache().subscribe(handleCacheEvent);
  return () => {
    unsubscribe();
    refetchTimers.forEach((timer) => clearTimeout(timer));
    refetchTimers.clear();
    recentUpdates = [];
  };
}
