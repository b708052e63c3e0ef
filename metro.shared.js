const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.dirname(require.resolve('./package.json'));

/** The Metro configuration of both Expo project roots: the repository and dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  // Babel's module transform, React Native's default, gives a smaller bundle than Expo's.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });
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
