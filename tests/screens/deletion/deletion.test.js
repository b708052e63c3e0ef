import { screen } from 'expo-router/testing-library';

import { LIVE_ACCOUNT, mockAccounts } from '../../support/accounts';
import {
  advanceTime,
  press,
  renderApp,
  sendSocketEvent,
  server,
  stopServer,
} from '../../support/renderApp';

const getDeleteButton = () => screen.getByRole('button', { name: 'Delete my data' });

function replyWithPreview(values) {
  const preview = { blockers: [], retainsRecords: false, retentionYears: 5, ...values };
  server.onGet('/me/deletion-preview').reply(200, preview);
}

async function openDeletion(values) {
  replyWithPreview(values);
  const app = await renderApp('/settings', { signedIn: true });
  await press('Delete account data');
  await advanceTime();
  return app;
}

async function confirmDeletion() {
  await press('Delete my data');
  await press('Delete for good');
  await advanceTime();
}

test('a former live client sees the configured retention period', async () => {
  await openDeletion({ retainsRecords: true, retentionYears: 7 });

  await press('Delete my data');

  expect(screen.getByText(/records that we keep for 7 years/)).toBeOnTheScreen();
});

test('cancelling the confirmation deletes nothing', async () => {
  await openDeletion();

  await press('Delete my data');
  await press('Cancel');

  expect(server.history.delete.map(({ url }) => url)).not.toContain('/me');
});

test('a blocker disables the deletion', async () => {
  await openDeletion({ blockers: ['active_follow'] });

  expect(getDeleteButton()).toBeDisabled();
});

test('a balance links to the withdrawal form of its account', async () => {
  mockAccounts([LIVE_ACCOUNT]);
  await openDeletion({ blockers: ['live_balance'] });

  await press(/Withdraw your balance/);

  expect(screen).toHavePathnameWithParams('/funds?kind=withdrawal&accountId=a1');
});

test.each([
  ['4.20', 'Close the account to get its balance'],
  ['-3.00', 'Settle the negative balance'],
])('a balance of %s has the step "%s"', async (balance, expectedStep) => {
  mockAccounts([{ ...LIVE_ACCOUNT, balance }]);

  await openDeletion({ blockers: ['live_balance'] });

  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});

test('a blocker disappears when its transaction ends', async () => {
  await openDeletion({ blockers: ['open_transaction'] });
  replyWithPreview();

  await sendSocketEvent('changed', { resource: 'transactions' });
  await advanceTime();

  expect(getDeleteButton()).toBeEnabled();
});

test('a failure names the accounts that were closed', async () => {
  const details = { closedLogins: ['5104', '9001'] };
  server.onDelete('/me').reply(503, { reason: 'unavailable', details });
  await openDeletion();

  await confirmDeletion();

  expect(screen.getByText(/stay closed: 5104, 9001$/)).toBeOnTheScreen();
});

test('reopening the confirmation clears the previous error', async () => {
  server.onDelete('/me').reply(409, { reason: 'account_not_empty', details: { login: '5104' } });
  await openDeletion();
  await confirmDeletion();

  await press('Delete my data');

  expect(screen.queryByText(/couldn’t be closed/, { includeHiddenElements: true })).toBeNull();
});

describe('after a lost reply', () => {
  const USER_DELETED = { reason: 'unauthenticated', details: { userDeleted: true } };

  async function expectDeletionCompleted(services) {
    expect(screen.getByText('Your data has been deleted')).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
    expect(await services.secureStorage.getItemAsync('session')).toBeNull();
  }

  test('a manual retry completes the deletion', async () => {
    server.onDelete('/me').networkError();
    const { services } = await openDeletion();
    await confirmDeletion();
    server.onDelete('/me').reply(401, USER_DELETED);

    await confirmDeletion();

    await expectDeletionCompleted(services);
  });

  test('the immediate refetch completes the deletion', async () => {
    server.onDelete('/me').networkError();
    const { services } = await openDeletion();
    server.onGet('/me/deletion-preview').reply(401, USER_DELETED);

    await confirmDeletion();

    await expectDeletionCompleted(services);
  });

  test('the poll completes a deletion that outlasted the timeout', async () => {
    server.onDelete('/me').timeout();
    const { services } = await openDeletion();
    await confirmDeletion();
    server.onGet('/me/deletion-preview').reply(401, USER_DELETED);

    await advanceTime(5000);

    await expectDeletionCompleted(services);
  });
});

test('deleting clears the session, signs out of Google and opens the Dashboard', async () => {
  server.onDelete('/me').reply(204);
  const { services } = await openDeletion();

  await confirmDeletion();

  expect(await services.secureStorage.getItemAsync('session')).toBeNull();
  expect(services.googleSignIn.signOut).toHaveBeenCalled();
  expect(screen).toHavePathname('/');
});

test('a blocker that appeared meanwhile is listed after the refusal', async () => {
  server.onDelete('/me').reply(409, { reason: 'deletion_blocked', details: {} });
  await openDeletion();
  replyWithPreview({ blockers: ['open_transaction'] });

  await confirmDeletion();

  expect(screen.getByText('Finish your open transactions')).toBeOnTheScreen();
});

test('an account that the platform keeps open is named', async () => {
  server.onDelete('/me').reply(409, { reason: 'account_not_empty', details: { login: '5104' } });
  await openDeletion();

  await confirmDeletion();

  expect(screen.getByText(/Account 5104 couldn’t be closed/)).toBeOnTheScreen();
});

test('deleting is disabled offline', async () => {
  await openDeletion();

  await stopServer();
  await advanceTime(10_000);

  expect(getDeleteButton()).toBeDisabled();
});
