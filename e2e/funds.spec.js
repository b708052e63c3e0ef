const backOffice = require('./backOffice');
const {
  callApi,
  createFundedSession,
  createSession,
  expect,
  openApp,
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

const getSummary = (page) => page.getByTestId('transactionSummary');

async function openStaffPage(browser) {
  const staffPage = await browser.newPage({ viewport: { width: 1280, height: 900 } });
  await backOffice.signInAsStaff(staffPage, SERVER_URL);
  return staffPage;
}

async function attachAndSendDocument(page, kind) {
  const slot = getSlot(page, `Proof of ${kind}`);
  await attachFile(page, slot, PDF);
  await sendForReview(slot);
}

async function openCheckout(page, session) {
  await openApp(page, '/account', { session });
  await press(page, 'Deposit');
  await page.getByRole('radio', { name: '250' }).click();
  await press(page, 'Review deposit');
  await press(page, 'Continue to payment');
  await page.locator('iframe').waitFor();
}

async function payCheckout(page) {
  await page.frameLocator('iframe').getByRole('button', { name: /^Pay/ }).click();
  await expect(getSummary(page)).toHaveText('+250.00USDCompleted');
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
  await expect(page.getByTestId('bid:EUR/USD')).toHaveText(/\d/);

  await context.setOffline(true);

  await expect(page.getByRole('status').last()).toHaveText(/^Offline – updated \d\d:\d\d$/);
  await expect(page.getByTestId('bid:EUR/USD')).toHaveText(/^\d\.\d{5}$/);
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByRole('button', { name: 'Deposit' })).toBeDisabled();
});

test('staff verify a new client in the back office after one rejection', async ({
  page,
  browser,
}) => {
  const session = await createSession();
  const { email } = session.user;
  const staffPage = await openStaffPage(browser);
  await openApp(page, '/verification', { session });
  await completeProfile(page);
  await attachAndSendDocument(page, 'identity');
  await attachAndSendDocument(page, 'address');

  await backOffice.rejectDocument(staffPage, SERVER_URL, {
    email,
    kind: 'address',
    reason: 'The bill is too old.',
  });
  await page.getByText('The bill is too old.').first().waitFor();
  await attachAndSendDocument(page, 'address');
  await backOffice.approveDocument(staffPage, SERVER_URL, { email, kind: 'identity' });
  await backOffice.approveDocument(staffPage, SERVER_URL, { email, kind: 'address' });

  await expect(page.getByText('You’re verified')).toBeVisible();
  await staffPage.close();
});

test('a verified client opens a live account', async ({ page }) => {
  await openApp(page, '/account', { session: await createFundedSession() });

  await press(page, 'Open Live');
  await press(page, 'Open live account');

  await expect(page.getByText('Active', { exact: true })).toHaveCount(2);
});

test('a card deposit is added to the balance', async ({ page }) => {
  await openCheckout(page, await createFundedSession());

  await payCheckout(page);

  await page.goto('/account');
  await expect(page.getByLabel('350.00 USD', { exact: true })).toBeVisible();
});

test('an abandoned checkout can be resumed and paid', async ({ page }) => {
  await openCheckout(page, await createFundedSession());
  await press(page, 'Back');
  await expect(getSummary(page)).toHaveText('250.00USDUnpaid');

  await press(page, 'Continue to payment');

  await payCheckout(page);
});

test('an abandoned checkout can be cancelled', async ({ page }) => {
  await openCheckout(page, await createFundedSession());
  await press(page, 'Back');

  await press(page, 'Cancel deposit');
  await press(page, 'Yes, cancel it');

  await expect(getSummary(page)).toHaveText('250.00USDCancelled');
});

test('an approved withdrawal is refunded to the card', async ({ page, browser }) => {
  const session = await createFundedSession();
  const staffPage = await openStaffPage(browser);
  await openCheckout(page, session);
  await payCheckout(page);
  await press(page, 'Back');
  await page.getByRole('tab', { name: 'Withdraw' }).click();
  await page.getByLabel('Amount').fill('100');
  await press(page, 'Review withdrawal');
  await press(page, 'Request withdrawal');

  await backOffice.approveWithdrawal(staffPage, SERVER_URL, session.user);

  await expect(getSummary(page)).toHaveText('−100.00USDCompleted');
  await staffPage.close();
});

test('a bank transfer that staff record as returned is shown as returned', async ({
  page,
  browser,
}) => {
  const session = await createFundedSession();
  const { email } = session.user;
  const staffPage = await openStaffPage(browser);
  const { items } = await callApi(session, 'GET', '/accounts');
  const { id } = await callApi(session, 'POST', '/transactions', {
    accountId: items[0].id,
    kind: 'withdrawal',
    amount: '60.00',
    bankAccount: { iban: 'DE89370400440532013000' },
  });
  await openApp(page, `/transaction/${id}`, { session });
  await backOffice.approveWithdrawal(staffPage, SERVER_URL, { email });
  await backOffice.recordBankTransfer(staffPage, SERVER_URL, { email, reference: 'SEPA-1' });

  await backOffice.returnBankTransfer(staffPage, SERVER_URL, { email, reason: 'Unknown payee.' });

  await expect(getSummary(page)).toHaveText('60.00USDReturned');
  await staffPage.close();
});
