import { useMutation } from '@tanstack/react-query';

import { showError } from '../services/feedback';
import { fetchFeedPreferences, saveFeedPreferences } from '../services/newsApi';
import { PERSISTED } from '../services/queryClient';
import { refetchUserResources, useUserQuery } from './useSession';

const RESOURCE = 'feed-preferences';

export function useFeedPreferences() {
  return useUserQuery({ ...PERSISTED, queryKey: [RESOURCE], queryFn: fetchFeedPreferences });
}

/** Saves each change at once, in order. `preferences` includes a pending or failed change. */
export function useFeedPreferencesEditor(savedPreferences) {
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: (preferences) => saveFeedPreferences(preferences),
    scope: { id: RESOURCE },
    onSuccess: () => refetchUserResources(RESOURCE),
    // The inline error is hidden behind the instrument sheet, and gone after leaving the screen.
    onError: showError,
  });
  const preferences = isPending || error ? variables : savedPreferences;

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
