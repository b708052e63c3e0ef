import { screen } from 'expo-router/testing-library';

import { createPage, NOW } from '../../support/fixtures';
import { advanceTime, press, renderApp, sendSocketEvent, server } from '../../support/renderApp';

const ENTRY = {
  id: 'entry-1',
  title: 'EUR/USD rose above 1.09000',
  body: 'The bid reached 1.09002.',
  link: '/chart/EURUSD',
  read: false,
  createdAt: new Date(NOW).toISOString(),
};

let entries;

beforeEach(() => {
  entries = [];
  server.onGet('/notifications').reply(() => {
    const unreadCount = entries.filter(({ read }) => !read).length;
    return [200, { ...createPage(entries), unreadCount }];
  });
  server.onPost('/notifications/entry-1/read').reply(() => {
    entries = [{ ...ENTRY, read: true }];
    return [204];
  });
});

test('the bell counts a notification as it arrives', async () => {
  await renderApp('/alerts', { signedIn: true });

  entries = [ENTRY];
  await sendSocketEvent('changed', { resource: 'notifications' });
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Notifications, unread: 1' })).toBeOnTheScreen();
});

test('the bell takes its count from a patch, without a request', async () => {
  await renderApp('/alerts', { signedIn: true });
  server.resetHistory();

  await sendSocketEvent('changed', { resource: 'notifications', patch: { unreadCount: 2 } });
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Notifications, unread: 2' })).toBeOnTheScreen();
  expect(server.history).toHaveLength(0);
});

test('an open inbox lists the entry of a patch', async () => {
  await renderApp('/alerts', { signedIn: true });
  await press('Notifications');

  entries = [ENTRY];
  await sendSocketEvent('changed', { resource: 'notifications', patch: { unreadCount: 1 } });
  await advanceTime();

  expect(screen.getByRole('button', { name: /EUR\/USD rose/ })).toBeOnTheScreen();
});

test('opening the inbox marks an entry as read and keeps its mark for the visit', async () => {
  entries = [ENTRY];

  await renderApp('/inbox', { signedIn: true });
  await advanceTime();

  expect(entries[0].read).toBe(true);
  expect(screen.getByRole('button', { name: /^New, EUR\/USD rose/ })).toBeOnTheScreen();
});

test('an entry opens its link', async () => {
  entries = [ENTRY];
  await renderApp('/inbox', { signedIn: true });

  await press(/EUR\/USD rose/);

  expect(screen).toHavePathname('/chart/EURUSD');
});
