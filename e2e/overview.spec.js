const { expect, openApp, test } = require('./support/app');

/** 390×844 less the status bar and the home indicator. */
test.use({ viewport: { width: 390, height: 763 } });

/** The card's height varies with the calendar; this is that of two releases and an exposure line. */
const RELEASE_CARD_HEIGHT = 185;

const findRates = (page) => page.getByRole('button', { name: /, bid/ });

test('the Dashboard fits without scrolling', async ({ page }) => {
  await openApp(page, '/');
  await expect(page.getByRole('timer').first()).toBeVisible();

  await expect(async () => {
    const [strip, quickAccess, headline, tab] = await Promise.all(
      [
        page.getByTestId('rateStrip'),
        page.getByRole('navigation', { name: 'Quick access' }),
        page.getByRole('link').nth(4),
        page.getByRole('tab', { name: 'Home' }),
      ].map((locator) => locator.boundingBox()),
    );
    const heightBelowCard = headline.y + headline.height - quickAccess.y;
    expect(strip.y + strip.height + RELEASE_CARD_HEIGHT + heightBelowCard).toBeLessThan(tab.y);
  }).toPass();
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
