import { fireEvent, screen, testRouter } from 'expo-router/testing-library';

import { createPage, USER } from '../../support/fixtures';
import {
  advanceTime,
  closeApp,
  press,
  renderApp,
  server,
  startServer,
  stopServer,
} from '../../support/renderApp';

const ASIA = { id: 'p1', name: 'Asia', symbols: ['USD/JPY'], position: 0 };
const UNAUTHENTICATED = { reason: 'unauthenticated', details: {} };

const listPortfolioTokens = () =>
  server.history.post
    .filter(({ url }) => url === '/portfolios')
    .map(({ headers }) => headers.Authorization);

async function signOut() {
  await press('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await advanceTime();
}

async function expireSessionWhileTyping() {
  server.onPost('/portfolios').replyOnce(401, UNAUTHENTICATED);
  await renderApp('/portfolios', { signedIn: true });
  await press('New portfolio');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Metals');
  await press('Create');
}

beforeEach(() => {
  server.onGet('/portfolios').reply(200, createPage([ASIA]));
  server.onDelete('/auth/session').reply(204);
});

test('requests carry the bearer token', async () => {
  await renderApp('/portfolios', { signedIn: true });

  expect(server.history.get.find(({ url }) => url === '/portfolios').headers.Authorization).toBe(
    'Bearer token',
  );
});

test('Sign-in completes the action that asked for it', async () => {
  server.onPost('/portfolios/p1/symbols').reply(200, ASIA);
  await renderApp('/markets');

  await press('Add EUR/USD to a portfolio');
  await press('Continue with Google');

  expect(screen).toHavePathname('/markets');
  expect(screen.getByText('EUR/USD added to Asia')).toBeOnTheScreen();
});

test('cancelling Google’s dialog stays on Sign-in', async () => {
  await renderApp('/sign-in', { services: { googleSignIn: { requestIdToken: async () => null } } });

  await press('Continue with Google');

  expect(screen).toHavePathname('/sign-in');
});

test('a refused sign-in shows its reason', async () => {
  server.onPost('/auth/google').reply(401, { reason: 'email_not_verified', details: {} });
  await renderApp('/sign-in');

  await press('Continue with Google');

  expect(screen.getByText('Verify your email address with Google first.')).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
  await renderApp('/sign-in');
  await press('Continue with Google');
  await closeApp();

  await renderApp('/settings');

  expect(screen.getByText(USER.email)).toBeOnTheScreen();
});

test('an expired session keeps what was typed', async () => {
  await expireSessionWhileTyping();

  await press('Continue with Google');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Metals');
});

test('the interrupted action completes when the same user signs in again', async () => {
  await expireSessionWhileTyping();
  server.onPost('/auth/google').reply(200, { token: 'renewed', user: USER });
  server.onPost('/portfolios').reply(201, { ...ASIA, id: 'p2', name: 'Metals' });

  await press('Continue with Google');
  await advanceTime();

  expect(listPortfolioTokens()).toEqual(['Bearer token', 'Bearer renewed']);
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('the interrupted action is dropped when another user signs in', async () => {
  await expireSessionWhileTyping();
  server.onPost('/auth/google').reply(200, { token: 'other', user: { ...USER, id: 'user-2' } });

  await press('Continue with Google');

  expect(listPortfolioTokens()).toEqual(['Bearer token']);
});

test('leaving Sign-in after an expiry closes the open sheet', async () => {
  await expireSessionWhileTyping();

  testRouter.back();
  await advanceTime();

  expect(screen.queryByLabelText('Name', { includeHiddenElements: true })).toBeNull();
});

test('leaving Sign-in after an expiry signs the user out', async () => {
  await expireSessionWhileTyping();

  testRouter.back();
  await advanceTime();

  expect(screen.getByText('Keep your own lists')).toBeOnTheScreen();
});

test('signing out revokes the session', async () => {
  await renderApp('/settings', { signedIn: true });

  await signOut();

  expect(server.history.delete.map(({ url }) => url)).toContain('/auth/session');
});

test('signing out offline revokes the session at the next connection', async () => {
  await renderApp('/settings', { signedIn: true });
  await stopServer();
  server.onDelete('/auth/session').networkError();
  await signOut();
  server.resetHistory();

  await startServer();

  expect(server.history.delete.map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer token',
  ]);
});

test('a second user sees none of the first user’s data', async () => {
  await renderApp('/portfolios', { signedIn: true });
  testRouter.push('/settings');
  await signOut();
  server.onPost('/auth/google').reply(200, { token: 'other', user: { ...USER, id: 'user-2' } });
  server.onGet('/portfolios').networkError();

  await press(/^Sign in/);
  await press('Continue with Google');

  expect(screen.queryByText('Asia', { includeHiddenElements: true })).toBeNull();
});

test('the server learns the chosen language', async () => {
  server.onPatch('/me').reply(200, { ...USER, language: 'pl' });
  await renderApp('/settings', { signedIn: true });

  await press(/^Language/);
  await press('Polski', 'radio');

  expect(JSON.parse(server.history.patch[0].data).language).toBe('pl');
});
