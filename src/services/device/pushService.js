/**
 * PushService on expo-notifications, with the device's own APNs or FCM token.
 *
 * @typedef {{id: string, link: string, title: string, body: string}} PushNotification
 */
import * as Notifications from 'expo-notifications';

import { i18n } from '../../i18n';
import { getReminderId } from '../../utils/alerts/reminders';

/** The server names this Android channel in each push. */
const CHANNEL_ID = 'alerts';
const TOKEN_TIMEOUT_MS = 15_000;

// In the foreground the app shows a toast instead of the banner; the tray gets it too.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Creates the Android channel; on iOS it is a no-op. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('alerts.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** @returns {PushNotification} */
function convertNotification({ request: { identifier, content } }) {
  const { title, body, data } = content;
  return { id: data?.id ?? identifier, link: data?.link, title, body };
}

/** Resolves to null on failure or timeout: APNs does not answer while it is unreachable. */
function requestToken() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), TOKEN_TIMEOUT_MS);
    Notifications.getDevicePushTokenAsync()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const pushService = {
  /** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
  async getPermission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    // Android 13 reports `granted` also while the app's notifications are disabled.
    return canAskAgain && !granted ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    // Android shows its dialog only once the app has a channel.
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },

  /** Resolves to `{ token, platform }`, or to null on a phone that gets no push token. */
  async register() {
    await createChannel();
    const token = await requestToken();
    return token && { token: token.data, platform: token.type };
  },

  /** Calls `handler` for a notification in the foreground. Returns the function that stops it. */
  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      handler(convertNotification(notification)),
    );
    return () => subscription.remove();
  },

  /** Returns the notification whose tap started the app, until `onOpen` has handled it. */
  getInitialNotification() {
    const response = Notifications.getLastNotificationResponse();
    return response && convertNotification(response.notification);
  },

  /** Calls `handler` for a tapped notification, including the one that started the app. */
  onOpen(handler) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      handler(convertNotification(response.notification));
    }

    const initialResponse = Notifications.getLastNotificationResponse();
    if (initialResponse) handleResponse(initialResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  /** Shows the reminder at `fireAt`, or at once if that has passed. A repeat replaces it. */
  schedule(eventId, fireAt, { title, body }) {
    const timing = { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt };
    return Notifications.scheduleNotificationAsync({
      identifier: getReminderId(eventId, fireAt),
      content: { title, body, sound: true, data: { link: `/event/${eventId}` } },
      trigger: { channelId: CHANNEL_ID, ...(fireAt > Date.now() && timing) },
    });
  },

  /** Cancels the scheduled reminders other than those in `keptIds`. */
  async cancelScheduled(keptIds = []) {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!keptIds.includes(identifier))
        await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
