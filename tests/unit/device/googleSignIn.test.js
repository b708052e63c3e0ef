/** Runs the library's own JavaScript over a fake of its native module. */
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { TurboModuleRegistry } from 'react-native';

import { createGoogleSignIn } from '../../../src/services/device/googleSignIn';

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const googleModule = {
    getConstants: () => ({ SIGN_IN_CANCELLED: '12501', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' }),
    configure: async () => {},
  };
  return {
    ...registry,
    getEnforcing: (name) =>
      name === 'RNGoogleSignin' ? googleModule : registry.getEnforcing(name),
  };
});

const nativeModule = TurboModuleRegistry.getEnforcing('RNGoogleSignin');
const googleSignIn = createGoogleSignIn({ webClientId: 'web', iosClientId: 'ios' });

const createNativeError = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  nativeModule.signIn = jest.fn(async () => ({ idToken: 'id-token' }));
  nativeModule.signOut = jest.fn(async () => null);
});

test('a completed sign-in resolves to its ID token', async () => {
  expect(await googleSignIn.requestIdToken()).toBe('id-token');
});

test('the previous Google account is signed out before the dialog opens', async () => {
  nativeModule.signIn.mockImplementation(async () => ({
    idToken: nativeModule.signOut.mock.calls.length > 0 ? 'chosen-account' : 'previous-account',
  }));

  expect(await googleSignIn.requestIdToken()).toBe('chosen-account');
});

test.each([
  ['a cancelled dialog', '12501'],
  ['a dialog that is already open', 'ASYNC_OP_IN_PROGRESS'],
])('%s resolves to null', async (description, code) => {
  nativeModule.signIn.mockRejectedValue(createNativeError(code));

  expect(await googleSignIn.requestIdToken()).toBeNull();
});

test.each(['NULL_PRESENTER', 'SIGN_IN_ERROR'])('the native error %s rejects', async (code) => {
  nativeModule.signIn.mockRejectedValue(createNativeError(code));

  await expect(googleSignIn.requestIdToken()).rejects.toMatchObject({ code });
});

test('a phone without Play services rejects', async () => {
  const error = createNativeError('PLAY_SERVICES_NOT_AVAILABLE');
  jest.spyOn(GoogleSignin, 'hasPlayServices').mockRejectedValueOnce(error);

  await expect(googleSignIn.requestIdToken()).rejects.toBe(error);
});

test('a sign-in without an ID token rejects', async () => {
  nativeModule.signIn.mockResolvedValue({ idToken: null });

  await expect(googleSignIn.requestIdToken()).rejects.toThrow('no idToken');
});

test('a failed sign-out from Google is ignored', async () => {
  nativeModule.signOut.mockRejectedValue(createNativeError('8'));

  await expect(googleSignIn.signOut()).resolves.toBeUndefined();
});
