const { randomUUID } = require('node:crypto');

const { publishArticle, signInAsStaff } = require('./backOffice');
const { expect, openApp, test } = require('./support/app');
const { SERVER_URL } = require('./support/stack');

test('an article published in the back office reaches an open app', async ({ page, context }) => {
  const headline = `Euro outlook ${randomUUID().slice(0, 8)}`;
  const editorPage = await context.newPage();
  await signInAsStaff(editorPage, SERVER_URL);
  await openApp(page, '/news', { room: 'news' });
  await expect(page.getByTestId('news-list').getByRole('link').first()).toBeVisible();

  await publishArticle(editorPage, SERVER_URL, {
    headline,
    body: 'The first paragraph.\nThe second paragraph.',
    authorRole: 'Chief economist',
    symbols: ['EUR/USD'],
  });

  await page.getByRole('link', { name: headline }).click();
  await expect(page.getByText('The second paragraph.', { exact: true })).toBeVisible();
  await expect(page.getByText('Chief economist').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^EUR\/USD, / })).toBeVisible();
});

test("a feed's story that an editor retracts leaves an open app", async ({ page, context }) => {
  const editorPage = await context.newPage();
  await signInAsStaff(editorPage, SERVER_URL);
  await editorPage.goto(`${SERVER_URL}/backoffice/articles/feeds`);
  await editorPage.getByRole('row').getByRole('link').last().click();
  const headline = await editorPage.getByRole('article').getByRole('heading').innerText();
  await openApp(page, `/article/${editorPage.url().split('/').at(-1)}`, { room: 'news' });
  await expect(page.getByRole('heading', { name: headline })).toBeVisible();

  editorPage.once('dialog', (dialog) => dialog.accept());
  await editorPage.getByRole('button', { name: 'Retract' }).click();

  await expect(page.getByRole('heading', { name: headline })).toBeHidden();
});
