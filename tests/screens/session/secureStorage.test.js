/** expo-secure-store rejects when the keychain is locked or the keystore cannot use its key. */
import { act, screen } from 'expo-router/testing-library';

import { signOut } from '../../../src/services/session/session';
import { getUserId } from '../../../src/stores/sessionStore';
import { advanceTime, press, renderApp, server } from '../../support/renderApp';

const rejectCall = () => Promise.reject(new Error('User interaction is not allowed.'));

const listRevokedTokens = () => server.history.delete.map(({ headers }) => headers.Authorization);

test('the app starts as a guest when the session cannot be read', async () => {
  const secureStorage = { getItemAsync: rejectCall };

  await renderApp('/settings', { signedIn: true, services: { secureStorage } });

  expect(screen.getByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
});

test('a sign-in whose session cannot be stored shows an error and stays signed out', async () => {
  const { services } = await renderApp('/sign-in');
  services.secureStorage.setItemAsync = rejectCall;

  await press('Continue with Google');

  expect(screen.getByText(/sign-in didn’t finish/)).toBeOnTheScreen();
  expect(getUserId()).toBeFalsy();
});

test.each(['setItemAsync', 'deleteItemAsync'])(
  'sign-out ends the session on the phone and the server when %s fails',
  async (methodName) => {
    server.onDelete().reply(204);
    const { services } = await renderApp('/settings', { signedIn: true });
    services.secureStorage[methodName] = rejectCall;

    await act(() => signOut().catch(() => null));
    await advanceTime();

    expect(getUserId()).toBeFalsy();
    expect(listRevokedTokens()).toEqual(['Bearer token']);
  },
);

test('sign-out succeeds when getItemAsync fails', async () => {
  const { services } = await renderApp('/settings', { signedIn: true });
  services.secureStorage.getItemAsync = rejectCall;

  await act(signOut);

  expect(getUserId()).toBeFalsy();
});
