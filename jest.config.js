process.env.TZ = 'UTC';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  'country-flag-icons',
  'gifted-charts-core',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  'trading-signals',
];

function createProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    testMatch,
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    setupFiles: ['<rootDir>/tests/support/mockNativeModules.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // A worker retains each file's modules, and with a large heap misses Jest's 500 ms to exit.
  workerIdleMemoryLimit: '700MB',
  projects: [
    createProject('ios', ['**/*.test.js']),
    createProject('android', ['**/screens/**/*.test.js']),
  ],
};
