import * as Clipboard from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { LIVE_ACCOUNT, mockAccounts } from '../../support/accounts';
import { advanceTime, press, renderApp, server } from '../../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const REPLY_DELAY_MS = 2000;

async function requestPassword() {
  await renderApp('/account', { signedIn: true });
  await press('Platforms');
  await press('New trading password');
  await press('Create password');
}

beforeEach(() => {
  mockAccounts([LIVE_ACCOUNT]);
  server
    .onPost('/accounts/a1/password')
    .reply(
      () =>
        new Promise((resolve) =>
          setTimeout(resolve, REPLY_DELAY_MS, [200, { password: 'Secret-1' }]),
        ),
    );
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

test('a pending account is listed as being set up', async () => {
  mockAccounts([{ ...LIVE_ACCOUNT, status: 'pending', login: null, server: null }]);

  await renderApp('/platforms', { signedIn: true });

  expect(screen.getByText('We’re setting this account up.')).toBeOnTheScreen();
});

test('a new password is discarded after Done', async () => {
  await requestPassword();
  await advanceTime(REPLY_DELAY_MS);

  await press('Done');
  await press('New trading password');

  expect(screen.queryByText('Secret-1')).toBeNull();
});

test('a sheet closed during the request reopens with the password', async () => {
  await requestPassword();
  await press('Close');

  await advanceTime(REPLY_DELAY_MS);

  expect(screen.getByText('Secret-1')).toBeOnTheScreen();
});

describe('a password that arrives after leaving the screen', () => {
  beforeEach(async () => {
    await requestPassword();
    await press('Close');
    await press('Back');
    await advanceTime(REPLY_DELAY_MS);
  });

  test('is announced', () => {
    expect(screen.getByText('Your new trading password is ready')).toBeOnTheScreen();
  });

  test('is shown on returning', async () => {
    await press('Platforms');

    expect(screen.getByText('Secret-1')).toBeOnTheScreen();
  });
});

test('a lost reply warns that the password may have changed', async () => {
  server.onPost('/accounts/a1/password').timeout();

  await requestPassword();

  expect(screen.getByText(/^The password may already have changed/)).toBeOnTheScreen();
});
