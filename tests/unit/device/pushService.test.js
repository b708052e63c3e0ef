import * as Notifications from 'expo-notifications';

import { pushService } from '../../../src/services/device/pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
const CONTENT = { title: 'Title', body: 'Body' };

const createError = (code) => Object.assign(new Error(code), { code });

// The responses are those of expo-notifications' iOS and Android permission modules.
test.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [
    'never requested',
    { status: 'undetermined', granted: false, canAskAgain: true },
    'undetermined',
  ],
  [
    'cancelled or denied once on Android 13',
    { status: 'denied', granted: false, canAskAgain: true },
    'undetermined',
  ],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['disabled on Android 13', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('getPermission reads a permission that is %s', async (_, response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await pushService.getPermission()).toBe(expectedPermission);
});

test('requestPermission rejects when the system request fails', async () => {
  const error = createError('ERR_PERMISSIONS_REQUEST_NOTIFICATIONS');
  Notifications.requestPermissionsAsync.mockRejectedValue(error);

  await expect(pushService.requestPermission()).rejects.toBe(error);
});

test('a foreground notification goes to the tray without a banner', async () => {
  expect(await handleNotification()).toMatchObject({
    shouldShowList: true,
    shouldShowBanner: false,
  });
});

test.each([
  ['a future reminder has a date trigger', 60_000, 'date'],
  ['a past reminder has an immediate trigger', -60_000, undefined],
])('%s', async (_, offsetMs, expectedType) => {
  await pushService.schedule('event-1', new Date(Date.now() + offsetMs), CONTENT);

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect([trigger.type, trigger.channelId]).toEqual([expectedType, 'alerts']);
});

test('schedule rejects when the system refuses the reminder', async () => {
  const error = createError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(error);

  await expect(pushService.schedule('event-1', new Date(), CONTENT)).rejects.toBe(error);
});

test('cancelScheduled skips the kept reminders', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'kept' },
    { identifier: 'moved' },
  ]);

  await pushService.cancelScheduled(['kept']);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['moved']]);
});

test('register returns the native token and platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'abc' });

  expect(await pushService.register()).toEqual({ token: 'abc', platform: 'ios' });
});

test.each(['E_REGISTRATION_FAILED', 'E_PROMISE_REPLACED'])(
  'register returns null when the token request fails with %s',
  async (code) => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(createError(code));

    expect(await pushService.register()).toBeNull();
  },
);

test('register returns null when the token request times out', async () => {
  jest.useFakeTimers();
  Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

  const device = pushService.register();
  await jest.runAllTimersAsync();

  expect(await device).toBeNull();
});

test('a start without a tap has no initial notification', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(null);

  expect(pushService.getInitialNotification()).toBeNull();
});

test('the tap that started the app is reported and then cleared', () => {
  const content = { title: 'Title', body: 'Body', data: { id: 'push-1', link: '/alerts' } };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: 'native-id', content } },
  });
  const handler = jest.fn();

  pushService.onOpen(handler);

  expect(handler).toHaveBeenCalledWith({ ...content.data, title: 'Title', body: 'Body' });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
