import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

import { LIVE_ACCOUNT, mockAccounts } from '../../support/accounts';
import { press, renderApp } from '../../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

let openURL;

beforeEach(() => {
  openURL = jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true);
  mockAccounts([{ ...LIVE_ACCOUNT, server: 'Broker Live' }]);
});

test.each(['/account', '/platforms'])('%s opens MT5 at the account', async (path) => {
  await renderApp(path, { signedIn: true });

  await press('Open in MT5');

  expect(openURL.mock.calls).toEqual([
    ['metatrader5://account?login=51042287&server=Broker%20Live'],
  ]);
});

test('without MT5 installed, its store page opens', async () => {
  openURL.mockRejectedValueOnce(new Error('No app handles the URL.'));
  await renderApp('/account', { signedIn: true });

  await press('Open in MT5');

  expect(openURL).toHaveBeenLastCalledWith(expect.stringMatching(/id413251709|metatrader5$/));
});

test('an MT4 account copies the login and opens the store page', async () => {
  mockAccounts([{ ...LIVE_ACCOUNT, platform: 'MT4' }]);
  await renderApp('/account', { signedIn: true });

  await press('Open in MT4');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('51042287');
  expect(openURL).toHaveBeenLastCalledWith(expect.stringMatching(/id496212596|metatrader4$/));
});
