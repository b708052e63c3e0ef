import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { LIVE_ACCOUNT, mockAccounts } from '../../support/accounts';
import { createEvent } from '../../support/eventFixtures';
import { createPage, INSTRUMENTS, NOW } from '../../support/fixtures';
import { mockExposure, POSITION } from '../../support/positions';
import { advanceTime, press, renderApp, server } from '../../support/renderApp';

const EVENT_PATH = '/event/payrolls';

async function renderWithEvent(path, minutesAhead = 120) {
  const event = createEvent({ time: new Date(NOW + minutesAhead * 60_000).toISOString() });
  server.onGet('/events').reply(200, createPage([event]));
  server.onGet('/events/payrolls').reply(200, event);
  const result = await renderApp(path, { signedIn: true });
  await advanceTime();
  await advanceTime();
  return result;
}

beforeEach(() => mockExposure());

test.each([
  '±173 USD',
  '3.4% of equity',
  '−205 USD',
  'Your EUR/USD stop, 22 pips away, was within reach in 5 of 12',
  'Past releases replayed: 12. The past is no forecast.',
])('a coming event shows "%s"', async (text) => {
  await renderWithEvent(EVENT_PATH);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('without history, the card names the omitted position and gives no figure', async () => {
  const emptySample = { sampleSize: 0, typical: null, worst: null, positions: [], stops: [] };
  mockExposure({ ...emptySample, omittedPositions: [POSITION] });

  await renderWithEvent(EVENT_PATH);

  expect(screen.getByText('Left out for lack of data: EUR/USD.')).toBeOnTheScreen();
  expect(screen.queryByText('Worst')).toBeNull();
});

test('the cards of more than two accounts are shown on request', async () => {
  mockAccounts(['a1', 'a2', 'a3'].map((id) => ({ ...LIVE_ACCOUNT, id, positionCount: 1 })));
  await renderWithEvent(EVENT_PATH);
  expect(screen.getAllByText('Your exposure').length).toBe(2);

  await press('Show more');

  expect(screen.getAllByText('Your exposure').length).toBe(3);
});

test('a released event shows no exposure', async () => {
  await renderWithEvent(EVENT_PATH, -1);

  expect(screen.queryByText('Your exposure')).toBeNull();
});

test('the Dashboard gives the typical result in one line', async () => {
  await renderWithEvent('/');

  expect(screen.getByText('1 open position · typically ±173 USD')).toBeOnTheScreen();
});

test('a live event opens MT5 at the platform’s encoded symbol', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const instruments = INSTRUMENTS.map((instrument) => ({
    ...instrument,
    platformSymbol: 'EURUSD#',
  }));
  server.onGet('/instruments').reply(200, createPage(instruments));
  await renderWithEvent(EVENT_PATH, -1);

  await press('Open in MT4/5');

  expect(openURL).toHaveBeenCalledWith(
    'metatrader5://trade/EURUSD%23?login=51042287&server=Broker-Live',
  );
});

test('Open in MetaTrader offers a demo to a client without an account', async () => {
  mockAccounts([]);
  const { router } = await renderWithEvent(EVENT_PATH, -1);

  await press('Open in MT4/5');
  await press('Open Demo');

  expect(router.getPathnameWithParams()).toBe('/open-account?type=demo');
});

test('Open in MetaTrader offers no demo when the accounts cannot be loaded', async () => {
  await renderWithEvent(EVENT_PATH, -1);
  server.onGet('/accounts').networkError();

  await press('Open in MT4/5');

  expect(screen.getByText(/connection/i)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open Demo' })).toBeNull();
});
