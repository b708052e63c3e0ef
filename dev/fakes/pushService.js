/**
 * A PushService that polls the stand-in relay, logs each push and fires the handler locally.
 * Store `{"permission": "denied"}` or `{"token": null}` under `fakePush` to try those phones.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { getReminderId } from '../../src/utils/alerts/reminders';
import { STAND_IN_URL } from './addresses';

const STORAGE_KEY = 'fakePush';
const POLL_INTERVAL_MS = 1000;

const defaultDevice = {
  permission: 'undetermined',
  token: `fake-${Math.random().toString(36).slice(2)}`,
};
let registeredToken = null;
let lastReceivedAt = Date.now() / 1000;
let scheduledNotifications = [];

async function readDevice() {
  return { ...defaultDevice, ...JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) };
}

async function fetchPushes() {
  if (!registeredToken) return [];
  const query = new URLSearchParams({ token: registeredToken, after: lastReceivedAt });
  const { items } = await (await fetch(`${STAND_IN_URL}/push-relay/pushes?${query}`)).json();
  lastReceivedAt = items.at(-1)?.receivedAt ?? lastReceivedAt;
  return items.map(({ data, title, message }) => ({ ...data, title, body: message }));
}

function takeDueNotifications() {
  const dueNotifications = scheduledNotifications.filter(({ fireAt }) => fireAt <= Date.now());
  scheduledNotifications = scheduledNotifications.filter(
    (notification) => !dueNotifications.includes(notification),
  );
  return dueNotifications;
}

export const fakePushService = {
  getPermission: async () => (await readDevice()).permission,

  async requestPermission() {
    const device = { ...(await readDevice()), permission: 'granted' };
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(device));
  },

  async register() {
    registeredToken = (await readDevice()).token;
    return registeredToken && { token: registeredToken, platform: 'android' };
  },

  onReceive(handler) {
    const timer = setInterval(async () => {
      const pushes = await fetchPushes().catch(() => []);
      for (const notification of [...pushes, ...takeDueNotifications()]) {
        console.info(`Push: ${notification.title}`);
        handler(notification);
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },

  // Nothing reaches the system's tray, so nothing there is tapped or dismissed.
  getInitialNotification: () => null,
  onOpen: () => () => {},
  dismissAll: async () => {},

  async schedule(eventId, fireAt, content) {
    const id = getReminderId(eventId, fireAt);
    scheduledNotifications = [
      ...scheduledNotifications.filter((notification) => notification.id !== id),
      { ...content, id, link: `/event/${eventId}`, fireAt },
    ];
  },

  async cancelScheduled(keptIds = []) {
    scheduledNotifications = scheduledNotifications.filter(({ id }) => keptIds.includes(id));
  },
};
