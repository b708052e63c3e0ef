/** Opens the app in a browser page and moves it from scene to scene without reloading. */
const { openApp } = require('../../e2e/support/app');
const { APP_URL } = require('../../e2e/support/stack');

const API_PATTERN = 'http://*/api/**';
const ANIMATION_MS = 700;
const LOAD_TIMEOUT_MS = 180_000;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** The requests without which a screen has no frame. The others fill its sections. */
const FRAME_PATH_PATTERN = /^\/api\/(instruments|accounts|account-options|events\/[^/]+)$/;
const isSectionRequest = ({ pathname }) =>
  pathname.startsWith('/api/') && !FRAME_PATH_PATTERN.test(pathname);

const FAILURE = {
  status: 503,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { reason: 'unavailable', message: 'Unavailable.', details: {} },
};

/** `prepare` runs before the page loads; `finishScene` runs before each screenshot. */
const NETWORK_STATES = {
  online: { finishScene: waitUntilLoaded },
  stalled: { prepare: (page) => page.route(API_PATTERN, () => {}) },
  failing: {
    prepare: (page) => page.route(API_PATTERN, (route) => route.fulfill(FAILURE)),
    finishScene: waitUntilLoaded,
  },
  stalledSections: { prepare: (page) => page.route(isSectionRequest, () => {}) },
  failingSections: {
    prepare: (page) => page.route(isSectionRequest, (route) => route.fulfill(FAILURE)),
    finishScene: waitUntilLoaded,
  },
  offline: {
    // The scene loads online first, so that it shows cached content.
    startScene: (page) => page.context().setOffline(false),
    async finishScene(page) {
      await waitUntilLoaded(page);
      await page.context().setOffline(true);
      await page.getByRole('status').first().waitFor();
    },
  },
};

/** Only the progress indicators in the viewport count. */
function waitUntilLoaded(page) {
  return page.waitForFunction(() =>
    [...document.querySelectorAll('[role=progressbar]')]
      .map((element) => element.getBoundingClientRect())
      .every(({ top, height }) => height === 0 || top > innerHeight),
  );
}

function dispatchPopState(page, path) {
  return page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** On `popstate` to another path the router resets, which remounts screens and closes sheets. */
async function openPath(page, path) {
  if (page.url() === APP_URL + path) {
    await dispatchPopState(page, '/unknown');
    await page.waitForTimeout(ANIMATION_MS);
  }
  await dispatchPopState(page, path);
  await page.waitForTimeout(ANIMATION_MS);
}

async function openGroupPage(browser, group, variant, session) {
  const page = await browser.newPage({
    baseURL: APP_URL,
    viewport: variant.viewport,
    colorScheme: variant.theme,
    locale: variant.language,
    timezoneId: 'UTC',
    deviceScaleFactor: 2,
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  await page.addInitScript((scale) => {
    if (window === top) localStorage.setItem('textScale', scale);
  }, variant.textScale);
  await NETWORK_STATES[group.network ?? 'online'].prepare?.(page);
  await openApp(page, '/', {
    session,
    settings: { language: variant.language, ...group.settings },
  });
  await page.getByRole('heading').first().waitFor({ timeout: LOAD_TIMEOUT_MS });
  return page;
}

async function showScene(page, { path, actions }, { network = 'online', language, ids }) {
  const { startScene, finishScene } = NETWORK_STATES[network];
  await startScene?.(page);
  const resolvedPath = path?.replace(/:(\w+)/, (_, key) => ids[key]);
  if (resolvedPath) await openPath(page, resolvedPath);
  for (const runAction of actions) await runAction(page, language);
  // A sheet's progress indicators count only once it has opened.
  if (actions.length > 0) await page.waitForTimeout(ANIMATION_MS);
  await finishScene?.(page);
  await page.waitForTimeout(ANIMATION_MS);
}

module.exports = { openGroupPage, showScene };
