const { execFileSync } = require('node:child_process');
const { mkdtempSync, readFileSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { ROOT_DIRECTORY } = require('../stack');

/** Runs a production `expo export` with `options`, and returns `readBundle(path)` by platform. */
function exportBundles({ options, readBundle, projectDirectory = ROOT_DIRECTORY }) {
  const cliPath = require.resolve('expo/bin/cli', { paths: [projectDirectory] });
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tickwire-export-'));
  try {
    execFileSync(
      process.execPath,
      [cliPath, 'export', '--output-dir', outputDirectory, ...options],
      {
        cwd: projectDirectory,
        env: { ...process.env, EXPO_PUBLIC_SERVER_URL: 'https://tickwire.example' },
        stdio: ['ignore', 'ignore', 'inherit'],
      },
    );
    const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json')));
    return Object.fromEntries(
      Object.entries(fileMetadata).map(([platform, { bundle }]) => [
        platform,
        readBundle(path.join(outputDirectory, bundle)),
      ]),
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function readScript(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`));
  // Polyfills, which are not modules, precede the entry point.
  const modulePaths = sources.slice(sources.indexOf('/index.js'));
  return { code: readFileSync(bundlePath, 'utf8'), modulePaths };
}

/** Returns `{ code, modulePaths }` by platform, with the paths in the order of definition. */
function exportScripts(platform, projectDirectory) {
  const options = ['--platform', platform, '--source-maps', '--no-bytecode'];
  return exportBundles({ options, readBundle: readScript, projectDirectory });
}

module.exports = { exportBundles, exportScripts };
