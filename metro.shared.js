const { readdirSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.dirname(require.resolve('./package.json'));

// Expo's settings to omit what the app never uses: the icons of native tabs, and a streaming fetch.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Every start evaluates these, so inlining their requires would only enlarge the bundle. */
const STARTUP_MODULES = [
  'expo-modules-core',
  'expo-router',
  'react',
  'react-i18next',
  'react-native',
  'react-native-css-interop/jsx-runtime',
  'react-native-svg',
  'react/jsx-runtime',
];

/** The first use of one of these evaluates most of it, so its own requires are not inlined. */
const NON_INLINED_PACKAGES = [
  '@shopify/flash-list',
  'expo-file-system',
  'gifted-charts-core',
  'react-native-css-interop',
  'react-native-gifted-charts',
];

function listPackageFiles(packageName) {
  const directory = path.join(REPOSITORY_ROOT, 'node_modules', packageName);
  return readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name));
}

const TRANSFORM_OPTIONS = {
  // Babel's module transform, React Native's default, gives a smaller bundle than Expo's.
  experimentalImportSupport: false,
  // A module is evaluated at the first use of one of its named exports, not at its import.
  inlineRequires: {
    blockList: Object.fromEntries(
      NON_INLINED_PACKAGES.flatMap(listPackageFiles).map((filePath) => [filePath, true]),
    ),
  },
  nonInlinedRequires: STARTUP_MODULES,
};

/** The Metro configuration of both Expo project roots: the repository and dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.transformer.getTransformOptions = async () => ({ transform: TRANSFORM_OPTIONS });
  config.resolver.blockList = [
    config.resolver.blockList,
    /\/(\.venv|\.state|\.mypy_cache)\//,
  ].flat();
  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'global.css'),
    configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
