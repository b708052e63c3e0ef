/** Synchronizes the server's push token and the phone's local reminders with the user's choices. */
import { Linking } from 'react-native';

import { MINUTE_MS } from '../../constants/time';
import { usePushStore } from '../../stores/pushStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { getReminderId } from '../../utils/alerts/reminders';
import { registerDevice, unregisterDevice } from '../api/devices';
import { services } from '../providedServices';
import { deleteSecureValue, readSecureValue, writeSecureValue } from './secureValues';

const REGISTRATION_KEY = 'pushRegistration';
// The server may have dropped the token, as it does when the push relay rejects it.
const REGISTRATION_LIFETIME_MS = 24 * 60 * MINUTE_MS;

let queue = Promise.resolve();

/**
 * Runs tasks one at a time, so that the last change wins. A task that fails, as it does offline,
 * is repeated at the next connection or return to the foreground.
 */
function enqueueTask(task) {
  queue = queue.then(task).catch(() => {});
  return queue;
}

function cancelLocalReminders(status) {
  usePushStore.setState({ status, reminderIds: null });
  return services.pushService.cancelScheduled();
}

/** Tells the server this session's `device`, or that it has none, unless it was told so lately. */
async function sendRegistration(device) {
  const content = JSON.stringify([useSessionStore.getState().token, device]);
  const sent = await readSecureValue(REGISTRATION_KEY).catch(() => null);
  const isRecent = Math.abs(Date.now() - sent?.time) < REGISTRATION_LIFETIME_MS;
  if (isRecent && sent.content === content) return;
  // After a lost reply, the server's state is unknown.
  await deleteSecureValue(REGISTRATION_KEY);
  await (device ? registerDevice(device) : unregisterDevice());
  await writeSecureValue(REGISTRATION_KEY, { content, time: Date.now() });
}

async function updateRegistration() {
  const { pushService } = services;
  const isSignedIn = Boolean(useSessionStore.getState().token);
  const access = useSettingsStore.getState().pushEnabled
    ? await pushService.getPermission()
    : 'off';
  if (access !== 'granted') {
    await cancelLocalReminders(access);
    if (isSignedIn && access !== 'undetermined') await sendRegistration(null);
    return;
  }
  if (!['remote', 'local'].includes(usePushStore.getState().status))
    usePushStore.setState({ status: null });
  if (!isSignedIn) return;
  // The status follows the server's reply, so a reminder is never both pushed and scheduled.
  const device = await pushService.register();
  await sendRegistration(device);
  if (device) await cancelLocalReminders('remote');
  else usePushStore.setState({ status: 'local' });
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

/** Switches push on, and opens the permission dialog or the system's settings if it is blocked. */
export async function enablePush() {
  useSettingsStore.setState({ pushEnabled: true });
  await enqueueTask(async () => {
    if ((await services.pushService.getPermission()) === 'denied') await Linking.openSettings();
  });
  await requestPushPermission();
}

export function disablePush() {
  useSettingsStore.setState({ pushEnabled: false });
}

/**
 * Makes the local reminders match `schedule`, the server's items. One whose time has passed is not
 * cancelled, because the system may fire it late. If it is new, its event moved earlier, and it
 * is shown at once.
 */
export function scheduleLocalReminders(schedule) {
  return enqueueTask(async () => {
    const { status, reminderIds: previousIds } = usePushStore.getState();
    if (status !== 'local') return;
    const reminders = schedule.map(({ events: [event], fireAt, title, body }) => ({
      id: getReminderId(event.id, new Date(fireAt)),
      eventId: event.id,
      fireAt: new Date(fireAt),
      content: { title, body },
    }));
    const reminderIds = reminders.map(({ id }) => id);
    await services.pushService.cancelScheduled(reminderIds);
    usePushStore.setState({ reminderIds });
    for (const { id, eventId, fireAt, content } of reminders) {
      const isNew = previousIds !== null && !previousIds.includes(id);
      if (isNew || fireAt > Date.now())
        await services.pushService.schedule(eventId, fireAt, content);
    }
  });
}

/** Removes the scheduled and the displayed notifications of the user who signed out. */
export function clearNotifications() {
  return enqueueTask(async () => {
    await cancelLocalReminders(null);
    await services.pushService.dismissAll();
    await deleteSecureValue(REGISTRATION_KEY);
  });
}
