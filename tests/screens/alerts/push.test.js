import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Linking } from 'react-native';

import { MAX_REFETCH_DELAY_MS } from '../../../src/services/cache/liveUpdates';
import { signOut } from '../../../src/services/session/session';
import { showSuccess } from '../../../src/services/shell/feedback';
import { useSettingsStore } from '../../../src/stores/settingsStore';
import { createAlertEvent } from '../../support/alertFixtures';
import { createFakePushService } from '../../support/fakePushService';
import { socketServer } from '../../support/fakeSocket';
import { createPage } from '../../support/fixtures';
import { advanceTime, closeApp, renderApp, sendSocketEvent, server } from '../../support/renderApp';

const NOTIFICATION = { id: 'push-1', link: '/markets', title: 'EUR/USD rose', body: 'To 1.09' };

function replyWithSchedule(fireMinutesAhead) {
  const fireAt = createAlertEvent(fireMinutesAhead).time;
  const events = [createAlertEvent(fireMinutesAhead + 15)];
  const reminder = { fireAt, events, title: 'Reminder title', body: 'Reminder body' };
  server.onGet('/alerts/schedule').reply(200, createPage([reminder]));
  return fireAt;
}

async function renderPhone(options, path = '/alerts') {
  const pushService = createFakePushService({ permission: 'granted', ...options });
  await renderApp(path, { signedIn: true, services: { pushService } });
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

const countRegistrations = () => server.history.post.filter(({ url }) => url === '/devices').length;

test.each([
  ['the same token after an hour', 1, 'device-token', 1],
  ['the same token after a day', 24, 'device-token', 2],
  ['a new token', 1, 'new-token', 2],
])('a start with %s', async (_, hours, token, expectedRegistrationCount) => {
  await renderPhone();
  await closeApp();
  jest.setSystemTime(Date.now() + hours * 3_600_000);

  await renderPhone({ device: { token, platform: 'ios' } });

  expect(countRegistrations()).toBe(expectedRegistrationCount);
});

test('a token is registered again after the reply to its removal was lost', async () => {
  await renderPhone();
  server.onDelete('/devices/current').timeout();

  for (const pushEnabled of [false, true]) {
    await act(async () => useSettingsStore.setState({ pushEnabled }));
    await advanceTime();
  }

  expect(countRegistrations()).toBe(2);
});

async function waitForNextToast(durationMs) {
  await advanceTime(durationMs);
  await advanceTime(400);
}

const queryToast = (title) => screen.queryByText(title, { includeHiddenElements: false });

test('a repeated push makes one toast', async () => {
  const pushService = await renderPhone();
  await act(async () => [NOTIFICATION, NOTIFICATION].forEach(pushService.receive));
  expect(queryToast(NOTIFICATION.title)).toBeOnTheScreen();

  await waitForNextToast(6000);

  expect(queryToast(NOTIFICATION.title)).toBeNull();
});

test('simultaneous pushes are shown in turn', async () => {
  const pushService = await renderPhone();
  const secondNotification = { ...NOTIFICATION, id: 'push-2', title: 'USD/JPY fell' };
  await act(async () => [NOTIFICATION, secondNotification].forEach(pushService.receive));
  expect(queryToast(NOTIFICATION.title)).toBeOnTheScreen();

  await waitForNextToast(6000);

  expect(queryToast(secondNotification.title)).toBeOnTheScreen();
});

test('a push that another toast replaces is shown again', async () => {
  const pushService = await renderPhone();
  await act(async () => pushService.receive(NOTIFICATION));
  await act(async () => showSuccess('Saved'));

  await waitForNextToast(3000);

  expect(queryToast(NOTIFICATION.title)).toBeOnTheScreen();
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
    { eventId: 'event-1', title: 'Reminder title', body: 'Reminder body' },
  ]);
});

test('a local reminder follows a moved event on return to the foreground', async () => {
  const pushService = await renderPhone({ device: null });
  const fireAt = replyWithSchedule(24 * 60);

  await returnToForeground();

  expect(pushService.scheduled).toMatchObject([{ fireAt }]);
});

test('a local reminder follows an event that moves while the app is open', async () => {
  const pushService = await renderPhone({ device: null });
  const fireAt = replyWithSchedule(24 * 60);

  await sendSocketEvent('calendar', { items: [], truncated: true });
  await advanceTime(MAX_REFETCH_DELAY_MS);
  await advanceTime();

  expect(socketServer.rooms).toContain('calendar');
  expect(pushService.scheduled).toMatchObject([{ fireAt }]);
});

test.each([
  ['another event’s figure', { id: 'event-2', actual: '1K' }, 0],
  ['a scheduled event that moves into the past', {}, 1],
])('the local schedule after %s', async (_, overrides, expectedRequestCount) => {
  await renderPhone({ device: null });
  server.resetHistory();

  await sendSocketEvent('calendar', { items: [createAlertEvent(-1, overrides)] });
  await advanceTime(MAX_REFETCH_DELAY_MS);

  expect(server.history).toHaveLength(expectedRequestCount);
});

test('a local reminder that the system has yet to fire survives the sent update', async () => {
  replyWithSchedule(0.1);
  const pushService = await renderPhone({ device: null });
  const schedule = jest.spyOn(pushService, 'schedule');
  await advanceTime(7000);

  await sendSocketEvent('changed', { resource: 'alerts' });
  await advanceTime();

  expect(pushService.scheduled).toHaveLength(1);
  expect(schedule).not.toHaveBeenCalled();
});

test('a local reminder is shown at once when its event moves within the lead time', async () => {
  const pushService = await renderPhone({ device: null });
  const fireAt = replyWithSchedule(-5);

  await sendSocketEvent('changed', { resource: 'alerts' });
  await advanceTime();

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

describe('the switch in Settings', () => {
  const getSwitch = () => screen.getByRole('switch', { name: 'Push notifications' });

  async function switchOn() {
    fireEvent(getSwitch(), 'valueChange', true);
    await advanceTime();
  }

  test('is off until the permission dialog that it opens is accepted', async () => {
    await renderPhone({ permission: 'undetermined' }, '/settings');
    expect(getSwitch()).not.toBeChecked();

    await switchOn();

    expect(getSwitch()).toBeChecked();
  });

  test('stays off and shows the reason when the dialog is denied', async () => {
    await renderPhone({ permission: 'undetermined', answer: 'denied' }, '/settings');

    await switchOn();

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText(/Notifications are blocked/)).toBeOnTheScreen();
  });

  test('opens the system settings after a denial', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderPhone({ permission: 'denied' }, '/settings');

    await switchOn();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('still works after a failed permission request', async () => {
    const pushService = await renderPhone({ permission: 'undetermined' }, '/settings');
    pushService.requestPermission.mockRejectedValueOnce(new Error('Request failed'));
    await switchOn();

    await switchOn();

    expect(getSwitch()).toBeChecked();
  });
});
