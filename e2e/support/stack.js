/** The end-to-end tests' own database, Redis and ports, or with E2E_USE_DEV_STACK=1 a running dev stack. */
const { buildEnvironment } = require('../../dev/stack');

const devEnvironment = buildEnvironment();
const basePort = Number(process.env.E2E_BASE_PORT ?? 8100);

const databaseUrl = new URL(devEnvironment.DATABASE_URL);
databaseUrl.pathname += '_e2e';

const STACK_ENVIRONMENT =
  process.env.E2E_USE_DEV_STACK === '1'
    ? devEnvironment
    : buildEnvironment({
        ...process.env,
        DATABASE_URL: databaseUrl.href,
        REDIS_URL: `redis://127.0.0.1:${basePort + 3}/0`,
        DEV_HOST: '127.0.0.1',
        DEV_API_PORT: String(basePort),
        DEV_STAND_IN_PORT: String(basePort + 1),
        DEV_APP_PORT: String(basePort + 2),
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      });

module.exports = {
  STACK_ENVIRONMENT,
  SERVER_URL: `http://127.0.0.1:${STACK_ENVIRONMENT.DEV_API_PORT}`,
  STAND_IN_URL: `http://127.0.0.1:${STACK_ENVIRONMENT.DEV_STAND_IN_PORT}`,
  APP_URL: `http://localhost:${STACK_ENVIRONMENT.DEV_APP_PORT}`,
};
