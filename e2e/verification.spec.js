const { callApi, createSession, expect, openApp, sendJson, test } = require('./support/app');
const { SERVER_URL } = require('./support/stack');
const {
  PDF,
  attachFile,
  completeProfile,
  getSlot,
  sendForReview,
} = require('./support/verification');

function decideDocument(session, decision) {
  const body = { email: session.user.email, ...decision };
  return sendJson(`${SERVER_URL}/dev/document-decisions`, { body });
}

// Chromium's generated video is the camera. A page that was not granted it is denied.
test.use({
  launchOptions: [
    ({ launchOptions }, use) =>
      use({ ...launchOptions, args: ['--use-fake-device-for-media-stream'] }),
    { scope: 'worker' },
  ],
});

test('Acceptance 9: a denied camera is explained, Attach works and 11 MB is rejected', async ({
  page,
}) => {
  await openApp(page, '/verification', { session: await createSession() });
  const slot = getSlot(page, 'Proof of identity');

  await slot.getByRole('button', { name: 'Take photo' }).click();
  await expect(slot.getByText('isn’t allowed to use the camera')).toBeVisible();
  await expect(slot.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await attachFile(page, slot, Buffer.concat([PDF], 11 * 1024 * 1024));
  await expect(slot.getByText('This file is larger than 10 MB')).toBeVisible();

  await attachFile(page, slot, PDF);
  await expect(slot.getByText(/^scan\.pdf · /)).toBeVisible();
});

test('a new user is verified after one rejection', async ({ page, context }) => {
  const session = await createSession();
  await context.grantPermissions(['camera']);
  await openApp(page, '/verification', { session });
  const identitySlot = getSlot(page, 'Proof of identity');
  const addressSlot = getSlot(page, 'Proof of address');

  await completeProfile(page);
  await expect(page.getByText('2 steps to a live account')).toBeVisible();
  expect(await callApi(session, 'GET', '/profile')).toMatchObject({
    dob: '1990-05-20',
    phone: '+66812345678',
  });

  await identitySlot.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Take the photo' }).click();
  await page.getByRole('button', { name: 'Use photo' }).click();
  await sendForReview(identitySlot);
  await attachFile(page, addressSlot, PDF);
  await sendForReview(addressSlot);

  await decideDocument(session, { kind: 'identity' });
  await decideDocument(session, { kind: 'address', reason: 'The bill is too old.' });
  await expect(addressSlot.getByText('The bill is too old.')).toBeVisible();

  await attachFile(page, addressSlot, PDF);
  await sendForReview(addressSlot);
  await decideDocument(session, { kind: 'address' });
  await expect(page.getByText('You’re verified')).toBeVisible();
});

test('a verified client corrects their name and is verified again', async ({ page }) => {
  const session = await createSession();
  await sendJson(`${SERVER_URL}/dev/verified-users`, { body: { email: session.user.email } });
  await openApp(page, '/profile', { session });

  await page.getByRole('button', { name: 'Correct' }).click();
  await page.getByLabel('Last name').fill('Klient');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  for (const kind of ['identity', 'address']) {
    const slot = getSlot(page, `Proof of ${kind}`);
    await attachFile(page, slot, PDF);
    await sendForReview(slot);
    await decideDocument(session, { kind });
  }

  await expect(page.getByText('You’re verified')).toBeVisible();
  expect(await callApi(session, 'GET', '/profile')).toMatchObject({ lastName: 'Klient' });
});
