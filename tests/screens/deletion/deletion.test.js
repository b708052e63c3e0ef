import { screen } from 'expo-router/testing-library';

import { advanceTime, press, renderApp, server, stopServer } from '../../support/renderApp';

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

test('a former live client is told the configured retention period', async () => {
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

test('a blocker disables the deletion and links to its screen', async () => {
  await openDeletion({ blockers: ['live_balance', 'active_follow'] });
  expect(getDeleteButton()).toBeDisabled();

  await press(/Withdraw your balance/);

  expect(screen).toHavePathnameWithParams('/funds?kind=withdrawal');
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
