import { fireEvent, screen } from 'expo-router/testing-library';

import { createPriceAlert, createReminder } from '../../support/alertFixtures';
import { createEvent, createRelease } from '../../support/eventFixtures';
import { createPage, NOW } from '../../support/fixtures';
import { createPairSummary } from '../../support/reactionFixtures';
import { advanceTime, press, renderApp, server } from '../../support/renderApp';

const BELL_LABEL = 'Remind me, Payrolls';
const formatTime = (minutes) => new Date(NOW + minutes * 60_000).toISOString();

async function renderPayrolls(path, minutesAhead, { alerts = [], settings } = {}) {
  const [event] = createRelease([{ time: formatTime(minutesAhead) }]);
  server.onGet('/events').reply(200, createPage([event]));
  server.onGet('/events/payrolls').reply(200, event);
  server.onGet('/alerts').reply(200, createPage(alerts));
  await renderApp(path, { signedIn: true, settings });
  await advanceTime();
}

const listCreations = () =>
  server.history.post.filter(({ url }) => url === '/alerts').map(({ data }) => JSON.parse(data));

beforeEach(() => {
  server.onPost('/alerts').reply(201, {});
  server.onDelete('/alerts/alert-1').reply(204);
});

test('the bell uses the timing that the sheet last saved', async () => {
  await renderPayrolls('/calendar', 90);
  fireEvent(screen.getByLabelText(BELL_LABEL), 'longPress');
  await advanceTime();
  await press('60 min', 'radio');
  await press('Set reminder');

  await press(BELL_LABEL, 'switch');

  expect(listCreations().map(({ leadMinutes }) => leadMinutes)).toEqual([60, 60]);
});

test('the bell shortens a lead time that has passed', async () => {
  const settings = { lastReminder: { leadMinutes: 60, sendsFigure: true } };
  await renderPayrolls('/calendar', 10, { settings });

  await press(BELL_LABEL, 'switch');

  expect(listCreations()).toEqual([
    { type: 'event', eventId: 'payrolls', leadMinutes: 5, sendsFigure: true },
  ]);
});

test('the bell removes a reminder that is set', async () => {
  await renderPayrolls('/calendar', 90, { alerts: [createReminder(createEvent())] });

  await press(BELL_LABEL, 'switch');

  expect(server.history.delete).toHaveLength(1);
});

test('the bell of a repeating reminder opens its sheet', async () => {
  const series = { repeats: true, upcomingEvents: [createEvent()] };
  const alerts = [createReminder(createEvent({ id: 'last-month' }), series)];
  await renderPayrolls('/calendar', 90, { alerts });

  await press(BELL_LABEL, 'switch');

  expect(screen.getByRole('switch', { name: 'Repeat for every release' })).toBeChecked();
  expect(server.history.delete).toEqual([]);
});

test('Tell me sets a spread alert for the charted pair', async () => {
  server.onGet('/events/payrolls/pairs').reply(200, createPage([createPairSummary('EUR/USD', 4)]));
  await renderPayrolls('/event/payrolls', -1);

  await press(/^Tell me/, 'switch');

  expect(listCreations()).toEqual([{ type: 'spread', eventId: 'payrolls', symbol: 'EUR/USD' }]);
});

test('a spread alert does not count as the reminder of its event', async () => {
  const spreadAlert = createPriceAlert({ type: 'spread', eventId: 'payrolls' });

  await renderPayrolls('/calendar', 10, { alerts: [spreadAlert] });

  expect(screen.getByRole('switch', { name: BELL_LABEL })).not.toBeChecked();
});
