/** Signing in and out, and keeping the session in secure storage. */
import { useAccountStore } from '../../stores/accountStore';
import { useCalculatorStore } from '../../stores/calculatorStore';
import { useCalendarFilterStore } from '../../stores/calendarFilterStore';
import { deleteDrawings } from '../../stores/drawingStore';
import { useNewsStore } from '../../stores/newsStore';
import { getUserId, useSessionStore } from '../../stores/sessionStore';
import { useSubmissionStore } from '../../stores/submissionStore';
import { createSession, deleteSession } from '../api/auth';
import { getUserKey, queryClient, removeUserData } from '../cache/queryClient';
import { services } from '../providedServices';
import { hideToast } from '../shell/feedback';
import { deleteSecureValue, readSecureValue, writeSecureValue } from './secureValues';
import { deleteSubmissions, resolveSubmissions, restoreSubmissions } from './submissions';

const SESSION_KEY = 'session';
const UNREVOKED_TOKENS_KEY = 'unrevokedTokens';
const USER_STORES = [
  useAccountStore,
  useCalculatorStore,
  useCalendarFilterStore,
  useNewsStore,
  useSubmissionStore,
];

/** Every change of user passes through here, so nothing of the previous one outlasts it. */
function setSession(token, user) {
  const previous = useSessionStore.getState();
  const isUserLeaving = previous.user !== null && previous.user.id !== user?.id;
  const session = { token, user, isExpired: false, isDeleted: false };
  if (!isUserLeaving) {
    useSessionStore.setState(session);
    return;
  }
  removeUserData();
  hideToast();
  USER_STORES.forEach((store) => store.setState(store.getInitialState(), true));
  useSessionStore.setState({
    ...session,
    pendingAction: null,
    signOutCount: previous.signOutCount + 1,
  });
}

export async function restoreSession() {
  const session = await readSecureValue(SESSION_KEY);
  if (!session) return;
  setSession(session.token, session.user);
  await restoreSubmissions(session.user.id);
}

export async function saveUser(user) {
  const { token } = useSessionStore.getState();
  if (user.id !== getUserId()) return;
  useSessionStore.setState({ user });
  await writeSecureValue(SESSION_KEY, { token, user });
}

/** Resolves to false when the user cancels Google's dialog. */
export async function signIn() {
  const idToken = await services.googleSignIn.requestIdToken();
  if (!idToken) return false;
  const { token, user } = await createSession(idToken);
  await writeSecureValue(SESSION_KEY, { token, user });
  setSession(token, user);
  await restoreSubmissions(user.id);
  resolveSubmissions();
  queryClient.invalidateQueries({ queryKey: getUserKey() }, { cancelRefetch: false });
  return true;
}

/** Removes the session and the user's data from the phone, without calling the server. */
export async function clearSession() {
  setSession(null, null);
  await deleteSecureValue(SESSION_KEY);
}

/** Ends the session of a user whose data the server has deleted. */
export async function clearDeletedSession() {
  const userId = getUserId();
  await clearSession();
  await deleteSubmissions(userId);
  await deleteDrawings(userId);
  await services.googleSignIn.signOut();
}

async function readUnrevokedTokens() {
  return (await readSecureValue(UNREVOKED_TOKENS_KEY).catch(() => null)) ?? [];
}

/** Revokes the sessions that were signed out, and keeps for a retry those that got no answer. */
export async function revokeSignedOutSessions() {
  for (const token of await readUnrevokedTokens()) {
    try {
      await deleteSession(token);
    } catch (error) {
      if (error.reason !== 'unauthenticated') return;
    }
    const tokens = await readUnrevokedTokens();
    await writeSecureValue(
      UNREVOKED_TOKENS_KEY,
      tokens.filter((other) => other !== token),
    );
  }
}

/** Works offline: the server's session is revoked at the next connection. */
export async function signOut() {
  const { token } = useSessionStore.getState();
  try {
    await writeSecureValue(UNREVOKED_TOKENS_KEY, [...(await readUnrevokedTokens()), token]);
  } catch {
    // Secure storage is failing, so the revocation has one attempt.
    deleteSession(token).catch(() => null);
  }
  await clearSession().finally(() => {
    revokeSignedOutSessions();
  });
  await services.googleSignIn.signOut();
}
