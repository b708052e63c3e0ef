import { fireEvent, screen } from 'expo-router/testing-library';

import { createAlertEvent, createPriceAlert, createReminder } from '../../support/alertFixtures';
import { createPage } from '../../support/fixtures';
import { advanceTime, closeApp, press, renderApp, server, type } from '../../support/renderApp';

const MOVE_ALERT = createPriceAlert({
  type: 'move',
  condition: null,
  price: null,
  pips: 20,
  windowMinutes: 5,
  note: 'Check the news',
});

function renderAlerts(...alerts) {
  server.onGet('/alerts').reply(200, createPage(alerts));
  return renderApp('/alerts', { signedIn: true });
}

const listSentBodies = (method) =>
  server.history[method]
    .filter(({ url }) => url.startsWith('/alerts'))
    .map(({ data }) => JSON.parse(data));

beforeEach(() => {
  server.onPost('/alerts').reply(201, {});
  server.onPatch('/alerts/alert-1').reply(200, {});
});

test('a move alert is created with its pips, window and note', async () => {
  await renderAlerts();
  await press('New price alert');
  await press('EUR/USD', 'radio');
  await press('Sharp move', 'tab');

  await press('50', 'radio');
  await press('15 min', 'tab');
  await type('Note (optional)', 'Close half');
  await press('Create alert');

  expect(listSentBodies('post')).toEqual([
    { type: 'move', symbol: 'EUR/USD', pips: 50, windowMinutes: 15, note: 'Close half' },
  ]);
});

test('a move that has already happened is refused at the field', async () => {
  const refusal = { reason: 'move_already_reached', details: { pips: 25 } };
  server.onPatch('/alerts/alert-1').reply(422, refusal);
  await renderAlerts(MOVE_ALERT);
  await press(/^Edit EUR\/USD, Moves 20 pips within 5 min/);

  await press('Save');

  expect(screen.getByText(/^The bid has already moved this far/)).toBeOnTheScreen();
});

test('a note can be removed', async () => {
  await renderAlerts(MOVE_ALERT);
  await press(/^Edit EUR\/USD/);

  await type('Note (optional)', '');
  await press('Save');

  expect(listSentBodies('patch')).toEqual([{ pips: 20, windowMinutes: 5, note: '' }]);
});

test('a news alert needs an instrument or a keyword', async () => {
  await renderAlerts();
  await press('News alert');

  await press('Create alert');

  expect(screen.getByText('Choose an instrument or enter a word.')).toBeOnTheScreen();
  expect(listSentBodies('post')).toEqual([]);
});

test('a news alert is created for the chosen instruments', async () => {
  await renderAlerts();
  await press('News alert');

  await press(/^Instruments/);
  await press('EUR/USD', 'checkbox');
  await press('Done');
  await press('Create alert');

  expect(listSentBodies('post')).toEqual([{ type: 'news', symbols: ['EUR/USD'], keyword: '' }]);
});

test('a reminder can repeat for its series', async () => {
  await renderAlerts(createReminder(createAlertEvent(120)));
  await press(/^Edit Payrolls/);

  fireEvent(screen.getByRole('switch', { name: 'Repeat for every release' }), 'valueChange', true);
  await advanceTime();
  await press('Save');

  expect(listSentBodies('patch')).toEqual([{ leadMinutes: 15, sendsFigure: false, repeats: true }]);
});

test('a repeating reminder can be edited while no release is listed', async () => {
  await renderAlerts(createReminder(createAlertEvent(-120), { repeats: true }));
  await press(/^Edit Payrolls/);

  await press('60 min', 'radio');
  await press('Save');

  expect(listSentBodies('patch')).toEqual([{ leadMinutes: 60, sendsFigure: false }]);
});

test('alerts are readable after a restart without a network', async () => {
  await renderAlerts(MOVE_ALERT);
  await advanceTime(6000);
  await closeApp();
  server.onGet('/alerts').networkError();

  await renderApp('/alerts', { signedIn: true });

  expect(screen.getByText('Moves 20 pips within 5 min')).toBeOnTheScreen();
});
