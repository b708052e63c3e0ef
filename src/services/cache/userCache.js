/** Applies the socket's `changed` events to the user's queries. */
import { getUserKey, queryClient, refetchUserResources } from './queryClient';

function patchItems(items, patches) {
  return items.map((item) => ({ ...item, ...patches.find(({ id }) => id === item.id) }));
}

/** For each resource, how a patch changes the query whose key is only the resource's name. */
const PATCH_FUNCTIONS = {
  accounts: (accounts, { items }) => patchItems(accounts, items),
  alerts: (page, { items }) => ({ ...page, items: patchItems(page.items, items) }),
  notifications: (page, { unreadCount }) => ({ ...page, unreadCount }),
};

/** A change that reaches many users at once has a `patch`, which saves each of them a request. */
export function applyUserChange({ resource, patch }) {
  const queryKey = getUserKey(resource);
  const { data, fetchStatus } = queryClient.getQueryState(queryKey) ?? {};
  const applyPatch = patch && PATCH_FUNCTIONS[resource];
  if (!applyPatch || !data || fetchStatus !== 'idle') {
    refetchUserResources(resource);
    return;
  }
  queryClient.setQueryData(queryKey, applyPatch(data, patch));
  queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
  queryClient.invalidateQueries({
    queryKey,
    predicate: (query) => query.queryKey.length > queryKey.length,
  });
}
