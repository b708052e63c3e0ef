const { version } = require('./package.json');
const { dark, light } = require('./src/constants/colors');

const resolveAsset = (name) => require.resolve(`./assets/${name}`);
const applicationId = process.env.APPLICATION_ID ?? 'app.tickwire';
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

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
  name: 'Tickwire',
  slug: 'tickwire',
  scheme: 'tickwire',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios: { bundleIdentifier: applicationId },
  android: {
    package: applicationId,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: resolveAsset('glyph.png'), backgroundColor: dark.accent },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    [
      'expo-camera',
      {
        cameraPermission: 'Tickwire uses the camera to photograph your verification documents.',
        microphonePermission: false,
        recordAudioAndroid: false,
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
