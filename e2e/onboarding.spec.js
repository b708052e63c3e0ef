const arabic = require('../src/i18n/locales/ar.json');
const { callApi, createSession, expect, openApp, test } = require('./support/app');

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Waits until the spotlight named `targetName` encloses `control`. */
async function expectSpotlight(page, targetName, control) {
  await expect(async () => {
    const outer = await page.getByTestId(`spotlight:${targetName}`).boundingBox();
    const inner = await control.boundingBox();
    expect(outer.x).toBeLessThanOrEqual(inner.x);
    expect(outer.y).toBeLessThanOrEqual(inner.y);
    expect(outer.x + outer.width).toBeGreaterThanOrEqual(inner.x + inner.width);
    expect(outer.y + outer.height).toBeGreaterThanOrEqual(inner.y + inner.height);
  }).toPass();
}

test('Acceptance 1: choosing Arabic on a fresh install mirrors the layout and offers the tutorial', async ({
  page,
}) => {
  await page.goto('/');

  await page.getByRole('radio', { name: 'العربية' }).click();
  await Promise.all([page.waitForEvent('load'), clickButton(page, arabic.onboarding.continue)]);

  await expect(page.getByRole('button', { name: arabic.onboarding.start })).toBeVisible();
  await clickButton(page, arabic.onboarding.decline);
  const firstTab = await page.getByRole('tab', { name: arabic.tabs.index }).boundingBox();
  const lastTab = await page.getByRole('tab', { name: arabic.tabs.account }).boundingBox();
  expect(firstTab.x).toBeGreaterThan(lastTab.x);
});

test('the tutorial spotlights a control of each screen and saves tutorialDone', async ({
  page,
}) => {
  const session = await createSession();
  await openApp(page, '/settings', { session, settings: { tutorialDone: false } });
  const getText = (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last();

  await clickButton(page, 'Replay tutorial');
  await expectSpotlight(page, 'rates', page.getByTestId('bid:EUR/USD').first());
  await clickButton(page, 'Next');
  await expectSpotlight(page, 'marketFilters', getText('Exotics'));
  await clickButton(page, 'Next');
  await expectSpotlight(page, 'frames', getText('M15'));
  await clickButton(page, 'Next');
  await expectSpotlight(page, 'calendarRanges', getText('Wed'));
  await clickButton(page, 'Next');
  await expectSpotlight(page, 'accounts', getText('Open Demo'));
  await clickButton(page, 'Done');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect.poll(() => callApi(session, 'GET', '/me')).toMatchObject({ tutorialDone: true });
});

test('changing to Arabic in Settings comes back to Settings', async ({ page }) => {
  await openApp(page, '/settings');
  await page.getByRole('button', { name: /^Language/ }).click();

  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('radio', { name: 'العربية' }).click(),
  ]);

  await expect(page.getByRole('heading', { name: arabic.settings.title })).toBeVisible();
});

test('on a small phone the tutorial card never covers its spotlight', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/settings', { settings: { tutorialDone: false } });
  await clickButton(page, 'Replay tutorial');

  for (const targetName of ['rates', 'marketFilters', 'frames', 'calendarRanges', 'accounts']) {
    await expect(async () => {
      const spotlight = await page.getByTestId(`spotlight:${targetName}`).boundingBox();
      const card = await page.getByTestId('tutorialCard').boundingBox();
      const gap = Math.max(
        card.y - spotlight.y - spotlight.height,
        spotlight.y - card.y - card.height,
      );
      expect(gap).toBeGreaterThan(0);
    }).toPass();
    await clickButton(page, targetName === 'accounts' ? 'Done' : 'Next');
  }
});
