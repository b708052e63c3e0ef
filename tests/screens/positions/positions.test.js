import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { LIVE_ACCOUNT, mockAccounts } from '../../support/accounts';
import { createQuote, NOW } from '../../support/fixtures';
import { mockPositions, POSITION } from '../../support/positions';
import { advanceTime, press, renderApp, sendSocketEvent } from '../../support/renderApp';

async function openHub() {
  await renderApp('/account', { signedIn: true });
  await advanceTime();
}

test('the hub shows the figures of a reading that is newer than the quote', async () => {
  mockPositions([POSITION]);

  await openHub();

  expect(screen.getByLabelText('5,090.00 USD')).toBeOnTheScreen();
  expect(screen.getByText('255%')).toBeOnTheScreen();
  expect(screen.getByText('As of 13:42:01')).toBeOnTheScreen();
  expect(screen.getByText('SL 1.08000 · TP 1.09000')).toBeOnTheScreen();
});

test('equity, profit and free margin move with a newer quote', async () => {
  mockPositions([POSITION]);
  await openHub();
  const ts = new Date(NOW + 2000).toISOString();

  await sendSocketEvent('quote', createQuote('EUR/USD', 1.08112, 1.0812, { ts }));

  expect(screen.getByLabelText('4,950.00 USD')).toBeOnTheScreen();
  expect(screen.getByLabelText('Floating profit −50.00')).toBeOnTheScreen();
  expect(screen.getByText('2,950.00')).toBeOnTheScreen();
});

test('an old reading is dated and grey', async () => {
  mockPositions([POSITION], { readAt: '2027-01-07T09:00:00Z' });

  await openHub();

  const { color } = screen.getByText('Balance').props.style.flat()[0];
  expect(screen.getByText('As of 7 Jan, 09:00')).toBeOnTheScreen();
  expect(screen.getByText('5,000.00')).toHaveStyle({ color });
});

test('a position outside the catalogue is listed, with its missing stop loss', async () => {
  mockPositions([{ ...POSITION, symbol: 'US500', isInCatalogue: false, stopLoss: null }]);

  await openHub();

  expect(screen.getByText('US500')).toBeOnTheScreen();
  expect(screen.getByText('No stop loss')).toBeOnTheScreen();
});

test('a bridge without positions gives the balance, and no claim that none is open', async () => {
  mockPositions(null, { equity: null, margin: null });

  await openHub();

  expect(screen.getByLabelText('5,000.00 USD')).toBeOnTheScreen();
  expect(screen.getByText('See this account’s positions in MetaTrader.')).toBeOnTheScreen();
});

test('a failed request for positions leaves the account on screen', async () => {
  mockAccounts([LIVE_ACCOUNT]);

  await openHub();

  expect(screen.getByLabelText('100.00 USD')).toBeOnTheScreen();
  expect(screen.getByText('Couldn’t load your positions')).toBeOnTheScreen();
});

test('selecting another account hides the positions of the first', async () => {
  mockPositions([POSITION], {}, [{ ...LIVE_ACCOUNT, id: 'a2', type: 'demo', login: '90010001' }]);
  await openHub();

  await press(/9001 0001/);

  expect(screen.queryByText('Buy 0.50 at 1.08212')).toBeNull();
  expect(screen.getByText('1 open position')).toBeOnTheScreen();
});

test('positions and equity are not stored on the phone', async () => {
  mockPositions([POSITION]);
  await openHub();

  await advanceTime(5000);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).toContain('EUR/USD');
  expect(JSON.stringify(entries)).not.toMatch(/5090|EURUSD\.pro/);
});
