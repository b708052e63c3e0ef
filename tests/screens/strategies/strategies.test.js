import { screen } from 'expo-router/testing-library';

import { LIVE_ACCOUNT, mockAccounts } from '../../support/accounts';
import { createPage } from '../../support/fixtures';
import {
  advanceTime,
  press,
  renderApp,
  sendSocketEvent,
  server,
  stopServer,
  type,
} from '../../support/renderApp';
import { STRATEGY } from '../../support/strategyFixtures';

const FOLLOW = {
  id: 'f1',
  managerAlias: 'Steady Carry',
  amount: '60.00',
  currency: 'USD',
  accountType: 'live',
  status: 'active',
  copyState: 'copying',
  reason: null,
  createdAt: '2027-01-07T12:00:00Z',
  stoppedAt: null,
};
const STOPPED_FOLLOW = {
  ...FOLLOW,
  status: 'stopped',
  copyState: 'stopped',
  stoppedAt: '2027-01-08T12:00:00Z',
};

const getButton = (name) => screen.getByRole('button', { name });
const mockFollows = (follows) => server.onGet('/follows').reply(200, createPage(follows));
const openStrategy = () => renderApp('/strategy/s1', { signedIn: true });

async function typeAmount(amount) {
  await renderApp('/strategy/s1/follow', { signedIn: true });
  await type('Amount', amount);
}

async function openReview() {
  await typeAmount('60');
  await press('Review');
}

beforeEach(() => {
  mockAccounts([LIVE_ACCOUNT]);
  mockFollows([]);
  server.onGet('/strategies').reply(200, createPage([STRATEGY]));
  server.onGet('/strategies/s1').reply(200, STRATEGY);
});

test('a row shows the return, the risk score and the followers', async () => {
  await renderApp('/strategies', { signedIn: true });

  expect(screen.getByRole('link')).toHaveTextContent(/1,204 followers.*Risk 2\/10.*\+21\.00%/);
});

test('choosing an order requests the list in that order', async () => {
  await renderApp('/strategies', { signedIn: true });

  await press('Lowest risk', 'tab');

  const request = server.history.get.findLast(({ url }) => url === '/strategies');
  expect(request.params.sort).toBe('risk');
});

test('followed strategies have their own section', async () => {
  const followedStrategy = { ...STRATEGY, id: 's2', managerAlias: 'Macro Swing', isFollowed: true };
  server.onGet('/strategies').reply(200, createPage([followedStrategy, STRATEGY]));

  await renderApp('/strategies', { signedIn: true });

  const texts = screen.getAllByText(/You follow|Macro Swing|More strategies|Steady Carry/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    'You follow',
    'Macro Swing',
    'More strategies',
    'Steady Carry',
  ]);
});

test('the detail adds the drawdown, the minimum and the past-performance notice', async () => {
  await openStrategy();

  expect(screen.getByText('−4.50%')).toBeOnTheScreen();
  expect(screen.getByText('50.00')).toBeOnTheScreen();
  expect(screen.getByText(/^Past performance/)).toBeOnTheScreen();
});

test('a shorter period shows the return of that period', async () => {
  await openStrategy();

  await press('1M', 'tab');

  expect(screen.getByText(/^Return since 7 Dec/)).toBeOnTheScreen();
  expect(screen.queryByText('+21.00%')).toBeNull();
});

test('the detail shows the worst day and the return of each month', async () => {
  await openStrategy();

  expect(screen.getByText('Worst day')).toBeOnTheScreen();
  expect(screen.getByText('Dec 2026')).toBeOnTheScreen();
});

test('the list shows the track record and the drawdown', async () => {
  server.onGet('/strategies').reply(200, createPage([{ ...STRATEGY, firstDate: '2026-06-01' }]));

  await renderApp('/strategies', { signedIn: true });

  expect(screen.getByText('7 months')).toBeOnTheScreen();
  expect(screen.getByText('−4.50%')).toBeOnTheScreen();
});

test('a strategy that is no longer listed cannot be followed', async () => {
  server.onGet('/strategies/s1').reply(200, { ...STRATEGY, isListed: false });

  await openStrategy();

  expect(getButton('Follow')).toBeDisabled();
});

test.each([
  ['49.99', 'The minimum is 50.'],
  ['100.01', 'Amount exceeds balance (100.00 USD available).'],
])('an amount of %s is refused at its field', async (amount, expectedMessage) => {
  await typeAmount(amount);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getButton('Review')).toBeDisabled();
});

test('without an active account, the form offers a demo account', async () => {
  mockAccounts([{ ...LIVE_ACCOUNT, status: 'pending' }]);

  await renderApp('/strategy/s1/follow', { signedIn: true });

  expect(getButton('Open Demo')).toBeOnTheScreen();
});

test('closing the review sends no follow', async () => {
  await openReview();

  await press('Close');

  expect(server.history.post).toEqual([]);
});

test('accepting the review sends the amount and the account', async () => {
  server.onPost('/follows').reply(201, FOLLOW);
  await openReview();

  await press('Start following');

  expect(server.history.post.map(({ data }) => JSON.parse(data))).toEqual([
    { strategyId: 's1', accountId: 'a1', amount: '60.00' },
  ]);
});

test('a follow that the platform refuses shows the reason', async () => {
  mockFollows([FOLLOW]);
  await openStrategy();
  mockFollows([{ ...STOPPED_FOLLOW, reason: 'insufficient_funds' }]);

  await sendSocketEvent('changed', { resource: 'strategies' });
  await advanceTime();

  expect(screen.getByText(/didn’t have enough free funds/)).toBeOnTheScreen();
});

test('a strategy whose follow is stopping stays among the followed ones', async () => {
  server.onGet('/strategies').reply(200, createPage([{ ...STRATEGY, isStopping: true }]));

  await renderApp('/strategies', { signedIn: true });

  expect(screen.getByText('You follow')).toBeOnTheScreen();
  expect(screen.getByText('Stopping')).toBeOnTheScreen();
});

test('a stopping follow is shown beside a newer one', async () => {
  mockFollows([FOLLOW, { ...STOPPED_FOLLOW, id: 'f0', amount: '75.00', copyState: 'stopping' }]);

  await openStrategy();

  expect(screen.getByLabelText('75.00 USD')).toBeOnTheScreen();
});

test('a confirmed Unfollow stops the follow', async () => {
  mockFollows([FOLLOW]);
  server.onDelete('/follows/f1').reply(200, STOPPED_FOLLOW);
  await openStrategy();
  await press('Unfollow');
  mockFollows([STOPPED_FOLLOW]);

  await press('Yes, unfollow');

  expect(getButton('Follow')).toBeEnabled();
});

describe('offline', () => {
  test.each([
    ['Follow', []],
    ['Unfollow', [FOLLOW]],
  ])('%s is disabled', async (name, follows) => {
    mockFollows(follows);
    await openStrategy();

    await stopServer();

    expect(getButton(name)).toBeDisabled();
  });

  test('Start following is disabled', async () => {
    await openReview();

    await stopServer();

    expect(getButton('Start following')).toBeDisabled();
  });

  test('Review is disabled', async () => {
    await typeAmount('60');

    await stopServer();

    expect(getButton('Review')).toBeDisabled();
  });
});
