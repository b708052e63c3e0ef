import { registerApp } from './src/registerApp';
import { createGoogleSignIn } from './src/services/device/googleSignIn';
import { nativeServices } from './src/services/device/nativeServices';
import { pushService } from './src/services/device/pushService';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl?.startsWith('https://')) {
  throw new Error('EXPO_PUBLIC_SERVER_URL must be an https:// URL when the app is built.');
}

registerApp({
  ...nativeServices,
  serverUrl,
  pushService,
  googleSignIn: createGoogleSignIn({
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
});
