import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { api } from '../../../src/services/api/client';
import { LIVE_ACCOUNT, mockAccounts } from '../../support/accounts';
import { createPriceAlert } from '../../support/alertFixtures';
import { createPage, USER } from '../../support/fixtures';
import {
  advanceTime,
  closeApp,
  press,
  renderApp,
  secureValues,
  server,
  type,
} from '../../support/renderApp';
import { PATHS } from '../../support/routes';
import { createDocument, PROFILE } from '../../support/verificationFixtures';

const OTHER_SESSION = { token: 'other', user: { ...USER, id: 'user-2', email: 'b@example.test' } };
const PORTFOLIO = { id: '1', name: 'Private pairs', symbols: ['USD/THB'], position: 0 };
const PRIVATE_REPLIES = {
  '/profile': { ...PROFILE, lastName: 'Privatename' },
  '/documents': createPage([createDocument('identity', 'rejected', { reason: 'Private reason' })]),
  '/accounts': createPage([{ ...LIVE_ACCOUNT, login: '7777' }]),
  '/portfolios': createPage([PORTFOLIO]),
  '/alerts': createPage([createPriceAlert({ price: 1.23456 })]),
};
const TYPED_TEXT = 'Private draft';
const PRIVATE_TEXTS = [
  'Privatename',
  'Private reason',
  '7777',
  PORTFOLIO.name,
  '1.23456',
  TYPED_TEXT,
  USER.email,
];
const PERSIST_INTERVAL_MS = 3000;

function listShownPrivateTexts() {
  const texts = screen.UNSAFE_root.findAll(({ type: name }) => typeof name === 'string')
    .flatMap(({ props }) => [props.value, props.children].flat())
    .filter((value) => typeof value === 'string')
    .join('\n');
  return PRIVATE_TEXTS.filter((text) => texts.includes(text));
}

async function readStorage() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return JSON.stringify([entries, [...secureValues]]);
}

/** Mounts every route in one stack, the tabs first, and types into Profile. */
async function mountEveryRoute() {
  const tabPaths = ['/', '/markets', '/calendar', '/news', '/account'];
  const stackPaths = PATHS.filter((path) => ![...tabPaths, '/sign-in', '/profile'].includes(path));
  await renderApp('/', { signedIn: true });
  for (const path of [...tabPaths, ...stackPaths, '/profile']) {
    act(() => router.push(path));
    await advanceTime();
  }
  await type('City', TYPED_TEXT);
}

async function replaceUserAfterExpiry() {
  server.onGet('/me').replyOnce(401, { reason: 'unauthenticated', details: {} });
  server.onPost('/auth/google').reply(200, OTHER_SESSION);
  api.get('/me').catch(() => {});
  await advanceTime();
  await press('Continue with Google');
  await advanceTime(2 * PERSIST_INTERVAL_MS);
}

beforeEach(() => {
  mockAccounts([]);
  // The second user's requests never finish, so nothing can overwrite what is left of the first.
  for (const [path, body] of Object.entries(PRIVATE_REPLIES)) {
    server
      .onGet(path)
      .reply(({ headers }) =>
        headers.Authorization === 'Bearer token' ? [200, body] : new Promise(() => {}),
      );
  }
});

test('no mounted route shows the previous user’s data', async () => {
  await mountEveryRoute();
  expect(listShownPrivateTexts()).toEqual(PRIVATE_TEXTS);

  await replaceUserAfterExpiry();

  expect(listShownPrivateTexts()).toEqual([]);
});

test('a public screen forgets what the previous user typed', async () => {
  await renderApp('/calculators', { signedIn: true });
  await type('Lots', '7.77');

  await replaceUserAfterExpiry();

  expect(screen.getByLabelText('Lots')).toHaveDisplayValue('1.00');
});

test('the phone’s storage keeps nothing of the previous user', async () => {
  await renderApp('/portfolios', { signedIn: true });
  await advanceTime(2 * PERSIST_INTERVAL_MS);
  expect(await readStorage()).toContain(PORTFOLIO.name);

  await replaceUserAfterExpiry();

  expect(await readStorage()).not.toMatch(/Private|user-1/);
});

test('a cache that a crash left behind is not restored for another user', async () => {
  await renderApp('/portfolios', { signedIn: true });
  await advanceTime(2 * PERSIST_INTERVAL_MS);
  await closeApp();
  secureValues.set('session', JSON.stringify(OTHER_SESSION));

  await renderApp('/portfolios');
  await advanceTime(2 * PERSIST_INTERVAL_MS);

  expect(await readStorage()).not.toContain(PORTFOLIO.name);
});

test('the cache that release 1.0.0 stored opens offline', async () => {
  const queryKey = ['user', 'portfolios'];
  const state = { data: [PORTFOLIO], dataUpdatedAt: Date.now(), status: 'success' };
  const queries = [{ queryKey, queryHash: JSON.stringify(queryKey), state }];
  const cache = { buster: '', timestamp: Date.now(), clientState: { mutations: [], queries } };
  await AsyncStorage.setItem('queries', JSON.stringify(cache));
  server.onGet('/portfolios').networkError();

  await renderApp('/portfolios', { signedIn: true });

  expect(screen.getByText(PORTFOLIO.name)).toBeOnTheScreen();
});
