import { useMemo } from 'react';

import { createAlert, deleteAlert, fetchAlerts, updateAlert } from '../../services/api/alerts';
import { refetchUserResources } from '../../services/cache/queryClient';
import { requestPushPermission } from '../../services/session/pushRegistration';
import { requireSignIn } from '../../services/session/signInPrompt';
import { showError, showSuccess } from '../../services/shell/feedback';
import { useAction } from '../common/useAction';
import { useIsSignedIn, useUserQuery } from '../session/useSession';

const selectItems = (page) => page.items;
const refetchAlerts = () => refetchUserResources('alerts');

/** The query of the user's alerts; `data` is the array, newest first. */
export function useAlerts() {
  return useUserQuery({ queryKey: ['alerts'], queryFn: fetchAlerts, select: selectItems });
}

/** Returns the prices of the active alerts of `symbol`. */
export function useAlertLevels(symbol) {
  const { data: alerts } = useAlerts();
  return useMemo(
    () =>
      (alerts ?? [])
        .filter((alert) => alert.active && alert.symbol === symbol)
        .map((alert) => alert.price),
    [alerts, symbol],
  );
}

/** Returns the Set of the ids of events that have an active reminder of their own. */
export function useRemindedEventIds() {
  const { data: alerts } = useAlerts();
  return useMemo(
    () =>
      new Set(
        (alerts ?? [])
          .filter((alert) => alert.active && alert.eventId)
          .map((alert) => alert.eventId),
      ),
    [alerts],
  );
}

/**
 * The state of a sheet that edits `alert`, or else creates one from `fixedValues`. For a guest,
 * `save` closes the sheet, which would cover Sign-in, and completes afterwards.
 */
export function useSaveAlert({ alert, fixedValues, successMessage, onClose }) {
  const isSignedIn = useIsSignedIn();

  async function saveAlert(values) {
    await (alert ? updateAlert(alert.id, values) : createAlert({ ...fixedValues, ...values }));
    await refetchAlerts();
    showSuccess(successMessage);
    requestPushPermission();
  }

  const { mutate, reset, isPending, error } = useAction(saveAlert);

  function save(values) {
    if (isSignedIn) {
      mutate(values, { onSuccess: () => onClose() });
      return;
    }
    onClose();
    requireSignIn(() => saveAlert(values).catch(showError));
  }

  return { save, reset, isPending, error };
}

/** The value of an alert's switch, which shows a change before the server confirms it. */
export function useAlertSwitch(alert, onError) {
  const { mutate, isPending, variables } = useAction(
    (active) => updateAlert(alert.id, { active }),
    {
      scope: { id: alert.id },
      onSuccess: refetchAlerts,
      onError,
    },
  );
  return { value: isPending ? variables : alert.active, onValueChange: (active) => mutate(active) };
}

export function useDeleteAlert(onDeleted) {
  return useAction(({ id }) => deleteAlert(id), {
    onSuccess: async () => {
      await refetchAlerts();
      onDeleted();
    },
  });
}
