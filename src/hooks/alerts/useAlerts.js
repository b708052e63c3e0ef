import { createAlert, deleteAlert, fetchAlerts, updateAlert } from '../../services/api/alerts';
import { PERSISTED, refetchUserResources } from '../../services/cache/queryClient';
import { requestPushPermission } from '../../services/session/pushRegistration';
import { requireSignIn } from '../../services/session/signInPrompt';
import { acknowledgeSubmission, submitOnce } from '../../services/session/submissions';
import { showError, showSuccess } from '../../services/shell/feedback';
import { findEventReminder } from '../../utils/alerts/reminders';
import { useAction } from '../common/useAction';
import { useSubmission } from '../common/useSubmission';
import { useIsSignedIn, useUserQuery } from '../session/useSession';

// Rows mount while a list scrolls; the socket's `changed` event keeps them current.
const ROW_STALE_TIME_MS = 5 * 60_000;

const selectItems = (page) => page.items;
const refetchAlerts = () => refetchUserResources('alerts');
const ALERTS_QUERY = { queryKey: ['alerts'], queryFn: fetchAlerts, ...PERSISTED };

/** An alert that is already gone counts as deleted. */
async function ensureDeleted({ id }) {
  try {
    await deleteAlert(id);
  } catch (error) {
    if (error.reason !== 'not_found') throw error;
  }
}

/** The query of the user's alerts; `data` is the array, newest first. */
export function useAlerts() {
  return useUserQuery({ ...ALERTS_QUERY, select: selectItems });
}

/** Returns the reminder that covers an event, and re-renders only when that one changes. */
export function useEventReminder(eventId) {
  const select = ({ items }) => findEventReminder(items, eventId);
  return useUserQuery({ ...ALERTS_QUERY, staleTime: ROW_STALE_TIME_MS, select }).data;
}

/** Returns the spread alert of `symbol` after an event. An active one may have fired meanwhile. */
export function useSpreadAlert(eventId, symbol) {
  const select = ({ items }) =>
    items.find(
      (item) => item.type === 'spread' && item.eventId === eventId && item.symbol === symbol,
    );
  const { data: alert } = useUserQuery({ ...ALERTS_QUERY, select, refetchesStoredData: false });
  useUserQuery({ ...ALERTS_QUERY, select, enabled: Boolean(alert?.active) });
  return alert;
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

/**
 * A one-tap control for a type of alert that the server keeps once for each event, so that a
 * repeated request is harmless. `toggleAlert(values)` deletes an active `alert`, or creates one.
 */
export function useAlertToggle(alert, getSuccessMessage) {
  const creation = useAction((values) => createAlert(values), {
    leadsToPush: true,
    onSuccess: async (_, values) => {
      await refetchAlerts();
      showSuccess(getSuccessMessage(values));
    },
    onError: showError,
  });
  const deletion = useAction(ensureDeleted, { onSuccess: refetchAlerts, onError: showError });

  function toggleAlert(values) {
    if (creation.isPending || deletion.isPending) return;
    if (alert?.active) deletion.mutate(alert);
    else requireSignIn(() => creation.mutate(values));
  }

  const isOn = creation.isPending || (Boolean(alert?.active) && !deletion.isPending);
  return { isOn, toggleAlert };
}

export function useDeleteAlert(onDeleted) {
  return useAction(ensureDeleted, {
    onSuccess: async () => {
      await refetchAlerts();
      onDeleted();
    },
  });
}
