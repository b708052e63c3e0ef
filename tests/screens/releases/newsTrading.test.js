import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { useChartStore } from '../../../src/stores/chartStore';
import { setServerTime } from '../../../src/stores/clockStore';
import { createCandles, MINUTE_MS } from '../../support/candles';
import { renderChart } from '../../support/chart';
import { createEvent } from '../../support/eventFixtures';
import { createPage, createQuote, NOW } from '../../support/fixtures';
import { createArticle } from '../../support/newsFixtures';
import { advanceTime, press, renderApp, sendSocketEvent, server } from '../../support/renderApp';

const formatTime = (offsetMs) => new Date(NOW + offsetMs).toISOString();
const UPCOMING_EVENT = createEvent({ time: formatTime(10_000) });

const REACTION = {
  eventId: 'december',
  time: '2026-12-04T13:30:00Z',
  actual: '256K',
  forecast: '170K',
  surprise: { comparison: 'above', outcome: 'better' },
  movePips: { 5: -12.4, 15: -28.1, 60: null },
  rangePips: { 5: 36.6, 15: 38.4, 60: null },
  peakSpreadPips: 6.5,
  simultaneousEvents: [{ id: 'rate', country: 'US', title: 'Unemployment Rate' }],
};

function createWindow(medianRangePips, lowerCount) {
  return {
    sampleSize: 7,
    medianMovePips: 20,
    medianRangePips,
    aboveForecast: { sampleSize: 7, higherCount: 7 - lowerCount, lowerCount },
    belowForecast: { sampleSize: 0, higherCount: 0, lowerCount: 0 },
  };
}

const HISTORY = {
  ...createPage([REACTION]),
  windows: { 5: createWindow(31, 2), 15: createWindow(38, 6), 60: createWindow(52, 4) },
  spread: { sampleSize: 7, usualPips: 0.9, medianPeakPips: 6.5, maxPeakPips: 12 },
  simultaneousEvents: [],
};

beforeEach(() => {
  useChartStore.setState({ hasMarkers: true });
  server.onGet('/events').reply(200, createPage([UPCOMING_EVENT]));
  server.onGet('/events/payrolls').reply(200, UPCOMING_EVENT);
  server.onGet('/base-prices').reply(200, createPage([{ symbol: 'EUR/USD', price: 1.085 }]));
  server.onGet('/candles').reply(200, createPage(createCandles(300)));
  server
    .onGet('/spreads')
    .reply(200, createPage([{ symbol: 'EUR/USD', usualPips: 0.9, widePips: 1.9 }]));
  server
    .onGet('/events/payrolls/reactions')
    .reply(({ params }) => [
      200,
      params.symbol === 'EUR/USD' ? HISTORY : { ...HISTORY, items: [] },
    ]);
});

describe('Dashboard', () => {
  test('counts down on the clock of the server', async () => {
    await renderApp('/');
    await advanceTime();

    act(() => setServerTime(NOW - 60 * MINUTE_MS + 10_000));
    await advanceTime();

    expect(screen.getByText('01:00:00')).toBeOnTheScreen();
  });

  test('at release shows the actual and the pips moved since', async () => {
    await renderApp('/');
    await advanceTime(11_000);

    await sendSocketEvent('calendar', { items: [{ ...UPCOMING_EVENT, actual: '256K' }] });
    await sendSocketEvent('quote', createQuote('EUR/USD', 1.0825, 1.0826));
    await advanceTime();

    expect(screen.getByTestId('liveRelease')).toHaveTextContent(/256K.*−25.0 pips/);
  });
});

describe('Event', () => {
  async function renderEvent() {
    const result = await renderApp('/event/payrolls');
    await advanceTime();
    return result;
  }

  test('a past release shows its figures, and a dash for a missing window', async () => {
    await renderEvent();

    expect(screen.getByTestId('reactionRow')).toHaveTextContent(
      /256Kvs 170K−12.436.6−28.138.4––At the same minute: US Unemployment Rate/,
    );
  });

  test('the direction follows the selected window', async () => {
    await renderEvent();
    expect(screen.getByText(/6 of 7 times, EUR\/USD was lower after 15 min/)).toBeOnTheScreen();

    await press(/^5 min/, 'tab');

    expect(screen.getByText(/5 of 7 times, EUR\/USD was higher after 5 min/)).toBeOnTheScreen();
  });

  test('spreads are priced per lot', async () => {
    await renderEvent();

    expect(screen.getByTestId('spreadCosts')).toHaveTextContent(
      /Usual0.9 pips9.00 USD.*7 releases6.5 pips65.00 USD/,
    );
  });

  test('a release opens the chart at its minute', async () => {
    const { router } = await renderEvent();

    fireEvent.press(screen.getByTestId('reactionRow'));
    await advanceTime();

    expect(router.getSearchParams()).toEqual({ symbol: 'EURUSD', frame: 'M1', at: REACTION.time });
  });

  test('the median range becomes the stop of the calculator', async () => {
    const { router } = await renderEvent();

    await press('Position size for a 38.0-pip stop');

    expect(router.getSearchParams()).toEqual({ symbol: 'EUR/USD', stopPips: '38.0' });
  });

  test('a pair without candles says so', async () => {
    await renderEvent();

    await press('USD/JPY', 'radio');

    expect(screen.getByText(/no USD\/JPY prices/)).toBeOnTheScreen();
  });
});

test('Markets flags a spread once it is unusually wide', async () => {
  await renderApp('/markets');
  await advanceTime();
  expect(screen.queryByText(/^Wide spread/)).toBeNull();

  await sendSocketEvent('quote', createQuote('EUR/USD', 1.084, 1.0845));

  expect(screen.getByText('Wide spread 5.0')).toBeOnTheScreen();
});

test('an article shows the move of its instrument since publication', async () => {
  server.onGet('/news/story').reply(200, createArticle('story', 30, { symbols: ['EUR/USD'] }));

  await renderApp('/article/story');
  await advanceTime();

  expect(screen.getByTestId('pipMove')).toHaveTextContent('−8.8 pips');
});

describe('chart markers', () => {
  const MARKER = { t: formatTime(0), eventCount: 1, headlineCount: 0, country: 'US', impact: 3 };

  beforeEach(async () => {
    server.onGet('/markers').reply(200, createPage([MARKER]));
    await renderChart();
    await advanceTime();
  });

  test('a marker lists its events', async () => {
    await press(/Events: 1/);
    await advanceTime();

    expect(within(screen.getByTestId('eventRow')).getByText('Payrolls')).toBeOnTheScreen();
  });

  test('the toggle hides them', async () => {
    await press('Events and headlines', 'checkbox');

    expect(screen.queryByTestId('marker')).toBeNull();
  });

  test('a tick requests nothing', async () => {
    server.resetHistory();

    await sendSocketEvent('quote', createQuote('EUR/USD', 1.09, 1.0901));
    await advanceTime();

    expect(server.history.get).toEqual([]);
  });
});
