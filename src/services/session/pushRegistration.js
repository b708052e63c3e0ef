/** Keeps the server's push token and the phone's local reminders in line with the user's choices. */
import { i18n } from '../../i18n';
import { usePushStore } from '../../stores/pushStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { registerDevice, unregisterDevice } from '../api/devices';
import { services } from '../providedServices';

let queue = Promise.resolve();

/**
 * Runs tasks one at a time, so that the last change wins. A task that fails, as it does offline,
 * is repeated at the next connection or return to the foreground.
 */
function enqueueTask(task) {
  queue = queue.then(task).catch(() => {});
  return queue;
}

async function updateRegistration() {
  const { pushService } = services;
  if (!useSessionStore.getState().token) return;
  const access = useSettingsStore.getState().pushEnabled
    ? await pushService.getPermission()
    : 'off';
  if (access !== 'granted') {
    usePushStore.setState({ status: access });
    await pushService.cancelScheduled();
    if (access !== 'undetermined') await unregisterDevice();
    return;
  }
  // The status follows the server's reply, so a reminder is never both pushed and scheduled.
  const device = await pushService.register();
  await (device ? registerDevice(device) : unregisterDevice());
  usePushStore.setState({ status: device ? 'remote' : 'local' });
  if (device) await pushService.cancelScheduled();
}

export function synchronizeRegistration() {
  return enqueueTask(updateRegistration);
}

/** Shows the system's permission dialog, unless it was answered before or push is switched off. */
export function requestPushPermission() {
  return enqueueTask(async () => {
    if (!useSettingsStore.getState().pushEnabled) return;
    if ((await services.pushService.getPermission()) !== 'undetermined') return;
    await services.pushService.requestPermission();
    await updateRegistration();
  });
}

function describeReminder({ events, leadMinutes: minutes }) {
  const names = events.map(({ currency, title }) => (currency ? `${currency} ${title}` : title));
  return names.length === 1
    ? {
        title: i18n.t('alerts.local.oneEvent', { minutes, event: names[0] }),
        body: i18n.t('alerts.local.tapToOpen'),
      }
    : { title: i18n.t('alerts.local.severalEvents', { minutes }), body: names.join('\n') };
}

/** Replaces the local reminders with `reminders`, the items of the server's schedule. */
export function scheduleLocalReminders(reminders) {
  return enqueueTask(async () => {
    if (usePushStore.getState().status !== 'local') return;
    await services.pushService.cancelScheduled();
    for (const reminder of reminders) {
      const fireAt = new Date(reminder.fireAt);
      if (fireAt > Date.now())
        await services.pushService.schedule(
          reminder.events[0].id,
          fireAt,
          describeReminder(reminder),
        );
    }
  });
}

/** Removes the scheduled and the displayed notifications of the user who signed out. */
export function clearNotifications() {
  return enqueueTask(async () => {
    usePushStore.setState({ status: null });
    await services.pushService.cancelScheduled();
    await services.pushService.dismissAll();
  });
}
