/**
 * Exports the production iOS and Android bundles. Fails if either holds a module of dev/, does not
 * start, or evaluates another screen or language before the Dashboard.
 */
const { exportScripts } = require('../bundles/exportBundles');
const { startBundle } = require('../bundles/startBundle');

const FORBIDDEN_PATH = /^\/(dev|tests|e2e|benchmarks)\//;
const ON_DEMAND_PATH = /^\/(app|src\/i18n\/locales)\//;
const STARTUP_PATHS = [
  '/app/+native-intent.js',
  '/app/_layout.js',
  '/app/(tabs)/_layout.js',
  '/app/(tabs)/index.js',
  '/src/i18n/locales/en.json',
];

function checkContent(platform, { code, modulePaths }) {
  if (!modulePaths.includes('/src/registerApp.js'))
    throw new Error(`The ${platform} source map does not list the app's modules.`);

  const forbiddenPaths = modulePaths.filter((modulePath) => FORBIDDEN_PATH.test(modulePath));
  if (forbiddenPaths.length > 0)
    throw new Error(`The ${platform} bundle holds ${forbiddenPaths.join(', ')}.`);
  if (code.includes('example.test')) throw new Error(`The ${platform} bundle holds a test login.`);
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/`);
}

async function checkStart(platform, bundle) {
  const evaluatedPaths = await startBundle(bundle);
  const unexpectedPaths = evaluatedPaths.filter(
    (modulePath) => ON_DEMAND_PATH.test(modulePath) && !STARTUP_PATHS.includes(modulePath),
  );
  if (unexpectedPaths.length > 0)
    throw new Error(`The ${platform} bundle evaluates ${unexpectedPaths.join(', ')} at its start.`);
  console.log(`${platform}: ${evaluatedPaths.length} modules evaluated up to the Dashboard`);
}

async function checkBundles() {
  for (const [platform, bundle] of Object.entries(exportScripts('all'))) {
    checkContent(platform, bundle);
    await checkStart(platform, bundle);
  }
}

checkBundles();
