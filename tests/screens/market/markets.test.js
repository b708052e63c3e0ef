import { fireEvent, screen } from 'expo-router/testing-library';

import { socketServer } from '../../support/fakeSocket';
import { createPage, createQuote, INSTRUMENTS } from '../../support/fixtures';
import { advanceTime, renderApp, sendSocketEvent, server } from '../../support/renderApp';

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

  expect(screen.getByText('Spread 0.8')).toBeOnTheScreen();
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
