/** Exports the production iOS and Android bundles, and fails if either holds a module of dev/. */
const { execFileSync } = require('node:child_process');
const { mkdtempSync, readdirSync, readFileSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { ROOT_DIRECTORY } = require('../stack');

const FORBIDDEN_SOURCE = /^\/(dev|tests|e2e|benchmarks)\//;

function checkBundle(directory, platform) {
  const readFile = (extension) =>
    readFileSync(
      path.join(
        directory,
        readdirSync(directory).find((name) => name.endsWith(extension)),
      ),
      'utf8',
    );
  const { sources } = JSON.parse(readFile('.js.map'));
  if (!sources.includes('/src/registerApp.js'))
    throw new Error(`The ${platform} source map does not list the app's modules.`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}.`);
  if (readFile('.js').includes('example.test'))
    throw new Error(`The ${platform} bundle holds a test login.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tickwire-export-'));
try {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--source-maps',
      '--no-bytecode',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_PUBLIC_SERVER_URL: 'https://tickwire.example' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  for (const platform of ['ios', 'android'])
    checkBundle(path.join(outputDirectory, '_expo/static/js', platform), platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
