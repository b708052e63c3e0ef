/** Drives the Verification screen, which must be open. */
const { readFileSync } = require('node:fs');

const { expect } = require('@playwright/test');

const PDF = readFileSync(require.resolve('../../server/tests/verification/inputs/statement.pdf'));

const getSlot = (page, name) => page.getByRole('group', { name });

async function attachFile(page, slot, buffer) {
  const chooserPromise = page.waitForEvent('filechooser');
  await slot.getByRole('button', { name: 'Attach file' }).click();
  await (await chooserPromise).setFiles({ name: 'scan.pdf', mimeType: 'application/pdf', buffer });
}

async function sendForReview(slot) {
  await slot.getByRole('button', { name: 'Send for review' }).click();
  await expect(slot.getByText('Under review')).toBeVisible();
}

async function completeProfile(page) {
  await page.getByRole('button', { name: 'Complete profile' }).click();
  await page.getByLabel('First name').fill('สมชาย');
  await page.getByLabel('Last name').fill('ใจดี');
  await page.getByRole('button', { name: /^Date of birth/ }).click();
  await page.getByLabel('Date picker').fill('1990-05-20');
  await page.getByRole('button', { name: /^Country of residence/ }).click();
  await page.getByRole('searchbox', { name: 'Search countries' }).fill('thai');
  await page.getByRole('radio', { name: 'Thailand' }).click();
  await page.getByLabel('Street address').fill('1 Test Road');
  await page.getByLabel('City').fill('Bangkok');
  await page.getByLabel('Phone number').fill('081 234 5678');
  await page.getByRole('button', { name: 'Save' }).click();
}

module.exports = { PDF, attachFile, completeProfile, getSlot, sendForReview };
