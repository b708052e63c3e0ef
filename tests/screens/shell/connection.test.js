import { act, screen, testRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { socketServer } from '../../support/fakeSocket';
import { createPage, createQuote, NOW } from '../../support/fixtures';
import {
  advanceTime,
  closeApp,
  renderApp,
  sendSocketEvent,
  server,
  startServer,
  stopServer,
} from '../../support/renderApp';

const HOUR_MS = 3_600_000;
const MAJOR_ROOMS = ['quotes:EUR/USD', 'quotes:GBP/USD', 'quotes:USD/JPY'];

const listQuoteRooms = () => [...socketServer.rooms].filter((room) => room.startsWith('quotes:'));
const queryStaleRate = () => screen.queryByRole('button', { name: /^EUR\/USD, out of date/ });

function sendStatus({ age = 0, ...status }) {
  return sendSocketEvent('status', {
    serverTime: new Date(NOW + age).toISOString(),
    feedAlive: true,
    tradingWeek: true,
    simulated: false,
    ...status,
  });
}

async function setAppState(state) {
  await act(async () =>
    AppState.addEventListener.mock.calls
      .filter(([type]) => type === 'change')
      .forEach(([, listener]) => listener(state)),
  );
}

describe('subscriptions', () => {
  test('the Dashboard subscribes to the majors', async () => {
    await renderApp('/markets');
    testRouter.navigate('/');

    expect(listQuoteRooms()).toEqual(MAJOR_ROOMS);
  });

  test('a covered screen unsubscribes', async () => {
    await renderApp('/markets');

    testRouter.push('/chart/XAUUSD');

    expect(listQuoteRooms()).toEqual(['quotes:XAU/USD']);
  });

  test('nothing is subscribed in the background', async () => {
    AppState.addEventListener.mockClear();
    await renderApp('/markets');

    await setAppState('background');

    expect(listQuoteRooms()).toEqual([]);
  });

  test('rooms are rejoined after a server restart', async () => {
    await renderApp('/markets');

    await stopServer();
    await startServer();

    expect(listQuoteRooms()).toEqual(MAJOR_ROOMS);
  });

  test('reconnection backs off from 1 s to 30 s', async () => {
    await renderApp('/markets');

    expect(socketServer.options).toMatchObject({
      reconnectionDelay: 1000,
      reconnectionDelayMax: 30_000,
    });
  });
});

describe('quotes', () => {
  test('a late snapshot does not replace a newer quote', async () => {
    let sendSnapshot;
    server.onGet('/quotes').reply(() => new Promise((resolve) => (sendSnapshot = resolve)));
    await renderApp('/markets');
    await sendSocketEvent(
      'quote',
      createQuote('EUR/USD', 1.09, 1.0901, { ts: new Date(NOW + 1000).toISOString() }),
    );

    sendSnapshot([200, createPage([createQuote('EUR/USD', 1.08, 1.0801)])]);
    await advanceTime();

    expect(screen.getByTestId('bid:EUR/USD')).toHaveTextContent('1.09000');
  });

  test.each([
    [59_000, false],
    [61_000, true],
  ])('with the socket down, a quote %d ms old is stale: %s', async (age, expected) => {
    await renderApp('/markets');
    await sendStatus({ age });

    await stopServer();

    expect(queryStaleRate() !== null).toBe(expected);
  });

  test('an old quote is stale while the feed is down', async () => {
    await renderApp('/markets');

    await sendStatus({ age: 61_000, feedAlive: false });

    expect(queryStaleRate()).toBeOnTheScreen();
  });

  test('a quiet instrument on a healthy feed is not stale', async () => {
    await renderApp('/markets');

    await sendStatus({ age: HOUR_MS });

    expect(queryStaleRate()).toBeNull();
  });

  test('a fast phone clock does not make quotes stale', async () => {
    jest.setSystemTime(NOW + HOUR_MS);
    await renderApp('/markets');

    await sendStatus({ feedAlive: false });
    await advanceTime(2000);

    expect(queryStaleRate()).toBeNull();
  });

  test('the market is closed when the week is over and no quotes arrive', async () => {
    await renderApp('/markets');

    await sendStatus({ age: HOUR_MS, tradingWeek: false });

    expect(screen.getByText('Market closed')).toBeOnTheScreen();
  });
});

test('a cold start without a network shows the cached rates under the banner', async () => {
  await renderApp('/markets');
  await sendStatus({});
  await advanceTime(4000);
  await stopServer();
  await closeApp();
  server.reset();
  server.onAny().networkError();

  await renderApp('/markets');

  expect(screen.getByText('Offline – updated 13:42')).toBeOnTheScreen();
  expect(screen.getByTestId('bid:EUR/USD')).toHaveTextContent('1.08412');
});

test('an unknown route links to the Dashboard', async () => {
  await renderApp('/nothing');

  expect(screen.getByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
});
