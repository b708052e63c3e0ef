import { screen } from 'expo-router/testing-library';

import { i18n } from '../../../src/i18n';
import { createPage, createQuote, INSTRUMENTS, QUOTES } from '../../support/fixtures';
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

test('the first live quote replaces the prefill from the stored one', async () => {
  await renderApp('/calculators');

  await sendSocketEvent('quote', createQuote('EUR/USD', 1.2, 1.2001));

  expect(screen.getByLabelText('Open price')).toHaveDisplayValue('1.20000');
});

test('later quotes do not change the prefill', async () => {
  await renderApp('/calculators');
  await sendSocketEvent('quote', createQuote('EUR/USD', 1.2, 1.2001));

  await sendSocketEvent('quote', createQuote('EUR/USD', 1.3, 1.3001));

  expect(screen.getByLabelText('Open price')).toHaveDisplayValue('1.20000');
});

test('a quote does not replace a typed price', async () => {
  await renderApp('/calculators');
  await type('Open price', '1.15');

  await sendSocketEvent('quote', createQuote('EUR/USD', 1.2, 1.2001));

  expect(screen.getByLabelText('Open price')).toHaveDisplayValue('1.15');
});

test('a pip value below 0.01 shows its first significant digit', async () => {
  const instrument = { ...INSTRUMENTS[0], symbol: 'USD/HUF' };
  server.onGet('/instruments').reply(200, createPage([instrument]));
  server.onGet('/quotes').reply(200, createPage([createQuote('USD/HUF', 330, 330)]));
  await renderApp('/calculators');
  await press('Pip', 'tab');

  await type('Lots', '0.1');

  expect(getResult()).toHaveTextContent(/0\.003USD/);
});

test('in French, the prefill and the stepper use the decimal comma', async () => {
  await renderApp('/calculators', { settings: { language: 'fr' } });
  const lotsField = screen.getByDisplayValue('1,00');

  await press(i18n.t('calculators.fewerLots'));

  expect(lotsField).toHaveDisplayValue('0,90');
});

test('the converter reads a group separator of the language', async () => {
  await openConverter();
  await sendSocketEvent('quote', createQuote('EUR/USD', 1.1999, 1.2001));

  await type('Amount', '1,000');

  expect(getResult()).toHaveTextContent(/1,200.00USD/);
});

test('the converter accepts four decimals once a metal is chosen', async () => {
  await openConverter();
  await type('Amount', '0.0245');

  await press(/^From/);
  await press('XAU', 'radio');

  expect(screen.queryByText(/^Too many decimal places/)).toBeNull();
  expect(getResult()).toHaveTextContent(/\d\.\d\dUSD/);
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

test('offline, the result shows the time of its rates', async () => {
  await openConverter();

  await stopServer();

  expect(screen.getByText('Uses rates from 8 Jan, 13:42')).toBeOnTheScreen();
});
