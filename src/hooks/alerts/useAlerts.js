import { useMemo } from 'react';

import { createAlert, deleteAlert, fetchAlerts, updateAlert } from '../../services/api/alerts';
import { refetchUserResources } from '../../services/cache/queryClient';
import { requestPushPermission } from '../../services/session/pushRegistration';
import { requireSignIn } from '../../services/session/signInPrompt';
import { acknowledgeSubmission, submitOnce } from '../../services/session/submissions';
import { showError, showSuccess } from '../../services/shell/feedback';
import { useAction } from '../common/useAction';
import { useSubmission } from '../common/useSubmission';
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
 * Returns the action of a sheet that edits `alert`, or else creates one from `fixedValues`. For a
 * guest, `submitAlert` closes the sheet, which would cover Sign-in, and completes afterwards.
 */
export function useSaveAlert({ alert, fixedValues, successMessage, onClose }) {
  const isSignedIn = useIsSignedIn();
  const sendCreation = (values, key) => createAlert({ ...fixedValues, ...values }, key);

  async function reportSuccess() {
    // The toast shows the outcome also when the sheet has been closed.
    if (!alert) acknowledgeSubmission('alerts');
    await refetchAlerts();
    showSuccess(successMessage);
  }

  const options = { leadsToPush: true, onSuccess: reportSuccess };
  const creation = useSubmission('alerts', sendCreation, options);
  const update = useAction((values) => updateAlert(alert.id, values), options);
  const action = alert ? update : creation;

  function submitAlert(values) {
    if (isSignedIn) {
      action.mutate(values, { onSuccess: () => onClose() });
      return;
    }
    onClose();
    requireSignIn(() =>
      submitOnce('alerts', (key) => sendCreation(values, key))
        .then(reportSuccess)
        .then(requestPushPermission, showError),
    );
  }

  return { ...action, submitAlert };
}

/** Returns the props of an alert's switch, which shows a change before the server confirms it. */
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

/** Returns the action that deletes an alert. One that is already gone counts as deleted. */
export function useDeleteAlert(onDeleted) {
  function ignoreNotFound(error) {
    if (error.reason !== 'not_found') throw error;
  }

  return useAction(({ id }) => deleteAlert(id).catch(ignoreNotFound), {
    onSuccess: async () => {
      await refetchAlerts();
      onDeleted();
    },
  });
}
