import { setStringAsync } from 'expo-clipboard';
import { screen, within } from 'expo-router/testing-library';

import { createRelease } from '../../support/eventFixtures';
import { createPage } from '../../support/fixtures';
import { createArticle } from '../../support/newsFixtures';
import { press, renderApp, server } from '../../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const JOBS_REPORT = createRelease([{ actual: '256K' }, { id: 'rate', actual: '4.2%' }], 'mixed');

async function openShareSheet(path, shareView = jest.fn(async () => {})) {
  await renderApp(path, { services: { sharing: { shareView } } });
  await press('Share');
  return shareView;
}

beforeEach(() => {
  server.onGet('/news/a').reply(200, createArticle('a', 2));
  server.onGet('/news/own').reply(200, createArticle('own', 2, { url: null }));
  server.onGet('/events').reply(200, createPage(JOBS_REPORT));
  server.onGet('/events/payrolls').reply(200, JOBS_REPORT[0]);
});

test('Share picture passes the previewed view to the sharing service', async () => {
  const shareView = await openShareSheet('/article/a');

  await press('Share picture');

  const [viewRef, options] = shareView.mock.calls[0];
  expect(viewRef.current.props.testID).toBe('sharePicture');
  expect(options).toEqual({ title: 'Story a' });
});

test('the picture of a release has its verdict, its figures and the app name', async () => {
  await openShareSheet('/event/payrolls');

  const picture = within(screen.getByTestId('sharePicture'));
  for (const text of ['Mixed for USD', '256K', '4.2%', 'Tickwire']) {
    expect(picture.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['/article/a', 'https://wire.example/a'],
  ['/article/own', '://article/own'],
  ['/event/payrolls', '://event/payrolls'],
])('Copy link on %s copies %s', async (path, expectedLink) => {
  await openShareSheet(path);

  await press('Copy link');

  expect(setStringAsync).toHaveBeenLastCalledWith(expect.stringContaining(expectedLink));
});

test.each([
  [{ reason: 'unavailable' }, /^This phone can’t share pictures/],
  [{ code: 'ERR_SHARING_FAILED' }, /^Couldn’t share that/],
])('the error %j is shown in the sheet', async (fields, expectedMessage) => {
  await openShareSheet('/article/a', () => Promise.reject(Object.assign(new Error(), fields)));

  await press('Share picture');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
