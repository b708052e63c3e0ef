const { readdirSync } = require('node:fs');
const path = require('node:path');

const { version } = require('./package.json');
const { dark, light } = require('./src/constants/colors');

const resolveAsset = (name) => require.resolve(`./assets/${name}`);
const isDevelopment = process.env.APP_VARIANT === 'development';
const applicationId =
  (process.env.APPLICATION_ID ?? 'app.tickwire') + (isDevelopment ? '.dev' : '');
const buildNumber = process.env.BUILD_NUMBER ?? '1';
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

/** Expo's template and the libraries declare these; the app uses none of them. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const LOCALE_DIRECTORY = path.join(__dirname, 'src/i18n/locales');
const IOS_LOCALE_CODES = { zh: 'zh-Hans' };

const readCameraPrompt = (code) =>
  require(path.join(LOCALE_DIRECTORY, `${code}.json`)).permissions.camera;

/** Only iOS shows the app's own text in a permission prompt. */
function buildNativeLocales() {
  const codes = readdirSync(LOCALE_DIRECTORY).map((fileName) => path.parse(fileName).name);
  return Object.fromEntries(
    codes.map((code) => [
      IOS_LOCALE_CODES[code] ?? code,
      { ios: { NSCameraUsageDescription: readCameraPrompt(code) } },
    ]),
  );
}

/** Google's iOS URL scheme is the client ID with its parts reversed. */
const googlePlugins = iosClientId
  ? [
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: iosClientId.split('.').reverse().join('.') },
      ],
    ]
  : [];

module.exports = {
  name: isDevelopment ? 'Tickwire Dev' : 'Tickwire',
  slug: 'tickwire',
  scheme: 'tickwire',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  locales: buildNativeLocales(),
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Android allows cleartext only in debug builds, through the template's debug manifest.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopment,
      },
    },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: resolveAsset('glyph.png'),
      monochromeImage: resolveAsset('glyph.png'),
      backgroundColor: dark.accent,
    },
  },
  plugins: [
    'expo-router',
    'expo-font',
    // With `supportsRTL` set, iOS would overwrite the direction that the user chose at each start.
    'expo-localization',
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-camera',
      {
        cameraPermission: readCameraPrompt('en'),
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-notifications',
      { icon: resolveAsset('notification.png'), color: dark.accent, defaultChannel: 'alerts' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash.png'),
        imageWidth: 112,
        backgroundColor: light.background,
        dark: { backgroundColor: dark.background },
      },
    ],
    ...googlePlugins,
  ],
};
