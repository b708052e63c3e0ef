import { fetchFeedPreferences, saveFeedPreferences } from '../../services/api/news';
import { PERSISTED, refetchUserResources } from '../../services/cache/queryClient';
import { showError } from '../../services/shell/feedback';
import { useAction } from '../common/useAction';
import { useUserQuery } from '../session/useSession';

const RESOURCE = 'feed-preferences';

export function useFeedPreferences() {
  return useUserQuery({ ...PERSISTED, queryKey: [RESOURCE], queryFn: fetchFeedPreferences });
}

/** Saves each change at once, in order. `preferences` includes a pending or failed change. */
export function useFeedPreferencesEditor(savedPreferences) {
  const { mutate, variables, isPending, error } = useAction(
    (preferences) => saveFeedPreferences(preferences),
    {
      scope: { id: RESOURCE },
      onSuccess: () => refetchUserResources(RESOURCE),
      // The inline error is hidden behind the instrument sheet, and gone after leaving the screen.
      onError: showError,
    },
  );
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
