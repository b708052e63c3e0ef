import * as Clipboard from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { LIVE_ACCOUNT, mockAccounts } from '../../support/accounts';
import { press, renderApp, server, stopServer, type } from '../../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

beforeEach(() => mockAccounts([LIVE_ACCOUNT]));

test('a guest is told what signing in gives', async () => {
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

  expect(JSON.parse(server.history.post.at(-1).data)).toEqual({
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

test('a platform card opens this phone’s store', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('/platforms');

  await press(/^Get MetaTrader 5/, 'link');

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/app/id413251709',
      android: 'https://play.google.com/store/apps/details?id=net.metaquotes.metatrader5',
    }),
  );
});

test('the login can be copied', async () => {
  await renderApp('/platforms', { signedIn: true });

  await press('Copy Login');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('51042287');
});

test('a new trading password is shown once', async () => {
  server.onPost('/accounts/a1/password').reply(200, { password: 'Secret-1' });
  await renderApp('/platforms', { signedIn: true });
  await press('New trading password');
  await press('Create password');
  expect(screen.getByText('Secret-1')).toBeOnTheScreen();

  await press('Done');
  await press('New trading password');

  expect(screen.queryByText('Secret-1')).toBeNull();
});
