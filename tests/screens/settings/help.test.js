import * as Clipboard from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { press, renderApp, server } from '../../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const CONTACTS = { email: 'help@broker.example', phone: '+44 20 7946 0000', url: null };

beforeEach(() => {
  server.onGet('/support-contacts').reply(200, CONTACTS);
});

test.each(['/settings', '/account'])('%s links a guest to Help', async (path) => {
  await renderApp(path);

  await press('Help');

  expect(screen).toHavePathname('/help');
});

test('only the configured contacts are listed', async () => {
  await renderApp('/help');

  expect(screen.getAllByRole('link')).toHaveLength(2);
});

test.each([
  [/^Email us/, 'mailto:help@broker.example'],
  [/^Call us/, 'tel:+442079460000'],
])('%s opens %s', async (name, expectedUrl) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('/help');

  await press(name, 'link');

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('a contact that no app opens is copied', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler for mailto:'));
  await renderApp('/help');

  await press(/^Email us/, 'link');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('help@broker.example');
});

test('Delete account data is the last row of Settings', async () => {
  await renderApp('/settings', { signedIn: true });

  expect(screen.getAllByRole('button').at(-1)).toHaveTextContent('Delete account data');
});
