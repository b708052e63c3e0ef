import * as Notifications from 'expo-notifications';

import { pushService } from '../../../src/services/device/pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await pushService.getPermission()).toBe(expectedPermission);
});

test('register returns the native token and platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'abc' });

  expect(await pushService.register()).toEqual({ token: 'abc', platform: 'ios' });
});

test('register returns null when the token request fails', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No Play services'));

  expect(await pushService.register()).toBeNull();
});

test('register returns null when the token request never ends', async () => {
  jest.useFakeTimers();
  Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

  const device = pushService.register();
  await jest.runAllTimersAsync();

  expect(await device).toBeNull();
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
