const { callApi, expect, openApp, test } = require('./support/app');
const { createTrader } = require('./support/positions');

/** The worker reads a viewed account every 15 s, at a sweep interval of 5 s. */
const READING_TIMEOUT = { timeout: 40_000 };

test('a position appears on Account Hub, the Chart and the next release, until it is closed', async ({
  page,
}) => {
  test.slow();
  const { session, openPosition, closePosition } = await createTrader('5000.00');
  const query = `q=Non-Farm&from=${new Date().toISOString()}`;
  const [event] = (await callApi(null, 'GET', `/events?${query}`)).items;
  const row = page.getByRole('link', { name: /EUR\/USD Sell 0\.50/ });
  await openApp(page, '/account', { session });
  await expect(page.getByText(/^None now/)).toBeVisible(READING_TIMEOUT);

  const position = await openPosition({ symbol: 'EUR/USD', side: 'sell', lots: '0.50' });

  await expect(row).toContainText('No stop loss', READING_TIMEOUT);
  await row.click();
  await expect(page.getByTestId('chart').getByText('Sell 0.50')).toBeVisible();
  await page.goto(`/event/${event.id}`);
  await expect(page.getByText(/^±[\d.,]+ USD$/)).toBeVisible();

  await closePosition(position);

  await expect(page.getByText('Your exposure')).toBeHidden(READING_TIMEOUT);
  await page.goto('/account');
  await expect(page.getByText(/^None now/)).toBeVisible();
});
