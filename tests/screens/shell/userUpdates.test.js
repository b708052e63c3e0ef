import { screen } from 'expo-router/testing-library';

import { createPriceAlert } from '../../support/alertFixtures';
import { createPage } from '../../support/fixtures';
import {
  advanceTime,
  press,
  renderApp,
  sendSocketEvent,
  server,
  startServer,
  stopServer,
} from '../../support/renderApp';

const ALERT = createPriceAlert();
const listRequestedPaths = () => server.history.get.map(({ url }) => url);

beforeEach(async () => {
  server.onGet('/alerts').reply(200, createPage([ALERT]));
  server.onGet('/notifications').reply(200, { ...createPage([]), unreadCount: 0 });
  await renderApp('/alerts', { signedIn: true });
  server.onGet('/alerts').reply(200, createPage([{ ...ALERT, active: false }]));
  server.resetHistory();
});

test('the focused screen shows what changed while the socket was closed', async () => {
  await stopServer();
  await startServer();

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a covered screen refetches the user’s data only when it is shown again', async () => {
  await press('Notifications');
  await stopServer();
  await startServer();
  expect(listRequestedPaths()).not.toContain('/alerts');

  await press('Back');

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a patch switches a fired alert off without a request', async () => {
  const patch = { items: [{ id: ALERT.id, active: false }] };

  await sendSocketEvent('changed', { resource: 'alerts', patch });
  await advanceTime();

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(listRequestedPaths()).toEqual([]);
});
