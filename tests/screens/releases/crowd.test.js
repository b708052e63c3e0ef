/** Keeps the requests and rooms of `npm run bench:release` equal to those of the app. */
import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import SCRIPTS from '../../../benchmarks/release/requests.json';
import { api } from '../../../src/services/api/client';
import { LIVE_ACCOUNT, mockAccounts } from '../../support/accounts';
import { createCandles, MINUTE_MS } from '../../support/candles';
import { layOutChart } from '../../support/chart';
import { createRelease } from '../../support/eventFixtures';
import { createFakePushService } from '../../support/fakePushService';
import { socketServer } from '../../support/fakeSocket';
import { createPage, INSTRUMENTS, NOW } from '../../support/fixtures';
import { advanceTime, closeApp, renderApp, sendSocketEvent, server } from '../../support/renderApp';

const MAJORS = ['EUR/USD', 'GBP/USD', 'USD/JPY', 'USD/CHF', 'AUD/USD', 'USD/CAD', 'NZD/USD'];
const PAIRS = ['USD/CAD', 'GBP/USD', 'NZD/USD', 'EUR/USD', 'USD/CHF'];
const RELEASE_TIME = new Date(NOW + MINUTE_MS).toISOString();
const PLACEHOLDER_VALUES = {
  ...Object.fromEntries(PAIRS.map((pair, index) => [`pair${index + 1}`, pair])),
  language: 'en',
  eventId: 'payrolls',
  releaseTime: RELEASE_TIME,
  releaseMinuteEnd: '2027-01-08T13:44:00.000Z',
  releasesStart: '2027-01-07T23:45:00.000Z',
  headlinesStart: '2027-01-07T00:00:00.000Z',
  headlinesEnd: '2027-01-08T19:43:00.000Z',
};
const NOTIFICATION = { id: 'figure', link: '/event/payrolls' };

let events;

const fillTemplates = (templates) =>
  templates.map((text) => text.replace(/{(\w+)}/g, (_, name) => PLACEHOLDER_VALUES[name])).sort();

function expectTraffic(script) {
  const requests = server.history.map(({ url, params }) =>
    decodeURIComponent(`/api${api.getUri({ url, params })}`),
  );
  expect(requests.sort()).toEqual(fillTemplates(script.requests));
  expect([...socketServer.rooms].sort()).toEqual(fillTemplates(script.rooms));
}

async function advanceSeconds(count) {
  for (let second = 0; second < count; second += 1) await advanceTime(1000);
}

async function openApp(path, initialNotification) {
  const pushService = createFakePushService({ permission: 'granted', initialNotification });
  await renderApp(path, { signedIn: true, services: { pushService } });
  if (path.startsWith('/chart')) await layOutChart();
  await advanceSeconds(4);
  return pushService;
}

async function setAppState(state) {
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  });
}

/** Sends what the server sends at a release to a user with a reminder. */
async function sendRelease() {
  await sendSocketEvent('basePrices', { time: RELEASE_TIME, items: [] });
  for (const event of events) {
    event.actual = '1K';
    await sendSocketEvent('calendar', structuredClone({ items: events, truncated: false }));
    await advanceSeconds(1);
  }
  await sendSocketEvent('changed', { resource: 'notifications', patch: { unreadCount: 1 } });
  await sendSocketEvent('changed', { resource: 'alerts', patch: { items: [] } });
}

function skipToRelease() {
  jest.setSystemTime(Date.parse(RELEASE_TIME) + 5000);
  events = events.map((event) => ({ ...event, actual: '1K' }));
  server.resetHistory();
}

beforeEach(() => {
  AppState.addEventListener.mockClear();
  events = createRelease(['payrolls', 'rate', 'wages'].map((id) => ({ id, time: RELEASE_TIME })));
  mockAccounts([LIVE_ACCOUNT]);
  const instruments = MAJORS.map((symbol) => ({ ...INSTRUMENTS[0], symbol }));
  server.onGet('/instruments').reply(200, createPage(instruments));
  server.onGet('/portfolios').reply(200, createPage([{ id: 'p1', name: 'Mine', symbols: PAIRS }]));
  server.onGet('/events').reply(() => [200, createPage(events)]);
  server.onGet('/events/payrolls').reply(() => [200, events[0]]);
  server.onGet('/candles').reply(200, createPage(createCandles(100)));
  server.onAny().reply(200, createPage([]));
});

test.each([
  ['Dashboard', '/'],
  ['Event', '/event/payrolls'],
  ['Chart', '/chart/USDCAD?frame=M1'],
])('an open %s through a release', async (screenName, path) => {
  jest.setSystemTime(Date.parse(RELEASE_TIME) - 4000);
  await openApp(path);
  server.resetHistory();

  await sendRelease();
  await advanceSeconds(10);

  expectTraffic(SCRIPTS.openScreens[screenName]);
});

test('a start from the push, an hour after the reminder was set', async () => {
  jest.setSystemTime(NOW - 60 * MINUTE_MS);
  await openApp('/event/payrolls');
  await closeApp();
  skipToRelease();

  await openApp('/', NOTIFICATION);
  await advanceSeconds(6);

  expectTraffic(SCRIPTS.starts.closed);
});

test('a return from the background by the push, with the Dashboard beneath', async () => {
  jest.setSystemTime(NOW - 60 * MINUTE_MS);
  await openApp('/event/payrolls');
  await closeApp();
  const pushService = await openApp('/');
  await setAppState('background');
  skipToRelease();

  await act(async () => pushService.open(NOTIFICATION));
  await advanceSeconds(1);
  await setAppState('active');
  await advanceSeconds(10);

  expectTraffic(SCRIPTS.starts.background);
});
