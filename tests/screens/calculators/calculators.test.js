import { screen } from 'expo-router/testing-library';

import { createPage, createQuote, QUOTES } from '../../support/fixtures';
import {
  press,
  renderApp,
  sendSocketEvent,
  server,
  stopServer,
  type,
} from '../../support/renderApp';

const getResult = () => screen.getByTestId('result');

async function openConverter() {
  await renderApp('/calculators');
  await press('Converter', 'tab');
}

test('profit follows the typed prices', async () => {
  await renderApp('/calculators');

  await type('Open price', '1,13889');
  await type('Close price', '1.13854');

  expect(getResult()).toHaveTextContent(/Loss−35.00USD/);
});

test('lots above 100 give a message and no result', async () => {
  await renderApp('/calculators');

  await type('Lots', '100.01');

  expect(screen.getByText('The maximum is 100.')).toBeOnTheScreen();
  expect(getResult()).not.toHaveTextContent(/USD/);
});

test('the stepper changes the lots', async () => {
  await renderApp('/calculators');

  await press('Fewer lots');

  expect(screen.getByLabelText('Lots')).toHaveDisplayValue('0.90');
});

test('the converter follows the live rate', async () => {
  await openConverter();

  await sendSocketEvent('quote', createQuote('EUR/USD', 1.1999, 1.2001));

  expect(getResult()).toHaveTextContent(/120.00USD/);
});

test('a missing rate gives a message', async () => {
  server
    .onGet('/quotes')
    .reply(200, createPage(QUOTES.filter(({ symbol }) => symbol === 'USD/JPY')));

  await openConverter();

  expect(screen.getByText('No price is available to convert EUR to USD.')).toBeOnTheScreen();
});

test('offline, the result says how old its rates are', async () => {
  await openConverter();

  await stopServer();

  expect(screen.getByText('Uses rates from 8 Jan, 13:42')).toBeOnTheScreen();
});

test('a link with a stop opens Position size', async () => {
  await renderApp('/calculators?symbol=USD%2FJPY&stopPips=30');

  expect(getResult()).toHaveTextContent(/0.50lots/);
});
