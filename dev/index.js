/** The dev entry: the real app, with stand-ins for sign-in, for push and for what a browser lacks. */
import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '../src/registerApp';
import { Routes } from '../src/Routes';
import { nativeServices } from '../src/services/device/nativeServices';
import { BrowserPreview } from './browser/BrowserPreview';
import { browserServices } from './browser/browserServices';
import { SERVER_URL } from './fakes/addresses';
import { fakePushService } from './fakes/pushService';
import { TestLoginChooser, testSignIn } from './fakes/testSignIn';

const isBrowser = Platform.OS === 'web';

function DevRoot() {
  return (
    <>
      {isBrowser ? <BrowserPreview /> : <Routes />}
      <TestLoginChooser />
    </>
  );
}

registerApp(
  {
    ...nativeServices,
    ...(isBrowser && browserServices),
    serverUrl: SERVER_URL,
    googleSignIn: testSignIn,
    pushService: fakePushService,
  },
  DevRoot,
);
