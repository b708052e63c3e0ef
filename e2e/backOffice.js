/**
 * Drives the back office for end-to-end tests. `page` is a Playwright page of its own, and
 * `baseUrl` is the server's origin, such as `http://127.0.0.1:8000`.
 */
const { expect } = require('@playwright/test');

async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function expectNotice(page, text) {
  await page.getByRole('status').filter({ hasText: text }).waitFor();
}

/** Opens the client's oldest case in a queue, reloading until a worker has put it there. */
async function openCase(page, queueUrl, email, rowText = '') {
  const link = page
    .getByRole('row')
    .filter({ has: page.getByText(email, { exact: true }), hasText: rowText })
    .getByRole('link')
    .first();
  await expect(async () => {
    await page.goto(queueUrl);
    expect(await link.count()).toBe(1);
  }).toPass({ timeout: 30_000 });
  await link.click();
}

async function confirmDecision(page, buttonName, expectedNotice) {
  await pressButton(page, buttonName);
  await pressButton(page, 'Confirm');
  await expectNotice(page, expectedNotice);
}

async function signInAsStaff(page, baseUrl, email = 'staff@example.test') {
  await page.goto(`${baseUrl}/backoffice/`);
  await page.getByLabel('Test login').fill(email);
  await pressButton(page, 'Sign in with Google');
  await page.getByRole('heading', { name: 'Overview' }).waitFor();
}

/** `kind` is `identity` or `address`. */
async function approveDocument(page, baseUrl, { email, kind }) {
  await openCase(page, `${baseUrl}/backoffice/documents/`, email, `Proof of ${kind}`);
  await pressButton(page, 'Approve');
  await expectNotice(page, 'approved');
}

async function rejectDocument(page, baseUrl, { email, kind, reason }) {
  await openCase(page, `${baseUrl}/backoffice/documents/`, email, `Proof of ${kind}`);
  await page.getByLabel('Reason for rejecting').fill(reason);
  await pressButton(page, 'Reject');
  await expectNotice(page, 'rejected');
}

async function approveWithdrawal(page, baseUrl, { email }) {
  await openCase(page, `${baseUrl}/backoffice/withdrawals/`, email);
  await confirmDecision(page, 'Approve', 'Withdrawal approved');
}

/** Completes the bank part of an approved withdrawal. */
async function recordBankTransfer(page, baseUrl, { email, reference }) {
  await openCase(page, `${baseUrl}/backoffice/transfers/`, email);
  await confirmDecision(page, 'Claim this transfer', 'Transfer claimed');
  await page.getByLabel("Bank's reference").fill(reference);
  await confirmDecision(page, 'Record as sent', 'Transfer recorded');
}

async function returnBankTransfer(page, baseUrl, { email, reason }) {
  await openCase(page, `${baseUrl}/backoffice/transfers/?q=${encodeURIComponent(email)}`, email);
  await page.getByLabel('Reason').fill(reason);
  await confirmDecision(page, 'Record as returned', 'Transfer returned');
}

async function confirmBankDeposit(page, baseUrl, { email, amount }) {
  await openCase(page, `${baseUrl}/backoffice/deposits/`, email);
  await page.getByLabel('Amount that arrived').fill(amount);
  await confirmDecision(page, 'Credit', 'Deposit confirmed');
}

/** `kind` is `analysis` or `company`. */
async function publishArticle(
  page,
  baseUrl,
  { headline, body, kind = 'analysis', authorRole = 'Senior analyst', symbols = [] },
) {
  await page.goto(`${baseUrl}/backoffice/articles/new`);
  await page.getByLabel('Headline').fill(headline);
  await page.getByLabel('Type').selectOption(kind);
  await page.getByLabel('Author role').fill(authorRole);
  await page.getByLabel('Body').fill(body);
  for (const symbol of symbols) await page.getByLabel(symbol).check();
  await pressButton(page, 'Save draft');
  await pressButton(page, 'Publish now');
  await expectNotice(page, 'The article is published.');
}

module.exports = {
  approveDocument,
  approveWithdrawal,
  confirmBankDeposit,
  publishArticle,
  recordBankTransfer,
  rejectDocument,
  returnBankTransfer,
  signInAsStaff,
};
