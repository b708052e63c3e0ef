const {
  callApi,
  createEmail,
  createFundedSession,
  createSession,
  expect,
  openApp,
  sendJson,
  test,
} = require('./support/app');
const { loseReply } = require('./support/network');
const { STAND_IN_URL } = require('./support/stack');

test('deleting account data signs out, and signing in again starts empty', async ({ page }) => {
  const session = await createSession();
  await callApi(session, 'POST', '/portfolios', { name: 'Asia', symbols: ['USD/JPY'] });
  await openApp(page, '/settings', { session });

  await page.getByRole('button', { name: 'Delete account data' }).click();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your data has been deleted')).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect.poll(() => page.evaluate(() => localStorage.getItem('secure.session'))).toBeNull();
  const newSession = await createSession(session.user.email);
  expect((await callApi(newSession, 'GET', '/portfolios')).items).toEqual([]);
});

test('a live balance blocks the deletion and leads to Withdraw', async ({ page }) => {
  await openApp(page, '/delete-account', { session: await createFundedSession() });
  await expect(page.getByRole('button', { name: 'Delete my data' })).toBeDisabled();

  await page.getByRole('button', { name: /Withdraw your balance/ }).click();

  await expect(page.getByRole('button', { name: 'Review withdrawal' })).toBeVisible();
});

test('a deletion whose reply is lost completes without a retry', async ({ page }) => {
  await openApp(page, '/delete-account', { session: await createSession() });
  await loseReply(page, 'DELETE', '/me');

  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your data has been deleted')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('closing an account requests the withdrawal of its remainder', async ({ page }) => {
  const body = { email: createEmail(), balance: '4.20' };
  await sendJson(`${STAND_IN_URL}/trading-platform/dev/funded-clients`, { body });
  const session = await createSession(body.email);
  await openApp(page, '/delete-account', { session });

  await page.getByRole('button', { name: /Close the account to get its balance/ }).click();
  await page.getByRole('textbox', { name: 'IBAN' }).fill('DE89 3704 0044 0532 0130 00');
  await page.getByRole('button', { name: 'Pay out and close' }).click();

  await expect(page.getByRole('button', { name: 'View payout' })).toBeVisible();
  expect((await callApi(session, 'GET', '/transactions')).items).toMatchObject([
    { amount: '4.20', stage: 'awaiting_review' },
  ]);
});
