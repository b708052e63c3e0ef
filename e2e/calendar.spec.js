const { randomUUID } = require('node:crypto');

const { callApi, expect, openApp, sendJson, test } = require('./support/app');
const { STAND_IN_URL } = require('./support/stack');

const DAY_MS = 24 * 60 * 60 * 1000;

/** Adds a release to the simulated feed, and returns it once the server has imported it. */
async function scheduleRelease(secondsAhead) {
  const title = `Payrolls ${randomUUID().slice(0, 8)}`;
  await sendJson(`${STAND_IN_URL}/calendar/releases`, { body: { title, secondsAhead } });
  const findEvent = async () =>
    (await callApi(null, 'GET', `/events?q=${encodeURIComponent(title)}`)).items[0];
  await expect.poll(findEvent, { timeout: 30_000 }).toBeDefined();
  return findEvent();
}

function listRowLabels(page) {
  return page
    .getByTestId('eventRow')
    .evaluateAll((rows) => rows.map((row) => row.getAttribute('aria-label')).sort());
}

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function closeFilters(page) {
  await clickButton(page, 'Show events');
  await expect(page.getByRole('button', { name: 'Show events' })).toBeHidden();
}

test.describe('on a screen that holds a whole week', () => {
  test.use({ viewport: { width: 390, height: 4000 }, timezoneId: 'UTC' });

  test('Acceptance 4: filtering to volatility 3 and US lists only matches, and Clear restores the list', async ({
    page,
  }) => {
    await openApp(page, '/calendar');
    await clickButton(page, 'Previous week');
    await expect(page.getByRole('button', { name: /Oil Inventories.*actual/ })).toBeVisible();
    await expect(page.getByText(/^Today, /)).toHaveCount(0);
    const allLabels = await listRowLabels(page);
    const expectedLabels = allLabels.filter((label) => /United States.*High vol/.test(label));

    await clickButton(page, 'Filters');
    await page.getByRole('checkbox', { name: 'High' }).click();
    await page.getByRole('checkbox', { name: 'United States' }).click();
    await closeFilters(page);

    expect(expectedLabels.length).toBeGreaterThan(0);
    await expect.poll(() => listRowLabels(page)).toEqual(expectedLabels);
    await clickButton(page, 'Clear');
    await expect.poll(() => listRowLabels(page)).toEqual(allLabels);
  });
});

test('a day of the strip scrolls the list to that day', async ({ page }) => {
  await openApp(page, '/calendar');
  await clickButton(page, 'Previous week');

  await page.getByRole('radio', { name: /^Wed .*high-volatility events/ }).click();

  const list = page.getByTestId('calendar-list');
  await expect(list.getByRole('heading', { name: /^Wed / }).last()).toBeInViewport();
  await expect.poll(() => list.evaluate((element) => element.scrollTop)).toBeGreaterThan(0);
});

test('the filter is remembered after a restart', async ({ page }) => {
  await openApp(page, '/calendar');
  await clickButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'High' }).click();

  await page.reload();

  await expect(page.getByRole('switch', { name: 'High' })).toBeChecked();
});

test('an actual arrives on the open Event screen', async ({ page }) => {
  await openApp(page, '/calendar');
  const event = await scheduleRelease(30);
  await page.goto(`/event/${event.id}`);

  await expect(page.getByTestId('figureRow').filter({ hasText: event.title })).toContainText('–');

  await expect(page.getByTestId('figureRow').filter({ hasText: event.title })).toContainText(
    '256K',
    { timeout: 50_000 },
  );
});

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('an event on Thursday at 23:30 UTC is listed under Friday by a Friday filter', async ({
    page,
  }) => {
    const friday = new Date(Date.now() + 14 * DAY_MS);
    friday.setUTCDate(friday.getUTCDate() + 5 - friday.getUTCDay());
    friday.setUTCHours(0, 0, 0, 0);
    const event = await scheduleRelease(Math.round((friday - Date.now()) / 1000) - 30 * 60 + 5);
    await openApp(page, '/calendar');

    await clickButton(page, 'Filters');
    await page.getByRole('button', { name: /^From, / }).click();
    await page.getByLabel('Date picker').fill(friday.toISOString().slice(0, 10));
    await page.getByRole('searchbox', { name: 'Keyword' }).fill(event.title);
    await closeFilters(page);

    await expect(page.getByTestId('eventRow')).toHaveCount(1);
    await expect(page.getByTestId('eventRow')).toHaveAccessibleName(/^08:30, United States, Pay/);
    await expect(page.getByText('GMT+9').first()).toBeVisible();
  });
});
