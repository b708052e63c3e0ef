import { act, screen } from 'expo-router/testing-library';

import { CheckoutView } from '../../../src/services/device/CheckoutView';
import { LIVE_ACCOUNT, mockAccounts } from '../../support/accounts';
import { createPage } from '../../support/fixtures';
import { advanceTime, press, renderApp, server, type } from '../../support/renderApp';
import { TRANSACTION } from '../../support/transactionFixtures';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PREVIEW_PATH = '/transactions/withdrawal-preview';
const CARD_PAYOUT = { method: 'card', amount: '60.00', cardBrand: 'Visa', lastDigits: '4242' };
const BANK_PAYOUT = { method: 'bank', amount: '60.00', accountHolder: 'Test Client' };
const EXCEEDS_BALANCE = {
  reason: 'exceeds_balance',
  details: { available: '100.00', currency: 'USD' },
};
const UNPAID_DEPOSIT = {
  ...TRANSACTION,
  isCancellable: true,
  checkoutUrl: 'https://pay.example.test/1',
  returnUrl: 'https://tickwire.example.test/return',
};

function openTransaction(transaction) {
  server.onGet('/transactions/t1').reply(200, transaction);
  return renderApp('/transaction/t1', { signedIn: true, services: { CheckoutView } });
}

async function typeWithdrawal(amount) {
  await renderApp('/funds?kind=withdrawal', { signedIn: true });
  await type('Amount', amount);
}

async function openCheckout() {
  server.onPost('/transactions').reply(201, UNPAID_DEPOSIT);
  server.onGet('/transactions/t1').reply(200, UNPAID_DEPOSIT);
  await renderApp('/funds', { signedIn: true, services: { CheckoutView } });
  await type('Amount', '60');
  await press('Review deposit');
  await press('Continue to payment');
  await advanceTime();
  return screen.UNSAFE_getByType('WebView');
}

beforeEach(() => {
  mockAccounts([LIVE_ACCOUNT]);
  server.onGet('/transactions').reply(200, createPage([]));
  server.onGet(PREVIEW_PATH).reply(200, { payouts: [CARD_PAYOUT], needsBankAccount: false });
});

test('without a live account, Funds offers to open one', async () => {
  mockAccounts([{ ...LIVE_ACCOUNT, type: 'demo' }]);

  await renderApp('/funds', { signedIn: true });

  expect(screen.getByRole('button', { name: 'Open Live' })).toBeOnTheScreen();
});

test('an ambiguous amount cannot be reviewed', async () => {
  await renderApp('/funds', { signedIn: true });

  await type('Amount', '1.000');

  expect(screen.getByRole('button', { name: 'Review deposit' })).toBeDisabled();
});

test('a card deposit opens the checkout', async () => {
  const webView = await openCheckout();

  expect(webView.props.source).toEqual({ uri: UNPAID_DEPOSIT.checkoutUrl });
});

test('the redirect closes the checkout and credits nothing', async () => {
  const webView = await openCheckout();

  act(() => void webView.props.onShouldStartLoadWithRequest({ url: UNPAID_DEPOSIT.returnUrl }));
  await advanceTime();

  expect(screen).toHavePathname('/transaction/t1');
  expect(screen.getByTestId('transactionSummary')).toHaveTextContent('60.00USDUnpaid');
});

test('a withdrawal above the balance is refused at its field', async () => {
  server.onGet(PREVIEW_PATH).reply(422, EXCEEDS_BALANCE);

  await typeWithdrawal('150');

  expect(screen.getByText('Amount exceeds balance (100.00 USD available).')).toBeOnTheScreen();
});

test('an invalid IBAN is refused at its field, which keeps the text', async () => {
  server.onGet(PREVIEW_PATH).reply(200, { payouts: [BANK_PAYOUT], needsBankAccount: true });
  server.onPost('/transactions').reply(422, {
    reason: 'invalid_input',
    details: { fields: { bankAccount: { iban: ['Invalid'] } } },
  });
  await typeWithdrawal('60');
  await type('IBAN', 'DE00');
  await press('Review withdrawal');

  await press('Request withdrawal');

  expect(screen.getByText('Enter a valid IBAN.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('DE00')).toBeOnTheScreen();
});

test('a rejected withdrawal shows the reviewer’s note', async () => {
  await openTransaction({
    ...TRANSACTION,
    kind: 'withdrawal',
    displayStatus: 'failed',
    reason: 'rejected',
    note: 'Wrong name.',
  });

  expect(screen.getByText(/Wrong name\./)).toBeOnTheScreen();
});

test('a withdrawal is cancelled after a confirmation', async () => {
  server.onPost('/transactions/t1/cancel').reply(200, TRANSACTION);
  await openTransaction({
    ...TRANSACTION,
    kind: 'withdrawal',
    displayStatus: 'in_review',
    isCancellable: true,
  });
  await press('Cancel withdrawal');

  await press('Yes, cancel it');

  expect(server.history.post.map(({ url }) => url)).toContain('/transactions/t1/cancel');
});

test('a pending account shows that it is being set up', async () => {
  mockAccounts([{ ...LIVE_ACCOUNT, status: 'pending', login: null }]);

  await renderApp('/funds', { signedIn: true });

  expect(screen.getByText('We’re setting this account up.')).toBeOnTheScreen();
});

test('the history shows a charged-back deposit as reversed and unsigned', async () => {
  const deposit = { ...TRANSACTION, stage: 'completed', displayStatus: 'charged_back' };
  server.onGet('/transactions').reply(200, createPage([deposit]));

  await renderApp('/funds', { signedIn: true });

  expect(screen.getByRole('button', { name: /Card deposit/ })).toHaveTextContent(
    /[^+]60\.00Reversed$/,
  );
});

test('a transaction names its account', async () => {
  await openTransaction(TRANSACTION);

  expect(screen.getByText(/MT5 · 5104 2287/)).toBeOnTheScreen();
});

test.each([
  [{ stage: 'completed', displayStatus: 'charged_back' }, 'Your bank reversed this payment.'],
  [{ stage: 'failed', displayStatus: 'on_hold', reason: 'card_declined' }, /checking this card/],
  [{ stage: 'failed', displayStatus: 'returned', reason: 'expired' }, /have sent it back/],
  [{ kind: 'withdrawal', displayStatus: 'in_review', payoutHold: 'identity' }, /proof of identity/],
])('a transaction with %j shows its notice', async (fields, expectedText) => {
  await openTransaction({ ...TRANSACTION, ...fields });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an unpaid checkout can be resumed', async () => {
  await openTransaction(UNPAID_DEPOSIT);

  await press('Continue to payment');

  expect(screen).toHavePathname('/checkout/t1');
});

test('an unpaid checkout can be cancelled', async () => {
  server.onPost('/transactions/t1/cancel').reply(200, TRANSACTION);
  await openTransaction(UNPAID_DEPOSIT);
  await press('Cancel deposit');

  await press('Yes, cancel it');

  expect(server.history.post.map(({ url }) => url)).toContain('/transactions/t1/cancel');
});

test('the timeline of a charged-back deposit ends with its reversal', async () => {
  const history = [{ stage: 'completed', createdAt: TRANSACTION.createdAt }];

  await openTransaction({
    ...TRANSACTION,
    stage: 'completed',
    displayStatus: 'charged_back',
    history,
  });

  const labels = screen.getAllByText(/^(Completed|Reversed)$/).map(({ props }) => props.children);
  expect(labels).toEqual(['Reversed', 'Completed', 'Reversed']);
});
