const { expect, openApp, test } = require('./support/app');

/** Returns the horizontal centre of the element that `locator` finds. */
async function getCenterX(locator) {
  const { x, width } = await locator.boundingBox();
  return x + width / 2;
}

async function selectStyle(page, name) {
  await page.getByRole('button', { name: 'Chart style' }).click();
  await page.getByRole('radio', { name }).click();
}

test('Acceptance 3: candles redraw for the new frame', async ({ page }) => {
  await openApp(page, '/markets');
  await page.getByRole('button', { name: /^EUR\/USD, bid/ }).click();
  await selectStyle(page, 'Line');
  await expect(page.getByRole('slider', { name: 'EUR/USD chart, H1, Line' })).toBeVisible();

  await selectStyle(page, 'Candlesticks');
  const hourlyPath = await page.getByTestId('candlestick:positive').getAttribute('d');
  await page.getByRole('tab', { name: 'D1' }).click();

  await expect(page.getByRole('slider', { name: 'EUR/USD chart, D1, Candlesticks' })).toBeVisible();
  await expect(page.getByTestId('candlestick:positive')).not.toHaveAttribute('d', hourlyPath);
  await expect(page.getByTestId('timeLabel').filter({ hasText: ':' })).toHaveCount(0);
});

test('rates on the Dashboard move', async ({ page }) => {
  await openApp(page, '/');
  const bid = page.getByTestId('bid:EUR/USD');
  await expect(bid).toHaveText(/\d/);

  await expect(bid).not.toHaveText(await bid.textContent());
});

test('the line ends at the price tag', async ({ page }) => {
  await openApp(page, '/chart/EURUSD');
  await selectStyle(page, 'Line');
  const line = page.getByTestId('line').locator('path[fill="none"]').first();

  const measureDistance = () =>
    line.evaluate((path) => {
      const end = path.getPointAtLength(path.getTotalLength()).matrixTransform(path.getScreenCTM());
      const tag = document.querySelector('[data-testid="bidTag"]').getBoundingClientRect();
      return Math.abs(end.y - (tag.top + tag.height / 2));
    });

  await expect.poll(measureDistance).toBeLessThan(1);
});

test('in Arabic the crosshair is under the finger', async ({ page }) => {
  await openApp(page, '/chart/EURUSD', { settings: { language: 'ar' } });
  await expect(page.getByTestId('bidTag')).toBeVisible();

  await page.mouse.move(120, 400);
  await page.mouse.down();

  await expect
    .poll(async () => Math.abs((await getCenterX(page.getByTestId('crosshairTime'))) - 120))
    .toBeLessThanOrEqual(4);
});

test('in Arabic a sign stays left of its digits', async ({ page }) => {
  await openApp(page, '/markets', { settings: { language: 'ar' } });

  // evaluateAll finds and measures in one step, so no tick can remove the sign in between.
  const measureSignOffset = () =>
    page.getByText(/[+−]\d+\.\d\d%/).evaluateAll(([change]) => {
      const getX = (pattern) => {
        const text = change.firstChild;
        const range = new Range();
        range.setStart(text, text.data.search(pattern));
        range.setEnd(text, text.data.search(pattern) + 1);
        return range.getBoundingClientRect().x;
      };
      return change ? getX(/[+−]/) - getX(/\d/) : NaN;
    });

  await expect.poll(measureSignOffset).toBeLessThan(0);
});
