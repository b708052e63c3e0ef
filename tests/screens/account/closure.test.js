import { screen } from 'expo-router/testing-library';

import { LIVE_ACCOUNT, mockAccounts } from '../../support/accounts';
import { advanceTime, press, renderApp, server, type } from '../../support/renderApp';

const IBAN = 'DE89370400440532013000';
const CLOSING_ACCOUNT = { ...LIVE_ACCOUNT, balance: '4.20', closingWithdrawalId: 't1' };

async function openClosure(balance) {
  mockAccounts([{ ...LIVE_ACCOUNT, balance }]);
  await renderApp('/platforms', { signedIn: true });
  await press('Close account');
  await advanceTime();
}

async function submitRemainder() {
  await type('IBAN', IBAN);
  await press('Pay out and close');
  await advanceTime();
}

beforeEach(() => {
  server.onGet('/accounts/a1/closure-preview').reply(200, {
    payouts: [{ method: 'bank', amount: '4.20', accountHolder: 'Ada Lovelace' }],
    needsBankAccount: true,
    previousBankAccount: null,
  });
});

test('an empty account asks only for confirmation', async () => {
  await openClosure('0.00');

  expect(screen.getByText('Account 51042287 will be closed for good.')).toBeOnTheScreen();
});

test('a balance at the minimum links to its withdrawal', async () => {
  await openClosure('10.00');

  await press('Withdraw');

  expect(screen).toHavePathnameWithParams('/funds?kind=withdrawal&accountId=a1');
});

test('Withdraw points a balance below the minimum to closing the account', async () => {
  mockAccounts([{ ...LIVE_ACCOUNT, balance: '4.20' }]);
  await renderApp('/funds?kind=withdrawal', { signedIn: true });

  await press('Close account');
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Pay out and close' })).toBeOnTheScreen();
});

test('a negative balance is explained', async () => {
  await openClosure('-3.00');

  expect(screen.getByText(/^The balance is −3.00 USD, so there is nothing/)).toBeOnTheScreen();
});

test('a remainder is requested with the typed bank account', async () => {
  server.onPost('/accounts/a1/closure').reply(200, CLOSING_ACCOUNT);
  await openClosure('4.20');

  await submitRemainder();

  expect(server.history.post.map(({ data }) => JSON.parse(data))).toEqual([
    { bankAccount: { iban: IBAN } },
  ]);
});

test('a refused IBAN is shown at its field', async () => {
  const details = { fields: { bankAccount: { iban: ['Invalid.'] } } };
  server.onPost('/accounts/a1/closure').reply(422, { reason: 'invalid_input', details });
  await openClosure('4.20');

  await submitRemainder();

  expect(screen.getByText('Enter a valid IBAN.')).toBeOnTheScreen();
});

test('after a lost reply, the sheet shows the stored closure', async () => {
  server.onPost('/accounts/a1/closure').networkError();
  await openClosure('4.20');
  mockAccounts([CLOSING_ACCOUNT]);

  await submitRemainder();

  expect(screen.getByText('This account closes once its balance is paid out.')).toBeOnTheScreen();
});

test('the hub links a closing account to its payout', async () => {
  mockAccounts([CLOSING_ACCOUNT]);
  await renderApp('/account', { signedIn: true });

  await press('View payout');

  expect(screen).toHavePathname('/transaction/t1');
});
