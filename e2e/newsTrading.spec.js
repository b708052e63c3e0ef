const { callApi, createSession, expect, openApp, sendJson, test } = require('./support/app');
const { scheduleRelease } = require('./support/releases');
const { STAND_IN_URL } = require('./support/stack');

/** Neither currency has a release every few minutes, so the test's own release is the next one. */
const SYMBOL = 'AUD/NZD';

test('a release goes from countdown to actual on the Dashboard, with the move since', async ({
  page,
}) => {
  const session = await createSession();
  await callApi(session, 'POST', '/portfolios', { name: 'Pacific', symbols: [SYMBOL] });
  await openApp(page, '/', { session, room: 'calendar' });
  await expect(page.getByRole('heading', { name: 'Pacific' })).toBeVisible();

  const release = await scheduleRelease({ country: 'NZ', currency: 'NZD', secondsAhead: 25 });

  const card = page.getByTestId('liveRelease').filter({ hasText: release.title });
  await expect(card.getByRole('timer')).toHaveText(/^00:\d\d$/);
  await expect(card).not.toContainText('256K');

  // The source lists the actual from the time of the release.
  await release.publishActual('256K');

  await expect(card).toContainText('256K', { timeout: 45_000 });
  await expect(card.getByRole('timer')).toHaveCount(0);

  await sendJson(`${STAND_IN_URL}/market/move`, { body: { symbol: SYMBOL, pips: 60 } });

  await expect(card).toContainText(/AUD\/NZD since the release\+[3-9]\d\.\d pips/);
});

test('a past release on the Event screen opens the chart at its marker', async ({ page }) => {
  const query = `q=Non-Farm&from=${new Date().toISOString()}`;
  const [event] = (await callApi(null, 'GET', `/events?${query}`)).items;
  await openApp(page, `/event/${event.id}`);
  await expect(page.getByTestId('figureHistory').getByTestId('bar')).toHaveCount(12);
  await page.getByTestId('pairRank').first().click();
  await expect(page.getByTestId('reactionRow')).toHaveCount(12);

  await page.getByTestId('reactionRow').nth(5).click();
  await page.getByRole('button', { name: /Events: [2-9]/ }).click();

  await expect(page.getByTestId('releaseRow').filter({ hasText: 'Non-Farm' })).toBeVisible();
});
