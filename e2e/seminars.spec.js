const { randomUUID } = require('node:crypto');

const { signInAsStaff } = require('./backOffice');
const { callApi, createSession, expect, openApp, test } = require('./support/app');
const { SERVER_URL } = require('./support/stack');

const DAY_MS = 24 * 60 * 60 * 1000;
const JOINING_URL = 'https://webinars.example.test/join';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Saves an online seminar with one seat on the back office's `page`, and returns its title. */
async function submitSeminarForm(page) {
  const title = `Seminar ${randomUUID().slice(0, 8)}`;
  const day = new Date(Date.now() + DAY_MS).toISOString().slice(0, 10);
  await signInAsStaff(page, SERVER_URL);
  await page.goto(`${SERVER_URL}/backoffice/seminars/new`);
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Starts').fill(`${day}T18:00`);
  await page.getByLabel('Ends').fill(`${day}T19:00`);
  await page.getByLabel('Online event').check();
  await page.getByLabel('Joining link').fill(JOINING_URL);
  await page.getByLabel('Seats').fill('1');
  await getButton(page, 'Save seminar').click();
  await page.getByText('The seminar is open for registration.').waitFor();
  return title;
}

async function listSeminars(session, title) {
  const { items } = await callApi(session, 'GET', '/seminars?limit=1000');
  return items.filter((seminar) => seminar.title === title);
}

/** Creates a seminar in the back office, and returns it as the API lists it. */
async function createSeminar(context, session) {
  const page = await context.newPage();
  const [seminar] = await listSeminars(session, await submitSeminarForm(page));
  await page.close();
  return seminar;
}

async function registerOtherClient(seminar) {
  await callApi(await createSession(), 'POST', '/registrations', { seminarId: seminar.id });
}

test('Acceptance 11: a seminar with no free seat shows Full and disables Register', async ({
  page,
  context,
}) => {
  const session = await createSession();
  const seminar = await createSeminar(context, session);
  await registerOtherClient(seminar);

  await openApp(page, '/seminars', { session });
  await page.getByRole('link', { name: seminar.title }).click();

  await expect(getButton(page, 'Register')).toBeDisabled();
  await expect(page.getByText('Full', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('Full appears when the last seat is taken while the screen is open', async ({
  page,
  context,
}) => {
  const session = await createSession();
  const seminar = await createSeminar(context, session);
  await openApp(page, `/seminar/${seminar.id}`, { session, room: 'seminars' });
  await expect(page.getByText('1 seat left')).toBeVisible();

  await registerOtherClient(seminar);

  await expect(page.getByText('Full', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Register')).toBeDisabled();
});

test('registering takes a seat and shows the link; cancelling frees it', async ({
  page,
  context,
}) => {
  const session = await createSession();
  const seminar = await createSeminar(context, session);
  await openApp(page, `/seminar/${seminar.id}`, { session });

  await getButton(page, 'Register').click();
  await expect(page.getByText(JOINING_URL)).toBeVisible();
  await expect(page.getByText('1 of 1 taken')).toBeVisible();

  await getButton(page, 'Cancel registration').click();
  await getButton(page, 'Give up my seat').click();
  await expect(page.getByText('1 seat left')).toBeVisible();
  await expect(page.getByText(JOINING_URL)).toBeHidden();
});

test('Back and Save in the back office creates no second seminar', async ({ page }) => {
  const title = await submitSeminarForm(page);

  await page.goBack();
  await getButton(page, 'Save seminar').click();

  await expect(page.getByText('This is already saved. Nothing was changed.')).toBeVisible();
  expect(await listSeminars(await createSession(), title)).toHaveLength(1);
});
