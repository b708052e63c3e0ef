import { GoogleSignin } from '@react-native-google-signin/google-signin';

/** `webClientId` is the audience of the ID token, so it equals the server's GOOGLE_CLIENT_ID. */
export function createGoogleSignIn({ webClientId, iosClientId }) {
  GoogleSignin.configure({ webClientId, iosClientId });
  return {
    /** Resolves to null when the user cancels. */
    async requestIdToken() {
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      return response.type === 'success' ? response.data.idToken : null;
    },
    signOut: () => GoogleSignin.signOut(),
  };
}
