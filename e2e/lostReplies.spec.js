const { callApi, createFundedSession, expect, openApp, test } = require('./support/app');
const { loseReply } = require('./support/network');

const IBAN = 'DE89370400440532013000';

const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const listTransactions = async (session) => (await callApi(session, 'GET', '/transactions')).items;

/** The server handles the next transaction; its reply, and every question about it, are lost. */
async function loseReplies(page) {
  await page.route('**/api/submissions/resolve', (route) => route.abort());
  await loseReply(page, 'POST', '/transactions');
}

async function requestWithdrawal(page, amount) {
  await page.getByLabel('Amount').fill(amount);
  await page.getByLabel('IBAN').last().fill(IBAN);
  await press(page, 'Review withdrawal');
  await press(page, 'Request withdrawal');
}

async function loseWithdrawalReply(page) {
  const session = await createFundedSession();
  await openApp(page, '/funds?kind=withdrawal', { session });
  await loseReplies(page);
  await requestWithdrawal(page, '30');
  await expect(page.getByText(/may have arrived/)).toBeVisible();
  await page.unrouteAll();
  return session;
}

test('after a restart, a withdrawal whose reply was lost is shown instead of repeated', async ({
  page,
}) => {
  const session = await loseWithdrawalReply(page);

  await page.reload();
  await page.getByLabel('Amount').fill('30');

  await expect(page.getByText(/did arrive/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Review withdrawal' })).toBeDisabled();
  expect(await listTransactions(session)).toHaveLength(1);
});

test('a withdrawal whose reply was lost does not swallow the next of that amount', async ({
  page,
}) => {
  const session = await loseWithdrawalReply(page);
  await press(page, 'Check');
  await press(page, 'View');
  await press(page, 'Cancel withdrawal');
  await press(page, 'Yes, cancel it');
  await expect(page.getByTestId('transactionSummary')).toContainText('Cancelled');
  await press(page, 'Back');

  await requestWithdrawal(page, '30');

  await expect(page.getByText('Withdrawal requested')).toBeVisible();
  const statuses = (await listTransactions(session)).map(({ status }) => status);
  expect(statuses).toEqual(['created', 'cancelled']);
});
