const { expect, openApp, test } = require('./support/app');

/** 390×844 less the status bar and the home indicator. */
test.use({ viewport: { width: 390, height: 763 } });

const findRates = (page) => page.getByRole('button', { name: /, bid/ });

test('the Dashboard fits without scrolling', async ({ page }) => {
  await openApp(page, '/');
  await expect(page.getByRole('timer').first()).toBeVisible();

  await expect(page.getByRole('link').nth(4)).toBeInViewport({ ratio: 0.99 });
});

test('nine rows fit on Markets', async ({ page }) => {
  await openApp(page, '/markets', { settings: { marketsTab: 'minor' } });

  await expect(findRates(page).nth(8)).toBeInViewport({ ratio: 0.99 });
});

test('a currency of the overview lists its pairs', async ({ page }) => {
  await openApp(page, '/markets', { settings: { marketsTab: 'overview' } });
  await expect(page.getByText('Federal Reserve')).toBeAttached();

  await page.getByRole('button', { name: /^Swiss franc/i }).click();

  await expect(findRates(page).filter({ hasText: 'USD/CHF' })).toBeVisible();
  await expect(findRates(page).filter({ hasNotText: 'CHF' })).toHaveCount(0);
});
