import { screen, testRouter } from 'expo-router/testing-library';

import { socketServer } from '../../support/fakeSocket';
import { createPage, createQuote, NOW } from '../../support/fixtures';
import { createArticle, createSummary } from '../../support/newsFixtures';
import {
  advanceTime,
  renderApp,
  sendSocketEvent,
  server,
  stopServer,
} from '../../support/renderApp';

const HOUR_MS = 3_600_000;

const queryBanner = () => screen.queryByText(/^Offline/);

function sendStatus(overrides = {}) {
  return sendSocketEvent('status', {
    serverTime: new Date().toISOString(),
    feedAlive: true,
    tradingWeek: true,
    simulated: false,
    unavailableSymbols: [],
    ...overrides,
  });
}

async function sendStatusAfterAnHour(overrides) {
  jest.setSystemTime(NOW + HOUR_MS);
  await sendStatus(overrides);
}

beforeEach(() => {
  server.onGet('/news').reply(200, createPage([createSummary('a', 2)]));
});

describe('the time in the banner', () => {
  test('is that of the quotes shown, not of the last status', async () => {
    await renderApp('/markets');
    await sendStatusAfterAnHour({ feedAlive: false });

    await stopServer();

    expect(queryBanner()).toHaveTextContent('Offline – updated 13:42');
  });

  test('ignores a quiet instrument beside a live one', async () => {
    await renderApp('/markets');
    await sendStatusAfterAnHour();
    const ts = new Date().toISOString();
    await sendSocketEvent('quote', createQuote('EUR/USD', 1.09, 1.0901, { ts }));

    await stopServer();

    expect(queryBanner()).toHaveTextContent('Offline – updated 14:42');
  });

  test('is that of the last status for a list that was live until then', async () => {
    await renderApp('/stream');
    await sendStatusAfterAnHour();

    await stopServer();
    await advanceTime(1000);

    expect(queryBanner()).toHaveTextContent('Offline – updated 14:42');
  });

  test('is that of the last fetch for a list that was not on screen', async () => {
    await renderApp('/stream');
    testRouter.push('/settings');
    await sendStatusAfterAnHour();
    server.onGet('/news').networkError();
    await stopServer();

    testRouter.back();
    await advanceTime(1000);

    expect(queryBanner()).toHaveTextContent('Offline – updated 13:42');
  });

  test('is that of the last fetch for a cached article', async () => {
    server.onGet('/news/a').reply(200, createArticle('a', 2, { symbols: [] }));
    await renderApp('/article/a');
    testRouter.push('/settings');
    await sendStatusAfterAnHour();
    server.onGet('/news/a').networkError();
    await stopServer();

    testRouter.back();
    await advanceTime(1000);

    expect(queryBanner()).toHaveTextContent('Offline – updated 13:42');
  });
});

describe('a silent network loss', () => {
  test('shows the banner 12 s after the last status', async () => {
    await renderApp('/settings');
    await sendStatus();
    socketServer.isUp = false;

    await advanceTime(12_000);

    expect(queryBanner()).toBeOnTheScreen();
  });

  test('is not assumed while statuses arrive', async () => {
    await renderApp('/settings');
    await sendStatus();
    socketServer.isUp = false;
    await advanceTime(10_000);

    await sendStatus();
    await advanceTime(10_000);

    expect(queryBanner()).toBeNull();
  });

  test('ends when a new connection succeeds', async () => {
    await renderApp('/settings');
    await sendStatus();

    await advanceTime(12_000);

    expect(queryBanner()).toBeNull();
  });
});

test('an old quote of a symbol that the venue rejects is stale on a live feed', async () => {
  await renderApp('/markets');

  await sendStatusAfterAnHour({ unavailableSymbols: ['GBP/USD'] });

  expect(screen.getByRole('button', { name: /out of date/ })).toHaveAccessibleName(/^GBP\/USD/);
});
