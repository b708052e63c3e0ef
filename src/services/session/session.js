/** Signing in and out, and keeping the session in secure storage. */
import { useSessionStore } from '../stores/sessionStore';
import { createSession, deleteSession } from './authApi';
import { services } from './providedServices';
import { queryClient, USER_SCOPE } from './queryClient';

const SESSION_KEY = 'session';
const UNREVOKED_TOKENS_KEY = 'unrevokedTokens';

async function readSecureValue(key) {
  return JSON.parse(await services.secureStorage.getItemAsync(key));
}

function writeSecureValue(key, value) {
  return services.secureStorage.setItemAsync(key, JSON.stringify(value));
}

function removeUserQueries() {
  queryClient.removeQueries({ queryKey: [USER_SCOPE] });
  // The keys of the "My feed" lists hold the user's choices.
  queryClient.removeQueries({
    queryKey: ['news'],
    predicate: ({ queryKey }) => Boolean(queryKey[1]?.feedSymbol),
  });
}

export async function restoreSession() {
  const session = await readSecureValue(SESSION_KEY);
  if (session) useSessionStore.setState(session);
}

export async function saveUser(user) {
  const { token } = useSessionStore.getState();
  if (user.id !== useSessionStore.getState().user?.id) return;
  useSessionStore.setState({ user });
  await writeSecureValue(SESSION_KEY, { token, user });
}

/** Resolves to false when the user cancels Google's dialog. */
export async function signIn() {
  const idToken = await services.googleSignIn.requestIdToken();
  if (!idToken) return false;
  const { token, user } = await createSession(idToken);
  await writeSecureValue(SESSION_KEY, { token, user });
  if (user.id !== useSessionStore.getState().user?.id) removeUserQueries();
  useSessionStore.setState({ token, user, isExpired: false });
  queryClient.invalidateQueries({ queryKey: [USER_SCOPE] });
  return true;
}

/** Removes the session and the user's data from the phone, without calling the server. */
export async function clearSession() {
  useSessionStore.setState({ token: null, user: null, isExpired: false });
  removeUserQueries();
  await services.secureStorage.deleteItemAsync(SESSION_KEY);
}

/** Revokes the sessions that were signed out, and keeps for a retry those that got no answer. */
export async function revokeSignedOutSessions() {
  for (const token of (await readSecureValue(UNREVOKED_TOKENS_KEY)) ?? []) {
    try {
      await deleteSession(token);
    } catch (error) {
      if (error.reason !== 'unauthenticated') return;
    }
    const tokens = await readSecureValue(UNREVOKED_TOKENS_KEY);
    await writeSecureValue(
      UNREVOKED_TOKENS_KEY,
      tokens.filter((other) => other !== token),
    );
  }
}

/** Works offline: the server's session is revoked at the next connection. */
export async function signOut() {
  const tokens = (await readSecureValue(UNREVOKED_TOKENS_KEY)) ?? [];
  await writeSecureValue(UNREVOKED_TOKENS_KEY, [...tokens, useSessionStore.getState().token]);
  await clearSession();
  revokeSignedOutSessions();
  await services.googleSignIn.signOut();
}
