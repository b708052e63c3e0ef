/** Runs the server's CLI on the dev entry: `npm run flask -- news import FILE`. */
const { spawnSync } = require('node:child_process');

const { buildEnvironment, findPython } = require('./stack');

const { status } = spawnSync(findPython(), ['-m', 'flask', ...process.argv.slice(2)], {
  cwd: process.env.INIT_CWD,
  env: buildEnvironment(),
  stdio: 'inherit',
});
process.exit(status ?? 1);
