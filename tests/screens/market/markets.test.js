import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from 'expo-router/testing-library';

import { useSettingsStore } from '../../../src/stores/settingsStore';
import { socketServer } from '../../support/fakeSocket';
import { createPage, createQuote, INSTRUMENTS } from '../../support/fixtures';
import { createDayRange, createDayRangePage } from '../../support/overviewFixtures';
import {
  advanceTime,
  closeApp,
  press,
  renderApp,
  sendSocketEvent,
  server,
} from '../../support/renderApp';

function search(text) {
  fireEvent.changeText(screen.getByLabelText('Search symbol or currency'), text);
}

test('a row reads as one phrase', async () => {
  await renderApp('/markets');

  expect(
    screen.getByRole('button', { name: 'EUR/USD, bid 1.08412, ask 1.08420, −0.42% today' }),
  ).toBeOnTheScreen();
});

test('a row shows its spread in pips', async () => {
  await renderApp('/markets');

  expect(screen.getByTestId('spread:EUR/USD')).toHaveTextContent('0.8');
});

test('a row shows the change in pips', async () => {
  await renderApp('/markets');

  expect(screen.getByText('−0.42% · −45.7')).toBeOnTheScreen();
});

test.each([
  ['the same day widens', '2027-01-07T22:00:00Z', '1.08315'],
  ['the next day replaces', '2027-01-10T22:00:00Z', '1.08500'],
])('a D1 candle of %s the range', async (_, t, expectedLow) => {
  server.onGet('/day-ranges').reply(200, createDayRangePage([createDayRange('EUR/USD')]));
  await renderApp('/markets');

  await sendSocketEvent('candle', { symbol: 'EUR/USD', frame: 'D1', t, h: 1.09, l: 1.085 });

  expect(screen.getByTestId('low:EUR/USD')).toHaveTextContent(expectedLow);
  expect(screen.getByTestId('high:EUR/USD')).toHaveTextContent('1.09000');
});

test('the selected tab is kept after a restart', async () => {
  await renderApp('/markets');
  await press('Metals', 'tab');

  await closeApp();

  expect(useSettingsStore.getState().marketsTab).toBe('metal');
});

describe('sorting by change', () => {
  const sendChange = (symbol, changePct) =>
    sendSocketEvent('quote', createQuote(symbol, 1.2, 1.2001, { changePct }));
  const listSortedSymbols = () =>
    screen.UNSAFE_getByType(FlashList).props.data.map(({ symbol }) => symbol);

  beforeEach(async () => {
    await renderApp('/markets');
    await sendChange('GBP/USD', 0.5);
    await sendChange('EUR/USD', -1);
    await press('Sort by change, highest first');
  });

  test('a tick does not move a row', async () => {
    await sendChange('EUR/USD', 2);

    expect(listSortedSymbols()).toEqual(['GBP/USD', 'USD/JPY', 'EUR/USD']);
  });

  test('a second press reverses the order', async () => {
    await press('Sort by change, lowest first');

    expect(listSortedSymbols()).toEqual(['EUR/USD', 'USD/JPY', 'GBP/USD']);
  });
});

test('a tick updates the price', async () => {
  await renderApp('/markets');

  await sendSocketEvent('quote', createQuote('EUR/USD', 1.085, 1.08508));

  expect(screen.getByTestId('bid:EUR/USD')).toHaveTextContent('1.08500');
});

test('only the selected group is subscribed', async () => {
  await renderApp('/markets');

  fireEvent.press(screen.getByRole('tab', { name: 'Metals' }));

  expect([...socketServer.rooms]).toEqual(['quotes:XAU/USD']);
});

test.each([
  ['eurusd', 'EUR/USD'],
  ['EUR/USD', 'EUR/USD'],
  [' gold ', 'XAU/USD'],
  ['baht', 'USD/THB'],
])('searching "%s" finds %s', async (query, expectedSymbol) => {
  await renderApp('/markets');

  search(query);

  expect(screen.getAllByText(/^[A-Z]{3}\/[A-Z]{3}$/).map((text) => text.props.children)).toEqual([
    expectedSymbol,
  ]);
});

test('a search without matches shows the empty state', async () => {
  await renderApp('/markets');

  search('bitcoin');

  expect(screen.getByText('No instrument matches “bitcoin”')).toBeOnTheScreen();
});

test('Retry loads the rates after a timeout', async () => {
  server.onGet('/instruments').timeout();
  await renderApp('/markets');
  server.onGet('/instruments').reply(200, createPage(INSTRUMENTS));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();

  expect(screen.getByText('EUR/USD')).toBeOnTheScreen();
});
