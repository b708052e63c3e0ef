const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./dev/scripts/findChromium');
const { APP_URL, STACK_ENVIRONMENT } = require('./e2e/support/stack');

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildBundle.js',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'node dev/start.js --reset --private-redis',
    url: `${APP_URL}/status`,
    env: STACK_ENVIRONMENT,
    timeout: 600_000,
    reuseExistingServer: process.env.E2E_USE_DEV_STACK === '1',
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  },
});
