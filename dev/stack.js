/** The addresses, environment and Python interpreter of one dev or test stack. */
const { existsSync } = require('node:fs');
const { networkInterfaces } = require('node:os');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** Returns `variables` with a default for each one that the stack reads. */
function buildEnvironment(variables = process.env) {
  const databaseUrl = variables.DATABASE_URL ?? 'postgresql://localhost/tickwire_dev';
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  return {
    DEV_HOST: '0.0.0.0',
    DEV_PUBLIC_HOST: variables.DEV_HOST ?? findLanAddress() ?? '127.0.0.1',
    DEV_API_PORT: '8000',
    DEV_STAND_IN_PORT: '8001',
    DEV_APP_PORT: '8081',
    DEV_STATE_DIRECTORY: path.join(__dirname, '.state', databaseName),
    DATABASE_URL: databaseUrl,
    REDIS_URL: 'redis://localhost/0',
    ...variables,
    FLASK_APP: 'tickwire_dev.entry',
    PYTHONPATH: [SERVER_DIRECTORY, path.join(__dirname, 'server')].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
  };
}

/** Returns the interpreter of the server's virtual environment, or exits with advice. */
function findPython() {
  const python = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
  if (!existsSync(path.join(path.dirname(python), 'gunicorn'))) {
    console.error("The server's packages are missing. Run: poetry -C server install");
    process.exit(1);
  }
  return python;
}

module.exports = { ROOT_DIRECTORY, buildEnvironment, findPython };
