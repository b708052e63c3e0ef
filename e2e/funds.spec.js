const backOffice = require('./backOffice');
const {
  createEmail,
  createFundedSession,
  createSession,
  expect,
  openApp,
  signInOnScreen,
  test,
} = require('./support/app');
const { SERVER_URL } = require('./support/stack');
const {
  PDF,
  attachFile,
  completeProfile,
  getSlot,
  sendForReview,
} = require('./support/verification');

const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

async function attachAndSendDocument(page, kind) {
  const slot = getSlot(page, `Proof of ${kind}`);
  await attachFile(page, slot, PDF);
  await sendForReview(slot);
}

test('Acceptance 8: Open Live names the missing steps', async ({ page }) => {
  await openApp(page, '/account', { session: await createSession() });

  await press(page, 'Open Live');

  await expect(page.getByText('Get verified first')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /To do$/ }).filter({ hasNotText: 'Verification' }),
  ).toHaveText([/Personal details/, /Proof of identity/, /Proof of address/]);
});

test('Acceptance 10: withdrawing 150 from 100 exceeds balance', async ({ page }) => {
  await openApp(page, '/account', { session: await createFundedSession() });
  await press(page, 'Withdraw');

  await page.getByLabel('Amount').fill('150');

  await expect(page.getByText(/exceeds balance/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Review withdrawal' })).toBeDisabled();
});

test('Acceptance 12: airplane mode shows cached rates and disables Deposit', async ({
  page,
  context,
}) => {
  await openApp(page, '/account', { session: await createFundedSession() });
  await expect(page.getByRole('button', { name: 'Deposit' })).toBeEnabled();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText('Simulated data')).toBeVisible();

  await context.setOffline(true);

  await expect(page.getByRole('status').last()).toHaveText(/^Offline – updated \d\d:\d\d$/);
  await expect(page.getByTestId('bid:EUR/USD')).toHaveText(/^\d\.\d{5}$/);
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByRole('button', { name: 'Deposit' })).toBeDisabled();
});

test('a new user gets verified, opens a live account, deposits and withdraws', async ({
  page,
  browser,
}) => {
  test.slow();
  const email = createEmail();
  const staffPage = await browser.newPage({ viewport: { width: 1280, height: 900 } });
  await backOffice.signInAsStaff(staffPage, SERVER_URL);

  await test.step('sign in and complete the profile', async () => {
    await openApp(page, '/account');
    await press(page, 'Sign in');
    await signInOnScreen(page, email);
    await page.getByRole('button', { name: /^Verification/ }).click();
    await completeProfile(page);
  });

  await test.step('have one document rejected, then both approved', async () => {
    await attachAndSendDocument(page, 'identity');
    await attachAndSendDocument(page, 'address');
    await backOffice.rejectDocument(staffPage, SERVER_URL, {
      email,
      kind: 'address',
      reason: 'The bill is too old.',
    });
    await expect(page.getByText('The bill is too old.').first()).toBeVisible();
    await attachAndSendDocument(page, 'address');
    await backOffice.approveDocument(staffPage, SERVER_URL, { email, kind: 'identity' });
    await backOffice.approveDocument(staffPage, SERVER_URL, { email, kind: 'address' });
    await expect(page.getByText('You’re verified')).toBeVisible();
  });

  await test.step('open a live account', async () => {
    await page.goto('/account');
    await press(page, 'Open Live');
    await press(page, 'Open live account');
    await expect(page.getByText('Active', { exact: true })).toBeVisible();
  });

  await test.step('deposit by card', async () => {
    await press(page, 'Deposit');
    await page.getByRole('radio', { name: '250' }).click();
    await press(page, 'Review deposit');
    await press(page, 'Continue to payment');
    await page.frameLocator('iframe').getByRole('button', { name: /^Pay/ }).click();
    await expect(page.getByTestId('transactionSummary')).toHaveText('+250.00USDCompleted');
  });

  await test.step('withdraw to the card', async () => {
    await press(page, 'Back');
    await page.getByRole('tab', { name: 'Withdraw' }).click();
    await page.getByLabel('Amount').fill('100');
    await press(page, 'Review withdrawal');
    await press(page, 'Request withdrawal');
    await backOffice.approveWithdrawal(staffPage, SERVER_URL, { email });
    await expect(page.getByTestId('transactionSummary')).toHaveText('−100.00USDCompleted');
  });

  await page.goto('/account');
  await expect(page.getByLabel('150.00 USD', { exact: true })).toBeVisible();
  await staffPage.close();
});
