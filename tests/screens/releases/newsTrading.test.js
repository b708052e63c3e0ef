import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { useChartStore } from '../../../src/stores/chartStore';
import { setServerTime } from '../../../src/stores/clockStore';
import { createCandles, MINUTE_MS } from '../../support/candles';
import { renderChart } from '../../support/chart';
import { createEvent, createRelease } from '../../support/eventFixtures';
import { createPage, createQuote, NOW } from '../../support/fixtures';
import { createArticle } from '../../support/newsFixtures';
import { advanceTime, press, renderApp, sendSocketEvent, server } from '../../support/renderApp';

const formatTime = (offsetMs) => new Date(NOW + offsetMs).toISOString();
const UPCOMING_EVENT = createEvent({ time: formatTime(10_000) });

beforeEach(() => {
  useChartStore.setState({ hasMarkers: true });
  server.onGet('/events').reply(200, createPage([UPCOMING_EVENT]));
  server.onGet('/base-prices').reply(200, createPage([{ symbol: 'EUR/USD', price: 1.085 }]));
  server.onGet('/candles').reply(200, createPage(createCandles(300)));
  server
    .onGet('/spreads')
    .reply(200, createPage([{ symbol: 'EUR/USD', usualPips: 0.9, widePips: 1.9 }]));
});

describe('Dashboard', () => {
  test('counts down on the clock of the server', async () => {
    await renderApp('/');
    await advanceTime();

    act(() => setServerTime(NOW - 60 * MINUTE_MS + 10_000));
    await advanceTime();

    expect(screen.getByText('01:00:00')).toBeOnTheScreen();
  });

  test('shows every figure under one verdict, and another currency at that minute', async () => {
    const time = formatTime(-MINUTE_MS);
    const [payrolls, rate] = createRelease(
      [
        { time, actual: '428K' },
        { id: 'rate', title: 'Jobless Rate', time, actual: '3.6%', forecast: '3.5%' },
      ],
      'mixed',
    );
    const peso = createRelease([{ id: 'peso', country: 'MX', currency: 'MXN', time }], 'worse');
    server.onGet('/events').reply(200, createPage([...peso, rate, payrolls]));

    await renderApp('/');
    await advanceTime();

    const [first, second] = screen.getAllByTestId('liveRelease');
    expect(first).toHaveTextContent(/Mixed for USDPayrolls428Kvs 160KJobless Rate3.6%vs 3.5%/);
    expect(second).toHaveTextContent(/Worse for MXN/);
  });

  test('at release shows the actual and the pips moved since', async () => {
    await renderApp('/');
    await advanceTime(15_000);

    await sendSocketEvent('calendar', { items: [{ ...UPCOMING_EVENT, actual: '256K' }] });
    await sendSocketEvent('quote', createQuote('EUR/USD', 1.0825, 1.0826));
    await advanceTime();

    expect(screen.getByTestId('liveRelease')).toHaveTextContent(/256K.*−25.0 pips/);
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
  server
    .onGet('/news/story')
    .reply(
      200,
      createArticle('story', 30, { symbols: ['EUR/USD'], basePrices: { 'EUR/USD': 1.085 } }),
    );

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

    expect(within(screen.getByTestId('releaseRow')).getByText('Payrolls')).toBeOnTheScreen();
  });

  test('the toggle hides them', async () => {
    await press('Chart style');
    fireEvent(screen.getByRole('switch', { name: 'Events and headlines' }), 'valueChange', false);

    expect(screen.queryByTestId('marker')).toBeNull();
  });

  test('a tick requests nothing', async () => {
    server.resetHistory();

    await sendSocketEvent('quote', createQuote('EUR/USD', 1.09, 1.0901));
    await advanceTime();

    expect(server.history.get).toEqual([]);
  });
});
