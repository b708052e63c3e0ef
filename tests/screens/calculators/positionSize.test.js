import { screen } from 'expo-router/testing-library';

import { LIVE_ACCOUNT, mockAccounts } from '../../support/accounts';
import { createQuote } from '../../support/fixtures';
import { closeApp, press, renderApp, sendSocketEvent, type } from '../../support/renderApp';

const PATH = '/calculators?symbol=EUR%2FUSD&stopPips=40.5';
const getResult = () => screen.getByTestId('result');

async function openWithAccount(overrides, path = PATH) {
  mockAccounts([{ ...LIVE_ACCOUNT, ...overrides }]);
  await renderApp(path, { signedIn: true });
}

test('an equity of 100 gives no size, and names the account', async () => {
  await openWithAccount();

  expect(getResult()).toHaveTextContent(/the smallest, 0.01 lots, would risk 4.05 USD/);
  expect(screen.getByText('MT5 · 5104 2287')).toBeOnTheScreen();
});

test('the loss is converted at the stop price', async () => {
  await openWithAccount({ equity: '100000.00' }, '/calculators?symbol=USD%2FJPY&stopPips=200');
  await sendSocketEvent('quote', createQuote('USD/JPY', 152.36, 152.37));

  await type('Risk (%)', '2');

  expect(getResult()).toHaveTextContent(/1\.50lots/);
});

test('a margin above the free margin is shown with a warning', async () => {
  await openWithAccount({ equity: '10000.00', freeMargin: '900.00' });

  await sendSocketEvent('quote', createQuote('EUR/USD', 1.165, 1.165));

  expect(getResult()).toHaveTextContent(/0\.24lots[^]*Margin about 932\.00 USD/);
  expect(screen.getByText(/more than your free margin of 900.00 USD/)).toBeOnTheScreen();
});

test.each([
  ['81', /0\.20lots/],
  ['101', /more than the account’s 100\.00 USD/],
])('a risk of %s USD', async (amount, expected) => {
  await openWithAccount();
  await press('USD', 'tab');

  await type('Risk (USD)', amount);

  expect(getResult()).toHaveTextContent(expected);
});

test('a stop below a price of zero gives no size', async () => {
  await openWithAccount({}, '/calculators?stopPips=20000');

  expect(getResult()).toHaveTextContent(/below a price of zero/);
});

test('a guest has no default balance', async () => {
  await renderApp(PATH);

  expect(getResult()).toHaveTextContent(/Enter your balance/);
});

test('a guest’s balance is remembered after a restart', async () => {
  await renderApp(PATH);
  await type('Account balance', '10,000');
  await closeApp();

  await renderApp(PATH);

  expect(getResult()).toHaveTextContent(/0\.24lots/);
});

test.each([
  ['Profit', 'Open price', '1.15'],
  ['Pip', 'Lots', '0.33'],
  ['Converter', 'Amount', '77'],
  ['Position size', 'Stop loss (pips)', '12'],
])('%s keeps its input across a change of tab', async (tab, label, text) => {
  await renderApp('/calculators');
  await press(tab, 'tab');
  await type(label, text);

  await press(tab === 'Pip' ? 'Profit' : 'Pip', 'tab');
  await press(tab, 'tab');

  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('another instrument replaces a typed price', async () => {
  await renderApp('/calculators');
  await type('Open price', '1.15');

  await press(/^Instrument/);
  await press('USD/JPY', 'radio');

  expect(screen.getByLabelText('Open price')).toHaveDisplayValue('149.995');
});
