import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

import { selectQueriesToPersist } from '../utils/cacheBudget';

/** The first element of the key of every query that holds one user's data. */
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

function serializeClient(client) {
  const queries = selectQueriesToPersist(client.clientState.queries);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const createPersistOptions = () => ({
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'queries',
    throttleTime: 3000,
    serialize: serializeClient,
  }),
  maxAge: MAX_CACHE_AGE_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.persist) && state.data !== undefined,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: MAX_CACHE_AGE_MS } } },
});
