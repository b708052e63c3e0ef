import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, QueryClient } from '@tanstack/react-query';

import { getUserId } from '../../stores/sessionStore';
import { selectQueriesToPersist } from '../../utils/common/cacheBudget';

export const USER_SCOPE = 'user';
const MAX_CACHE_AGE_MS = 14 * 24 * 60 * 60 * 1000;

/** Spread into the options of a query that must be readable offline, also after a restart. */
export const PERSISTED = { meta: { persist: true }, gcTime: MAX_CACHE_AGE_MS };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline, a query fails and shows Retry instead of waiting behind a skeleton.
      networkMode: 'always',
      staleTime: 10_000,
      retry: (failureCount, error) => failureCount < 1 && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Returns the key of a query of the current user's data; the first part names the resource. */
export const getUserKey = (...parts) => [USER_SCOPE, getUserId(), ...parts];

/** Refetches the user's `resources`; the promise resolves when the screens show the new data. */
export function refetchUserResources(...resources) {
  return Promise.all(
    resources.map((resource) => queryClient.invalidateQueries({ queryKey: getUserKey(resource) })),
  );
}

export function refetchIfInvalidated(queryHash) {
  const predicate = (query) => query.queryHash === queryHash && query.state.isInvalidated;
  queryClient.refetchQueries({ predicate }, { cancelRefetch: false });
}

/** The keys of the "My feed" lists hold the user's choices. */
const isUserKey = (queryKey) => queryKey[0] === USER_SCOPE || Boolean(queryKey[1]?.feedSymbol);

function serializeClient(client) {
  const queries = selectQueriesToPersist(client.clientState.queries);
  const clientState = { mutations: [], queries };
  return JSON.stringify({ ...client, userId: getUserId(), clientState });
}

/** Version 1 stored no `userId`, in the cache or in its keys. */
function migrateQuery(query) {
  if (query.queryKey[0] !== USER_SCOPE) return query;
  const queryKey = getUserKey(...query.queryKey.slice(1));
  return { ...query, queryKey, queryHash: hashKey(queryKey) };
}

/** The cache is written at intervals, so after a crash it may still be the previous user's. */
function deserializeClient(text) {
  const { userId, ...client } = JSON.parse(text);
  const { queries } = client.clientState;
  if (userId === undefined) client.clientState.queries = queries.map(migrateQuery);
  else if (userId !== getUserId()) {
    client.clientState.queries = queries.filter(({ queryKey }) => !isUserKey(queryKey));
  }
  return client;
}

export function removeUserData() {
  queryClient.removeQueries({ predicate: ({ queryKey }) => isUserKey(queryKey) });
  queryClient.getMutationCache().clear();
}

export const createPersistOptions = () => ({
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'queries',
    throttleTime: 3000,
    serialize: serializeClient,
    deserialize: deserializeClient,
  }),
  maxAge: MAX_CACHE_AGE_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.persist) && state.data !== undefined,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: MAX_CACHE_AGE_MS } } },
});
