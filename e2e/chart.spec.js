const { callApi, createSession, expect, openApp, test } = require('./support/app');
const { freezePrices } = require('./support/network');

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function openChart(page, { path = '/chart/EURUSD', ...options } = {}) {
  await freezePrices(page);
  await openApp(page, path, options);
  await expect(page.getByTestId('bidTag')).toBeVisible();
  await expect(page.getByTestId('releaseStrip')).toBeVisible();
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags from `{ x, y }` and leaves the button down. */
async function startDrag(page, { x, y }, deltaX, deltaY) {
  await page.mouse.move(x, y);
  // On a busy machine, a wait between these two would make the gesture a long press.
  await Promise.all([page.mouse.down(), page.mouse.move(x + deltaX, y + deltaY, { steps: 5 })]);
}

test('a short pan moves the candles without redrawing them', async ({ page }) => {
  await openChart(page);
  const candles = page.getByTestId('candlestick:positive');
  const readLayer = () =>
    candles.evaluate((path) => ({
      drawnX: path.getBBox().x,
      shownX: path.getBoundingClientRect().x,
    }));
  const initial = await readLayer();

  await startDrag(page, { x: 100, y: 300 }, 80, 0);

  await expect.poll(async () => (await readLayer()).shownX - initial.shownX).toBeGreaterThan(60);
  expect((await readLayer()).drawnX).toBe(initial.drawnX);
});

test('a dragged line keeps its points on other frames and after a restart', async ({ page }) => {
  await openChart(page);
  await pressButton(page, 'Drawings');
  await pressButton(page, 'Trend line');
  const handle = page.getByRole('slider', { name: 'Trend line, point 1' });
  const initialText = await handle.getAttribute('aria-valuetext');
  await handle.hover();
  await startDrag(page, await getCenter(handle), 24, 0);
  await page.mouse.up();
  await expect(handle).not.toHaveAttribute('aria-valuetext', initialText);
  const draggedText = await handle.getAttribute('aria-valuetext');

  await page.getByRole('tab', { name: 'D1' }).click();
  await page.reload();
  await expect(page.getByTestId('drawing:trend')).toBeAttached();
  await pressButton(page, 'Drawings');
  await page.getByTestId('drawingRow').click();

  await expect(handle).toHaveAttribute('aria-valuetext', draggedText);
});

test('dragging the price axis scales it, and a double tap resets it', async ({ page }) => {
  await openChart(page);
  const getHeight = async () =>
    (await page.getByTestId('candlestick:positive').boundingBox()).height;
  const initialHeight = await getHeight();
  const center = await getCenter(page.getByRole('slider', { name: 'Price scale' }));

  await startDrag(page, center, 0, 150);
  await page.mouse.up();
  await expect.poll(getHeight).toBeLessThan(initialHeight * 0.6);
  await page.mouse.dblclick(center.x, center.y, { delay: 30 });

  await expect.poll(getHeight).toBeGreaterThan(initialHeight * 0.9);
});

test('the plot and its panes take 60% of a phone with its bars', async ({ page }) => {
  const [phoneHeight, barsHeight, timeAxisHeight] = [844, 81, 24];
  await page.setViewportSize({ width: 390, height: phoneHeight - barsHeight });
  await openChart(page);

  const { height } = await page.getByTestId('chart').boundingBox();

  expect(height - timeAxisHeight).toBeGreaterThanOrEqual(phoneHeight * 0.6);
});

test('in Arabic the page is no wider than the screen', async ({ page }) => {
  await openChart(page, { settings: { language: 'ar' } });

  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(
    page.viewportSize().width,
  );
});

test("dragging an alert's line edits the alert", async ({ page }) => {
  const session = await createSession();
  const getAlert = async () => (await callApi(session, 'GET', '/alerts')).items[0];
  // On D1 the alert is too far from the bid for a simulated release to trigger it.
  await openChart(page, { session, path: '/chart/EURUSD?frame=D1' });
  const bidY = (await getCenter(page.getByTestId('bidTag'))).y;
  const [alertY, deltaY] = bidY > 350 ? [bidY - 120, -40] : [bidY + 120, 40];
  await page.mouse.move(100, alertY);
  await page.mouse.down();
  await expect(page.getByTestId('crosshairPrice')).toBeVisible();
  await page.mouse.up();
  await pressButton(page, 'Alert');
  await pressButton(page, 'Create alert');
  await expect(page.getByLabel('Alert price')).toBeHidden();
  const { price } = await getAlert();

  const { y } = await getCenter(page.getByLabel(/^Alert, [\d.]+$/));
  await page.mouse.click(100, bidY);
  await startDrag(page, { x: 100, y }, 0, deltaY);
  await page.mouse.up();

  await expect
    .poll(async () => Math.sign(price - (await getAlert()).price))
    .toBe(Math.sign(deltaY));
});

test('a tap on a line selects it', async ({ page }) => {
  await openChart(page);
  await pressButton(page, 'Drawings');
  await pressButton(page, 'Horizontal line');
  await pressButton(page, 'Done');
  const { y } = await getCenter(page.getByLabel(/^Horizontal line, [\d.]+$/));

  await page.mouse.click(60, y + 10);

  await expect(page.getByRole('slider', { name: 'Horizontal line, point 1' })).toBeVisible();
});
