import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import Toast from 'react-native-toast-message';

import { signOut } from '../../../src/services/session/session';
import { useSettingsStore } from '../../../src/stores/settingsStore';
import { createAlertEvent } from '../../support/alertFixtures';
import { createFakePushService } from '../../support/fakePushService';
import { createPage } from '../../support/fixtures';
import { advanceTime, renderApp, server } from '../../support/renderApp';

const NOTIFICATION = { id: 'push-1', link: '/markets', title: 'EUR/USD rose', body: 'To 1.09' };

function replyWithSchedule(fireMinutesAhead) {
  const fireAt = createAlertEvent(fireMinutesAhead).time;
  const events = [createAlertEvent(fireMinutesAhead + 15)];
  server.onGet('/alerts/schedule').reply(200, createPage([{ fireAt, leadMinutes: 15, events }]));
  return fireAt;
}

async function renderPhone(options) {
  const pushService = createFakePushService({ permission: 'granted', ...options });
  await renderApp('/alerts', { signedIn: true, services: { pushService } });
  await advanceTime();
  return pushService;
}

async function returnToForeground() {
  await act(async () =>
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener('active')),
  );
  await advanceTime();
}

beforeEach(() => {
  AppState.addEventListener.mockClear();
  server.onGet('/alerts').reply(200, createPage([]));
  server.onPost('/devices').reply(204);
  server.onDelete('/devices/current').reply(204);
  replyWithSchedule(60);
});

afterEach(() => jest.restoreAllMocks());

test('a phone with a token registers it and schedules nothing', async () => {
  const pushService = await renderPhone();

  const request = server.history.post.find(({ url }) => url === '/devices');
  expect(JSON.parse(request.data)).toEqual({ token: 'device-token', platform: 'ios' });
  expect(pushService.scheduled).toEqual([]);
});

test('a repeated push makes one toast', async () => {
  const pushService = await renderPhone();
  const showToast = jest.spyOn(Toast, 'show');

  await act(async () => [NOTIFICATION, NOTIFICATION].forEach(pushService.receive));

  expect(showToast).toHaveBeenCalledTimes(1);
});

test('a tap on the toast opens the link', async () => {
  const pushService = await renderPhone();
  await act(async () => pushService.receive(NOTIFICATION));

  fireEvent.press(screen.getByText(NOTIFICATION.title));
  await advanceTime();

  expect(screen).toHavePathname('/markets');
});

test('the notification that starts the app opens its link', async () => {
  await renderPhone({ initialNotification: NOTIFICATION });

  expect(screen).toHavePathname('/markets');
});

test('a push after sign-out is not shown', async () => {
  const pushService = await renderPhone();
  await act(signOut);

  await act(async () => pushService.receive(NOTIFICATION));

  expect(screen.queryByText(NOTIFICATION.title)).toBeNull();
});

test('a denial is shown until the user allows notifications in the system settings', async () => {
  const pushService = await renderPhone({ permission: 'denied' });
  expect(screen.getByText(/Notifications are blocked/)).toBeOnTheScreen();

  pushService.permission = 'granted';
  await returnToForeground();

  expect(screen.queryByText(/Notifications are blocked/)).toBeNull();
});

test('switching push off unregisters the device and is shown', async () => {
  await renderPhone();

  await act(async () => useSettingsStore.setState({ pushEnabled: false }));
  await advanceTime();

  expect(server.history.delete.map(({ url }) => url)).toEqual(['/devices/current']);
  expect(screen.getByText(/Push notifications are off/)).toBeOnTheScreen();
});

test('a phone without a token schedules its reminders', async () => {
  const pushService = await renderPhone({ device: null });

  expect(pushService.scheduled).toMatchObject([
    { eventId: 'event-1', title: 'In 15 min: USD Payrolls' },
  ]);
});

test('a local reminder follows a moved event on return to the foreground', async () => {
  const pushService = await renderPhone({ device: null });
  const fireAt = replyWithSchedule(24 * 60);

  await returnToForeground();

  expect(pushService.scheduled).toMatchObject([{ fireAt }]);
});

test('local reminders are cancelled when the phone gets a token', async () => {
  const pushService = await renderPhone({ device: null });
  pushService.register = async () => ({ token: 'late-token', platform: 'ios' });

  await returnToForeground();

  expect(pushService.scheduled).toEqual([]);
});

test('sign-out removes scheduled and displayed notifications', async () => {
  const pushService = await renderPhone({ device: null });

  await act(signOut);
  await advanceTime();

  expect(pushService.scheduled).toEqual([]);
  expect(pushService.dismissAll).toHaveBeenCalled();
});
