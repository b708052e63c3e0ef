const { callApi, expect, openApp, test } = require('./support/app');
const { scheduleRelease } = require('./support/releases');

const DAY_MS = 24 * 60 * 60 * 1000;

async function listEvents(params) {
  return (await callApi(null, 'GET', `/events?${new URLSearchParams(params)}`)).items;
}

/** Returns the event of a scheduled release once the server has imported it. */
async function waitForImport({ title }) {
  await expect.poll(() => listEvents({ q: title }), { timeout: 30_000 }).toHaveLength(1);
  return (await listEvents({ q: title }))[0];
}

/** Returns the events of the week, from Sunday in UTC, that is `weekOffset` from the current one. */
function listWeekEvents(weekOffset) {
  const today = new Date();
  const start = today.setUTCHours(0, 0, 0, 0) + (7 * weekOffset - today.getUTCDay()) * DAY_MS;
  const [from, to] = [start, start + 7 * DAY_MS].map((time) => new Date(time).toISOString());
  return listEvents({ from, to });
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
    // Early on Sunday the previous week still changes, as its last releases are withdrawn.
    const events = await listWeekEvents(-2);
    await openApp(page, '/calendar');
    await clickButton(page, 'Previous week');
    await clickButton(page, 'Previous week');
    await expect(page.getByTestId('eventRow')).toHaveCount(events.length);
    // One later reply adds the typical move to every row that has one.
    await expect(
      page.getByRole('button', { name: /United States, Business Confidence.*Typically \d+ pips$/ }),
    ).toBeVisible();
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
  // A week with few events would fit a full screen without scrolling.
  await page.setViewportSize({ width: 390, height: 560 });
  await openApp(page, '/calendar');
  await clickButton(page, 'Previous week');
  await expect(page.getByTestId('eventRow').first()).toBeInViewport();

  await page.getByRole('radio', { name: /^Wed .*high-volatility events/ }).click();

  const list = page.getByTestId('calendar-list');
  await expect(list.getByRole('heading', { name: /^Wed / }).last()).toBeInViewport();
  await expect.poll(() => list.evaluate((element) => element.scrollTop)).toBeGreaterThan(0);
});

test('the filter is remembered after a restart', async ({ page }) => {
  await openApp(page, '/calendar');
  await clickButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'High' }).click();
  await expect(page.getByRole('checkbox', { name: 'High' })).toBeChecked();

  await page.reload();

  await expect(page.getByRole('switch', { name: 'High' })).toBeChecked();
});

test('an actual arrives on the open Event screen', async ({ page }) => {
  const release = await scheduleRelease({ secondsAhead: 0 });
  const event = await waitForImport(release);
  const row = page.getByTestId('figureRow').filter({ hasText: event.title });
  await openApp(page, `/event/${event.id}`, { room: 'calendar' });
  await expect(row).toContainText('–');

  await release.publishActual('256K');

  await expect(row).toContainText('256K');
});

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('an event on Thursday at 23:30 UTC is listed under Friday by a Friday filter', async ({
    page,
  }) => {
    const friday = new Date(Date.now() + 14 * DAY_MS);
    friday.setUTCDate(friday.getUTCDate() + 5 - friday.getUTCDay());
    friday.setUTCHours(0, 0, 0, 0);
    const secondsAhead = Math.round((friday - Date.now()) / 1000) - 30 * 60 + 5;
    const event = await waitForImport(await scheduleRelease({ secondsAhead }));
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
