const {
  createSession,
  expect,
  expireSessionAtRequest,
  openApp,
  signInOnScreen,
  test,
} = require('./support/app');

test('Acceptance 2: a new portfolio appears on the Dashboard strip', async ({ page }) => {
  await openApp(page, '/markets', { session: await createSession() });
  await page.getByRole('button', { name: 'Portfolios' }).click();
  await page.getByRole('button', { name: 'New portfolio' }).click();
  await page.getByLabel('Name').fill('Asia');
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByRole('button', { name: 'Add instruments' }).click();
  await page.getByRole('checkbox', { name: 'USD/JPY' }).click();
  await expect(page.getByRole('checkbox', { name: 'USD/JPY' })).toBeChecked();

  await page.goto('/');

  const strip = page.getByTestId('rateStrip');
  await expect(strip.getByRole('heading')).toHaveText('Asia');
  await expect(strip.getByRole('button', { name: /, bid/ })).toHaveText([/USD\/JPY/]);
});

test('Acceptance 5: a pip of one lot of EUR/USD is 10.00 USD', async ({ page }) => {
  await openApp(page, '/');
  await page.getByRole('button', { name: 'Calculators' }).click();

  await page.getByRole('tab', { name: 'Pip', exact: true }).click();
  await page.getByLabel('Lots', { exact: true }).fill('1');

  await expect(page.getByLabel('10.00 USD', { exact: true })).toBeVisible();
});

test('Acceptance 6: converting 0 gives an inline error and no result', async ({ page }) => {
  await openApp(page, '/calculators');
  await page.getByRole('tab', { name: 'Converter' }).click();
  await expect(page.getByTestId('result')).toContainText('USD');

  await page.getByLabel('Amount').fill('0');

  await expect(page.getByText('Enter a number above zero.')).toBeVisible();
  await expect(page.getByTestId('result')).not.toContainText(/\d/);
});

test('an expired session leads to Sign-in and back to the open sheet', async ({ page }) => {
  const session = await createSession();
  await openApp(page, '/portfolios', { session });
  await page.getByRole('button', { name: 'New portfolio' }).click();
  await page.getByLabel('Name').fill('Asia');
  await expireSessionAtRequest(page, session, 'POST', '/portfolios');

  await page.getByLabel('Name').press('Enter');
  await signInOnScreen(page, session.user.email);

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Asia');
});

test('a guest’s star is kept through Sign-in', async ({ page }) => {
  await openApp(page, '/markets');
  await page.getByRole('button', { name: 'Add GBP/USD to a portfolio' }).click();

  await signInOnScreen(page);
  await page.getByRole('button', { name: 'Create', exact: true }).click();

  await expect(page.getByRole('button', { name: 'GBP/USD is in a portfolio' })).toBeVisible();
});
