/**
 * Prepares the dev database, then runs the server's processes and Expo until Ctrl-C.
 *
 * --reset          delete the stack's data first
 * --private-redis  run a Redis of the stack's own, on the port of REDIS_URL
 * --server-only    do not start Expo
 */
const { spawn, spawnSync } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:net');
const { createInterface } = require('node:readline');
const { parseArgs } = require('node:util');

const { ROOT_DIRECTORY, buildEnvironment, findPython } = require('./stack');

const { values: options } = parseArgs({
  options: {
    reset: { type: 'boolean' },
    'private-redis': { type: 'boolean' },
    'server-only': { type: 'boolean' },
  },
});
const env = buildEnvironment();
const python = findPython();
const children = [];

function buildGunicornCommand(port, ...serverArguments) {
  const bind = `--bind=${env.DEV_HOST}:${port}`;
  return [
    'gunicorn',
    bind,
    '--log-level=warning',
    '--graceful-timeout=1',
    // Longer than any client's idle timeout, so that a connection never closes as it is reused.
    '--keep-alive=900',
    '--no-control-socket',
    ...serverArguments,
  ];
}

const SERVER_COMMANDS = {
  'stand-ins': buildGunicornCommand(
    env.DEV_STAND_IN_PORT,
    '--threads=16',
    'tickwire_dev.stand_ins:create_stand_in_app()',
  ),
  api: buildGunicornCommand(env.DEV_API_PORT, '--worker-class=gevent', 'tickwire_dev.entry:app'),
  feed: ['flask', 'feed', 'run'],
  worker: ['celery', '--quiet', '--app=tickwire_dev.entry:celery', 'worker', '--beat'],
};

async function checkPortIsFree(variable) {
  const server = createServer().listen(Number(env[variable]), env.DEV_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    console.error(
      `Cannot listen on port ${env[variable]} (${error.code}). Free it, or set ${variable}.`,
    );
    process.exit(1);
  }
  server.close();
}

function prepareDatabase() {
  const prepareArguments = ['-m', 'tickwire_dev.prepare', ...(options.reset ? ['--reset'] : [])];
  const { status } = spawnSync(python, prepareArguments, { env, stdio: 'inherit' });
  return status === 0;
}

function stopChildren() {
  children.forEach((child) => child.kill('SIGTERM'));
}

/** When one process exits, the others stop too. */
function superviseChild(name, child) {
  children.push(child);
  child.on('exit', (exitCode) => {
    if (exitCode && !child.killed) {
      console.error(`${name} exited with code ${exitCode}.`);
      process.exitCode = 1;
    }
    stopChildren();
  });
}

function startServerProcess(name, command) {
  const child = spawn(python, ['-m', ...command], { env, stdio: ['ignore', 'pipe', 'pipe'] });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => console.log(`[${name}] ${line}`));
  }
  superviseChild(name, child);
}

async function startRedis() {
  const address = ['--bind', '127.0.0.1', '--port', new URL(env.REDIS_URL).port];
  const child = spawn('redis-server', [...address, '--save', ''], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  superviseChild('Redis', child);
  for await (const line of createInterface({ input: child.stdout })) {
    if (line.includes('Ready to accept connections')) return;
  }
  process.exit(1);
}

function startExpo() {
  const host = env.DEV_HOST === '127.0.0.1' ? '--localhost' : '--lan';
  const command = [
    require.resolve('expo/bin/cli'),
    'start',
    'dev',
    '--dev-client',
    host,
    '--port',
    env.DEV_APP_PORT,
  ];
  const child = spawn(process.execPath, command, {
    cwd: ROOT_DIRECTORY,
    env: {
      ...env,
      EXPO_PUBLIC_DEV_API_PORT: env.DEV_API_PORT,
      EXPO_PUBLIC_DEV_STAND_IN_PORT: env.DEV_STAND_IN_PORT,
    },
    stdio: 'inherit',
  });
  superviseChild('Expo', child);
}

async function main() {
  await checkPortIsFree('DEV_API_PORT');
  await checkPortIsFree('DEV_STAND_IN_PORT');
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
  if (options['private-redis']) await startRedis();
  if (!prepareDatabase()) {
    stopChildren();
    process.exit(1);
  }
  Object.entries(SERVER_COMMANDS).forEach(([name, command]) => startServerProcess(name, command));
  if (!options['server-only']) startExpo();
  console.log(`Server, with simulated data: http://${env.DEV_PUBLIC_HOST}:${env.DEV_API_PORT}`);
}

main();
