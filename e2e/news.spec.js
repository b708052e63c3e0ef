const { randomUUID } = require('node:crypto');
const { readFileSync } = require('node:fs');

const { createSession, expect, openApp, sendJson, test } = require('./support/app');
const { STAND_IN_URL } = require('./support/stack');

/** Adds an item to the simulated news source. Its headline ends in a word that no other item has. */
async function publishStory(subject) {
  const word = `ref${randomUUID().slice(0, 8)}`;
  const headline = `${subject} ${word}`;
  const paragraphs = ['The first paragraph.', 'The second paragraph.'];
  await sendJson(`${STAND_IN_URL}/news/news/items`, { body: { headline, paragraphs } });
  return { headline, word };
}

test('a new feed item reaches the open stream and opens as an article', async ({ page }) => {
  await openApp(page, '/stream');
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  const { headline } = await publishStory('Gold jumps');
  await page.getByRole('link', { name: headline }).click();

  await expect(page.getByText('The second paragraph.', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^XAU\/USD, / })).toBeVisible();
});

test('a reader who has scrolled is not moved by a new item', async ({ page }) => {
  // The stream has the same list, but the simulated calendar withdraws its releases at intervals.
  await openApp(page, '/news', { room: 'news' });
  const list = page.getByTestId('news-list');
  // Rows gain their moves, and with them their height, when the instruments arrive.
  await expect(list.getByText(/^[A-Z]{3}\/[A-Z]{3}$/).first()).toBeAttached();
  await list.hover();
  await page.mouse.wheel(0, 600);
  await expect.poll(() => list.evaluate((element) => element.scrollTop)).toBe(600);
  const getCenterHeadline = () =>
    page.evaluate(() => {
      const row = document.elementFromPoint(200, 500).closest('[role=link]');
      return row?.querySelector('[data-testid=headline]').textContent;
    });
  await expect.poll(getCenterHeadline).toBeDefined();
  const initialHeadline = await getCenterHeadline();

  const { headline } = await publishStory('Yen slides');
  const pill = page.getByRole('button', { name: /^\d+ new$/ });
  await expect(pill).toBeVisible();

  expect(await getCenterHeadline()).toBe(initialHeadline);
  await pill.click();
  await expect(page.getByRole('link', { name: headline })).toBeVisible();
});

test('Share produces a PNG of the story', async ({ page }) => {
  await openApp(page, '/stream', { room: 'news' });
  const { headline } = await publishStory('Euro firms');
  await page.getByRole('link', { name: headline }).click();
  await page.getByRole('button', { name: 'Share', exact: true }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share picture' }).click(),
  ]);

  expect(readFileSync(await download.path()).toString('ascii', 1, 4)).toBe('PNG');
});

test('search finds a story by the start of a word', async ({ page }) => {
  await openApp(page, '/news', { room: 'news' });
  const { headline, word } = await publishStory('Złoty firms');
  await expect(page.getByRole('link', { name: headline })).toBeVisible();

  await page.getByRole('searchbox').fill(`zloty ${word.slice(0, -1).toUpperCase()}`);

  await expect(page.getByTestId('news-list').getByRole('link')).toHaveText([new RegExp(headline)]);
});

test('My feed shows only the chosen category', async ({ page }) => {
  await openApp(page, '/news', { session: await createSession() });
  await page.getByRole('switch', { name: 'My feed' }).click();
  await page.getByRole('button', { name: 'Choose topics' }).click();
  await page.getByRole('checkbox', { name: 'Energy' }).click();
  await page.getByRole('button', { name: 'Show my feed' }).click();

  const stories = page.getByTestId('news-list').getByRole('link');
  await expect(stories.first()).toBeVisible();
  await expect(stories.filter({ hasNotText: 'Oil' })).toHaveCount(0);
});
