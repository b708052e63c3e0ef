const {
  callApi,
  createSession,
  expect,
  openApp,
  sendJson,
  signInOnScreen,
  test,
} = require('./support/app');
const { loseReply } = require('./support/network');
const { STAND_IN_URL } = require('./support/stack');

/** Opens Alerts on a phone with push permission, and returns its token once that is registered. */
async function openAlertsWithPush(page, session) {
  const token = `e2e-${session.user.id}`;
  await page.addInitScript((device) => localStorage.setItem('fakePush', JSON.stringify(device)), {
    permission: 'granted',
    token,
  });
  await Promise.all([
    page.waitForResponse('**/api/devices'),
    openApp(page, '/alerts', { session }),
  ]);
  return token;
}

/** Opens the form, and waits for the tick that prefills its price for the last time. */
async function openAlertForm(page, symbol) {
  await page.getByRole('button', { name: 'New price alert' }).click();
  await page.getByRole('searchbox').fill(symbol);
  await page.getByRole('radio', { name: symbol }).click();
  const bid = page.getByTestId(`bid:${symbol}`).filter({ visible: true });
  await expect(bid).toHaveText(/\d/);
  await expect(bid).not.toHaveText(await bid.textContent());
}

async function saveAlertAboveBid(page, session) {
  const { items } = await callApi(session, 'GET', '/quotes');
  const { bid } = items.find(({ symbol }) => symbol === 'EUR/USD');
  await page.getByLabel('Alert price').fill((bid + 0.0005).toFixed(5));
  await page.getByRole('tab', { name: 'Rises above' }).click();
  const reply = page.waitForResponse(
    (response) => response.url().endsWith('/alerts') && response.request().method() === 'POST',
  );
  await page.getByRole('button', { name: 'Create alert' }).click();
  expect((await reply).status()).toBe(201);
}

test('Acceptance 7: a crossed price sends one push and the alert becomes inactive', async ({
  page,
}) => {
  const session = await createSession();
  const token = await openAlertsWithPush(page, session);
  await openAlertForm(page, 'EUR/USD');
  // The simulated market can pass the level before the request arrives, which is refused.
  await expect(() => saveAlertAboveBid(page, session)).toPass();

  await sendJson(`${STAND_IN_URL}/market/move`, { body: { symbol: 'EUR/USD', pips: 20 } });

  await expect(page.getByRole('alert').getByText(/^EUR\/USD rose above/)).toBeVisible();
  await expect(page.getByText(/^Triggered/)).toBeVisible();
  await expect(page.getByRole('switch', { name: /^EUR\/USD, Above/ })).not.toBeChecked();
  const pushes = await sendJson(`${STAND_IN_URL}/push-relay/pushes?token=${token}`, {
    method: 'GET',
  });
  expect(pushes.items).toHaveLength(1);
});

test('a guest who taps Remind me has the reminder after signing in', async ({ page }) => {
  const tomorrow = new Date(Date.now() + 24 * 60 * 60 * 1000).toISOString();
  const { items } = await callApi(null, 'GET', `/events?impact=3&from=${tomorrow}`);
  await openApp(page, `/event/${items[0].id}`);

  await page.getByRole('button', { name: 'Remind me' }).click();
  await page.getByRole('radio', { name: '60 min' }).click();
  await page.getByRole('button', { name: 'Set reminder' }).click();
  await signInOnScreen(page);

  await expect(page.getByRole('button', { name: 'Reminder: 60 min before' })).toBeVisible();
});

test('a lost reply to a new alert leaves one alert', async ({ page }) => {
  const session = await createSession();
  await openApp(page, '/alerts', { session });
  await openAlertForm(page, 'EUR/USD');
  await page.getByLabel('Alert price').fill('9');
  await loseReply(page, 'POST', '/alerts');

  await page.getByRole('button', { name: 'Create alert' }).click();

  await expect(page.getByText('Price alert set')).toBeVisible();
  expect((await callApi(session, 'GET', '/alerts')).items).toHaveLength(1);
});

test('simultaneous pushes are each shown', async ({ page }) => {
  const token = await openAlertsWithPush(page, await createSession());
  const titles = ['First push', 'Second push'];
  const notifications = titles.map((title) => ({
    platform: 2,
    tokens: [token],
    title,
    message: 'Body',
    data: { id: title },
  }));

  await sendJson(`${STAND_IN_URL}/push-relay/api/push`, { body: { notifications } });

  for (const title of titles) await expect(page.getByText(title)).toBeInViewport();
});

test('a swipe deletes an alert', async ({ page }) => {
  const session = await createSession();
  const alert = { type: 'price', symbol: 'EUR/USD', condition: 'above', price: 9 };
  await callApi(session, 'POST', '/alerts', alert);
  await openApp(page, '/alerts', { session });
  // The notice about the push permission moves the rows down.
  await expect(page.getByRole('button', { name: 'Allow' })).toBeVisible();

  const { y } = await page.getByText('Above 9.00000').boundingBox();
  await page.mouse.move(220, y);
  await page.mouse.down();
  await page.mouse.move(60, y, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No alerts yet')).toBeVisible();
});

test('a move alert with a note reaches the inbox of a user without push', async ({ page }) => {
  const session = await createSession();
  await openApp(page, '/alerts', { session });
  // No other test moves either currency, and neither has a release every few minutes.
  await openAlertForm(page, 'CAD/CHF');
  await page.getByRole('tab', { name: 'Sharp move' }).click();
  await page.getByLabel('Move in pips, up or down').fill('30');
  await page.getByRole('tab', { name: '1 min', exact: true }).click();
  await page.getByLabel('Note (optional)').fill('Close half');
  await page.getByRole('button', { name: 'Create alert' }).click();
  await expect(page.getByText('Moves 30 pips within 1 min')).toBeVisible();

  await sendJson(`${STAND_IN_URL}/market/move`, { body: { symbol: 'CAD/CHF', pips: 45 } });

  await expect(page.getByText(/^Triggered/)).toBeVisible();
  await openApp(page, '/inbox', { session });
  await expect(
    page.getByRole('button', { name: /^New, CAD\/CHF rose .*Close half/s }),
  ).toBeVisible();
  await expect
    .poll(async () => (await callApi(session, 'GET', '/notifications')).unreadCount)
    .toBe(0);
});
