const {
  callApi,
  createFundedSession,
  createSession,
  expect,
  openApp,
  test,
} = require('./support/app');

test('deleting account data signs out, and signing in again starts empty', async ({ page }) => {
  const session = await createSession();
  await callApi(session, 'POST', '/portfolios', { name: 'Asia', symbols: ['USD/JPY'] });
  await openApp(page, '/settings', { session });

  await page.getByRole('button', { name: 'Delete account data' }).click();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your data has been deleted')).toBeVisible();
  await expect(page).toHaveURL('/');
  expect(await page.evaluate(() => localStorage.getItem('secure.session'))).toBeNull();
  const newSession = await createSession(session.user.email);
  expect((await callApi(newSession, 'GET', '/portfolios')).items).toEqual([]);
});

test('a live balance blocks the deletion and leads to Withdraw', async ({ page }) => {
  await openApp(page, '/delete-account', { session: await createFundedSession() });
  await expect(page.getByRole('button', { name: 'Delete my data' })).toBeDisabled();

  await page.getByRole('button', { name: /Withdraw your balance/ }).click();

  await expect(page.getByRole('button', { name: 'Review withdrawal' })).toBeVisible();
});
