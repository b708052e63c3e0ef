import { screen } from 'expo-router/testing-library';

import { LIVE_ACCOUNT, mockAccounts } from '../../support/accounts';
import { createPage } from '../../support/fixtures';
import {
  advanceTime,
  closeApp,
  press,
  renderApp,
  secureValues,
  server,
  startServer,
  stopServer,
  type,
} from '../../support/renderApp';

const RESOLVE_PATH = '/submissions/resolve';

const getReviewButton = () => screen.getByRole('button', { name: 'Review deposit' });
const listKeys = () =>
  server.history.post
    .filter(({ url }) => url === '/transactions')
    .map(({ headers }) => headers['Idempotency-Key']);

async function openFunds() {
  await renderApp('/funds', { signedIn: true });
  await type('Amount', '60');
}

async function sendDeposit() {
  await press('Review deposit');
  await press('Continue to payment');
  await advanceTime();
}

async function loseDepositReply() {
  server.onPost(RESOLVE_PATH).networkError();
  await openFunds();
  await sendDeposit();
}

beforeEach(() => {
  mockAccounts([LIVE_ACCOUNT]);
  server.onGet('/transactions').reply(200, createPage([]));
  server.onPost('/transactions').timeoutOnce();
  server.onPost('/transactions').reply(201, { id: 't1' });
});

test('a request that arrived completes without a second key', async () => {
  server.onPost(RESOLVE_PATH).reply(200, { recordId: 't1' });
  await openFunds();

  await sendDeposit();

  expect(screen).toHavePathname('/transaction/t1');
  expect(new Set(listKeys()).size).toBe(1);
});

test('Retry of a request that the server voided uses a new key', async () => {
  server.onPost(RESOLVE_PATH).reply(200, { recordId: null });
  await openFunds();
  await sendDeposit();

  await press('Retry');

  expect(new Set(listKeys()).size).toBe(2);
});

test('an unknown outcome blocks the next request, also after a restart', async () => {
  await loseDepositReply();
  await closeApp();

  await openFunds();

  expect(screen.getByText(/may have arrived/)).toBeOnTheScreen();
  expect(getReviewButton()).toBeDisabled();
});

test('only the key of the request is stored', async () => {
  await loseDepositReply();

  expect(secureValues.get('submission.user-1.transactions')).toBe(JSON.stringify(listKeys()[0]));
});

test('the next connection finds the request, and View opens it', async () => {
  await loseDepositReply();
  server.onPost(RESOLVE_PATH).reply(200, { recordId: 't1' });
  await stopServer();
  await startServer();

  await press('View');

  expect(screen).toHavePathname('/transaction/t1');
  expect(secureValues.has('submission.user-1.transactions')).toBe(false);
});

test('Check unblocks the form when the request never arrived', async () => {
  await loseDepositReply();
  server.onPost(RESOLVE_PATH).reply(200, { recordId: null });

  await press('Check');

  expect(screen.getByText(/didn’t arrive/)).toBeOnTheScreen();
  expect(getReviewButton()).toBeEnabled();
});

test('closing the review during a slow reply permits no second request', async () => {
  server.resetHandlers();
  mockAccounts([LIVE_ACCOUNT]);
  server.onPost('/transactions').reply(() => new Promise(() => {}));
  await openFunds();
  await sendDeposit();

  await press('Close');

  expect(getReviewButton()).toBeDisabled();
});
