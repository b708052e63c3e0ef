import { screen } from 'expo-router/testing-library';

import { i18n } from '../../../src/i18n';
import { LIVE_ACCOUNT, mockAccounts } from '../../support/accounts';
import { press, renderApp, server, stopServer, type } from '../../support/renderApp';

beforeEach(() => mockAccounts([LIVE_ACCOUNT]));

test('a guest sees the sign-in prompt', async () => {
  await renderApp('/account');

  expect(screen.getByText(/^Sign in to open a demo or live account/)).toBeOnTheScreen();
});

test('the hub shows the balance', async () => {
  await renderApp('/account', { signedIn: true });

  expect(screen.getByLabelText('100.00 USD')).toBeOnTheScreen();
});

test.each(['/account', '/open-account?type=demo', '/funds'])(
  '%s shows the broker’s risk warning',
  async (path) => {
    await renderApp(path, { signedIn: true });

    expect(screen.getByText('You can lose money.')).toBeOnTheScreen();
  },
);

test('Deposit is disabled offline', async () => {
  await renderApp('/account', { signedIn: true });

  await stopServer();

  expect(screen.getByRole('button', { name: 'Deposit' })).toBeDisabled();
});

test('a demo account is requested with the chosen terms', async () => {
  server.onPost('/accounts').reply(201, LIVE_ACCOUNT);
  await renderApp('/open-account?type=demo', { signedIn: true });
  await press('MT4', 'tab');
  await press('50,000', 'radio');

  await press('Open demo account');

  expect(JSON.parse(server.history.post.find(({ url }) => url === '/accounts').data)).toEqual({
    type: 'demo',
    platform: 'MT4',
    currency: 'USD',
    leverage: 30,
    startingBalance: '50000.00',
  });
});

test('a demo balance below the limit is refused at its field', async () => {
  await renderApp('/open-account?type=demo', { signedIn: true });

  await type('Starting balance', '999');

  expect(screen.getByText('The minimum is 1,000.')).toBeOnTheScreen();
});

test('the account picker shows the status of an account that is not active', async () => {
  mockAccounts([LIVE_ACCOUNT, { ...LIVE_ACCOUNT, id: 'a2', status: 'closed', balance: '0.00' }]);
  await renderApp('/funds', { signedIn: true });

  await press(/100\.00 USD/);

  expect(screen.getByText('MT5 · 5104 2287 · Closed')).toBeOnTheScreen();
});

test('in French, Max fills the amount with a decimal comma', async () => {
  await renderApp('/funds?kind=withdrawal', { signedIn: true, settings: { language: 'fr' } });

  await press(i18n.t('funds.max'));

  expect(screen.getByDisplayValue('100,00')).toBeOnTheScreen();
});
