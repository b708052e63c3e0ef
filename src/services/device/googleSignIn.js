import { GoogleSignin, statusCodes } from '@react-native-google-signin/google-signin';

/** Never rejects: Tickwire's session does not depend on Google's. */
async function signOut() {
  await GoogleSignin.signOut().catch(() => null);
}

/** Resolves to null when the user cancels, or when Google's dialog is already open. */
async function requestIdToken() {
  await GoogleSignin.hasPlayServices();
  // Android otherwise reuses the last account without showing the account chooser.
  await signOut();
  const response = await GoogleSignin.signIn().catch((error) => {
    if (error.code !== statusCodes.IN_PROGRESS) throw error;
  });
  if (response?.type !== 'success') return null;
  if (!response.data.idToken) throw new Error('Google returned no idToken; check webClientId.');
  return response.data.idToken;
}

/** `webClientId` is the audience of the ID token, so it equals the server's GOOGLE_CLIENT_ID. */
export function createGoogleSignIn({ webClientId, iosClientId }) {
  GoogleSignin.configure({ webClientId, iosClientId });
  return { requestIdToken, signOut };
}
