import { useMutationState } from '@tanstack/react-query';

import { fetchFeedPreferences, saveFeedPreferences } from '../../services/api/news';
import { getUserKey, PERSISTED, queryClient } from '../../services/cache/queryClient';
import { showError } from '../../services/shell/feedback';
import { useAction } from '../common/useAction';
import { useUserQuery } from '../session/useSession';

const RESOURCE = 'feed-preferences';

export function useFeedPreferences() {
  return useUserQuery({ ...PERSISTED, queryKey: [RESOURCE], queryFn: fetchFeedPreferences });
}

async function storeSavedPreferences(queryKey, preferences) {
  // A reply that is in flight may predate the save.
  await queryClient.cancelQueries({ queryKey });
  // The query no longer exists if its user has signed out.
  queryClient.setQueryData(queryKey, (previous) => previous && preferences);
}

/**
 * Saves each change at once, in order. `preferences` includes a pending or failed change, also
 * one that was made before the screen was last closed.
 */
export function useFeedPreferencesEditor(savedPreferences) {
  const key = getUserKey(RESOURCE);
  const { mutate } = useAction((preferences) => saveFeedPreferences(preferences), {
    mutationKey: key,
    scope: { id: RESOURCE },
    onSuccess: (preferences) => storeSavedPreferences(key, preferences),
    // The instrument sheet covers the inline error.
    onError: showError,
  });
  const { status, variables, error } =
    useMutationState({ filters: { mutationKey: key } }).at(-1) ?? {};
  const preferences = status === 'pending' || error ? variables : savedPreferences;

  function toggleValue(listName, value) {
    const values = preferences[listName];
    mutate({
      ...preferences,
      [listName]: values.includes(value)
        ? values.filter((other) => other !== value)
        : [...values, value],
    });
  }

  return { preferences, toggleValue, error, retrySave: () => mutate(variables) };
}
