/** What every end-to-end test uses: `test` fails on a console error, and `openApp` starts the app. */
const { randomUUID } = require('node:crypto');

const { expect, test: baseTest } = require('@playwright/test');

const { interceptRequest, waitForRoom } = require('./network');
const { SERVER_URL, STAND_IN_URL } = require('./stack');

/** Chromium itself logs every refused or failed request; the app shows those to the user. */
const BROWSER_NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !BROWSER_NETWORK_LOG.test(message.text()))
        errors.push(message.text());
    });
    await runTest(page);
    expect(errors, 'console errors').toEqual([]);
  },
});

/** Sends JSON and returns the reply's JSON; throws on any status but 2xx. */
async function sendJson(url, { method = 'POST', body, headers } = {}) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.test`;
}

/** Signs `email` in through the API and returns `{ token, user }`. */
async function createSession(email = createEmail()) {
  const body = await sendJson(`${STAND_IN_URL}/google/id-token`, { body: { email } });
  return sendJson(`${SERVER_URL}/api/auth/google`, { body });
}

/** The session of a new verified client whose live USD account holds 100. */
async function createFundedSession(email = createEmail()) {
  await sendJson(`${STAND_IN_URL}/trading-platform/dev/funded-clients`, { body: { email } });
  return createSession(email);
}

function callApi(session, method, path, body) {
  const headers = {
    'Idempotency-Key': randomUUID(),
    ...(session && { Authorization: `Bearer ${session.token}` }),
  };
  return sendJson(`${SERVER_URL}/api${path}`, { method, body, headers });
}

/** Ends `session` as the app sends the next such request, so that no other request is refused first. */
function expireSessionAtRequest(page, session, method, path) {
  return interceptRequest(page, method, path, async (route) => {
    await callApi(session, 'DELETE', '/auth/session');
    await route.continue();
  });
}

/**
 * Opens `path` on a phone that is past onboarding and, given a `session`, signed in. Given a
 * `room`, it also waits until the app has joined that socket room.
 */
async function openApp(page, path, { session, settings, room } = {}) {
  const state = {
    language: 'en',
    onboardingDone: true,
    tutorialDone: true,
    marketsTab: 'major',
    ...settings,
  };
  const storedValues = {
    settings: JSON.stringify({ state, version: 0 }),
    direction: state.language === 'ar' ? 'rtl' : 'ltr',
    ...(session && { 'secure.session': JSON.stringify(session) }),
  };
  await page.addInitScript((values) => {
    if (window !== window.top || localStorage.getItem('settings')) return;
    Object.entries(values).forEach(([key, value]) => localStorage.setItem(key, value));
  }, storedValues);
  await Promise.all([room && waitForRoom(page, room), page.goto(path)]);
}

/** Completes the Sign-in screen, which must be open. */
async function signInOnScreen(page, email = createEmail()) {
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByPlaceholder('Any other @example.test address').fill(email);
  await page.keyboard.press('Enter');
}

module.exports = {
  callApi,
  createEmail,
  createFundedSession,
  createSession,
  expect,
  expireSessionAtRequest,
  openApp,
  sendJson,
  signInOnScreen,
  test,
};
