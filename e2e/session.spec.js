const {
  callApi,
  createFundedSession,
  expect,
  expireSessionAtRequest,
  openApp,
  signInOnScreen,
  test,
} = require('./support/app');

const press = (page, name) => page.getByRole('button', { name }).last().click();

/** Matches the whole login, grouped or not: a part of it can occur in a random price or address. */
const buildLoginPattern = ({ login }) => new RegExp([...login].join(' ?'));

/** Edits the profile of a funded client, and saves it after the server has ended the session. */
async function saveProfileAfterExpiry(page) {
  const session = await createFundedSession();
  const [account] = (await callApi(session, 'GET', '/accounts')).items;
  await openApp(page, '/account', { session });
  await expect(page.getByText(buildLoginPattern(account)).first()).toBeVisible();
  await press(page, /^Profile/);
  await page.getByLabel('Phone').last().fill('+447400123999');
  await expireSessionAtRequest(page, session, 'PUT', '/profile');
  await press(page, 'Save');
  return { ...session, account };
}

test('the next user sees nothing of the user whose session ended', async ({ page }) => {
  const { account, user } = await saveProfileAfterExpiry(page);

  await signInOnScreen(page);

  await expect(page.getByLabel('First name')).toHaveValue('');
  expect(await page.locator('#root').textContent()).not.toMatch(buildLoginPattern(account));
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
});

test('the interrupted save completes when the same user signs in again', async ({ page }) => {
  const { user } = await saveProfileAfterExpiry(page);

  await signInOnScreen(page, user.email);

  const session = await createFundedSession(user.email);
  await expect
    .poll(async () => (await callApi(session, 'GET', '/profile')).phone)
    .toBe('+447400123999');
  await expect(page.getByText('Please sign in again.')).toHaveCount(0);
});
