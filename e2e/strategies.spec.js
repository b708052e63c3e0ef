const { callApi, createFundedSession, expect, openApp, test } = require('./support/app');

test('following reserves the amount, and unfollowing releases it', async ({ page }) => {
  const session = await createFundedSession();
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getAvailableBalance = async () =>
    (await callApi(session, 'GET', '/accounts')).items[0].availableBalance;
  await openApp(page, '/strategies', { session });
  await page.getByRole('tab', { name: 'Lowest risk' }).click();
  await page.getByRole('link', { name: /Steady Carry/ }).click();
  await expect(page.getByRole('img', { name: /^Return curve/ })).toBeVisible();

  await getButton('Follow').click();
  await page.getByLabel('Amount', { exact: true }).fill('60');
  await getButton('Review').click();
  await expect(getButton('Start following')).toBeVisible();
  expect(await getAvailableBalance()).toBe('100.00');
  await getButton('Start following').click();
  await expect(page.getByText('Copying', { exact: true })).toBeVisible();
  expect(await getAvailableBalance()).toBe('40.00');

  await getButton('Back').click();
  await expect(page.getByRole('heading', { name: 'You follow' })).toBeVisible();
  await page.getByRole('link', { name: /Steady Carry/ }).click();
  await getButton('Unfollow').click();
  await getButton('Yes, unfollow').click();
  await expect(getButton('Follow')).toBeEnabled();
  await expect.poll(getAvailableBalance).toBe('100.00');
});
