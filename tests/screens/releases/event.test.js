import * as Haptics from 'expo-haptics';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createCandles, MINUTE_MS } from '../../support/candles';
import { createEvent, createRelease } from '../../support/eventFixtures';
import { createPage, createQuote, NOW } from '../../support/fixtures';
import { createPairSummary, REACTION, REACTION_HISTORY } from '../../support/reactionFixtures';
import { advanceTime, press, renderApp, sendSocketEvent, server } from '../../support/renderApp';

const DAY_MINUTES = 24 * 60;
const formatTime = (minutes) => new Date(NOW + minutes * MINUTE_MS).toISOString();

function createJobsReport(minutes, payrolls = {}, verdict = null) {
  const time = formatTime(minutes);
  const rate = { id: 'rate', title: 'Jobless Rate', forecast: '3.5%', previous: '3.6%', time };
  return createRelease([{ time, ...payrolls }, rate], verdict);
}

async function renderEvent(events, path = '/event/payrolls') {
  server.onGet('/events').reply(200, createPage(events));
  server.onGet('/events/payrolls').reply(200, events[0]);
  const result = await renderApp(path);
  await advanceTime();
  return result;
}

function layOutChart() {
  const layout = { width: 390, height: 200 };
  fireEvent(screen.getByTestId('releaseChart'), 'layout', { nativeEvent: { layout } });
}

beforeEach(() => {
  const pairs = [createPairSummary('EUR/USD', 6.5), createPairSummary('USD/JPY', 4)];
  const figures = ['315K', '528K', '0-0-9'].map((actual) => ({
    ...REACTION,
    eventId: actual,
    actual,
  }));
  server.onGet('/events/payrolls/pairs').reply(200, createPage(pairs));
  server.onGet('/events/payrolls/history').reply(200, createPage(figures));
  server.onGet('/events/payrolls/description').reply(200, { text: 'Jobs added last month.' });
  server.onGet('/events/payrolls/reactions').reply(200, REACTION_HISTORY);
  server.onGet('/base-prices').reply(200, createPage([{ symbol: 'EUR/USD', price: 1.085 }]));
  server.onGet('/candles').reply(200, createPage(createCandles(100)));
});

describe('live', () => {
  test('the figure and the base prices arrive without a request', async () => {
    await renderEvent(createJobsReport(1));
    layOutChart();
    await advanceTime(59_000);
    server.resetHistory();
    const released = createJobsReport(1, { actual: '428K', revisedFrom: '227K' }, 'mixed');
    const prices = [{ symbol: 'EUR/USD', price: 1.09 }];

    await sendSocketEvent('basePrices', { time: formatTime(1), items: prices });
    await sendSocketEvent('calendar', { items: released });
    await advanceTime(6000);
    await sendSocketEvent('quote', createQuote('EUR/USD', 1.0875, 1.0876));

    expect(screen.getAllByTestId('figureRow')[0]).toHaveTextContent('Payrolls428K160K212K');
    expect(screen.getByText('Mixed for USD')).toBeOnTheScreen();
    expect(screen.getByText('Previous revised from 227K to 212K')).toBeOnTheScreen();
    expect(screen.getByText('−25.0 pips')).toBeOnTheScreen();
    expect(server.history.get.map(({ url }) => url)).toEqual([]);
  });

  test('a figure plays a haptic when it arrives, and not when the screen opens', async () => {
    const playHaptic = jest.spyOn(Haptics, 'notificationAsync');
    const [payrolls, rate] = createJobsReport(-1, { actual: '428K' });
    await renderEvent([payrolls, rate]);
    expect(playHaptic).not.toHaveBeenCalled();

    await sendSocketEvent('calendar', { items: [payrolls, { ...rate, actual: '3.6%' }] });
    await advanceTime();

    expect(playHaptic).toHaveBeenCalledTimes(1);
  });

  test('opened after the release, it requests the base prices', async () => {
    await renderEvent(createJobsReport(-5));
    await advanceTime();

    expect(screen.getAllByTestId('livePair')[0]).toHaveTextContent(/−8.8/);
    expect(screen.getByText(/^Spread is usually normal after 3 min/)).toBeOnTheScreen();
  });

  test('a tap on a pair switches the chart', async () => {
    await renderEvent(createJobsReport(5));

    await press(/USD\/JPY/, 'radio');
    await advanceTime();
    layOutChart();

    expect(screen.getByText('USD/JPY · typical 5 min move 13')).toBeOnTheScreen();
  });
});

describe('before and after', () => {
  test('past figures are drawn without any candles', async () => {
    server.onGet('/events/payrolls/pairs').reply(200, createPage([]));

    await renderEvent(createJobsReport(DAY_MINUTES));

    expect(screen.getAllByTestId('bar')).toHaveLength(2);
    expect(screen.getByText(/^There are no prices/)).toBeOnTheScreen();
    expect(screen.getByText('Jobs added last month.')).toBeOnTheScreen();
  });

  test('pairs are ranked by typical move over peak spread', async () => {
    await renderEvent(createJobsReport(DAY_MINUTES));

    const [first, second] = screen.getAllByTestId('pairRank');

    expect(first).toHaveAccessibleName(
      'USD/JPY, Move 26, Spread 4.0, Ratio 6.5×, Continued 4 of 7',
    );
    expect(second).toHaveAccessibleName(/^EUR\/USD.*Ratio 4.0×/);
  });

  test('another currency at the same minute is listed once', async () => {
    const time = formatTime(-DAY_MINUTES);
    const canada = createEvent({ id: 'jobs', title: 'Jobs', country: 'CA', currency: 'CAD', time });

    await renderEvent([...createJobsReport(-DAY_MINUTES), canada]);

    expect(screen.getAllByText('At the same minute')).toHaveLength(1);
    expect(screen.getByRole('button', { name: /Canada/ })).toBeOnTheScreen();
    expect(screen.queryByTestId('liveMarket')).toBeNull();
  });

  test('a cancelled event has a notice and no market', async () => {
    await renderEvent([createEvent({ time: formatTime(5), cancelled: true })]);

    expect(screen.getByText(/^This event was cancelled/)).toBeOnTheScreen();
    expect(screen.queryByTestId('liveMarket')).toBeNull();
  });
});

describe('a pair', () => {
  const PATH = '/event/pair?id=payrolls&symbol=EUR%2FUSD&minutes=15';

  test('a row of the ranking opens its past releases in the selected window', async () => {
    await renderEvent(createJobsReport(DAY_MINUTES));
    await press('5 min', 'tab');

    await press(/^EUR\/USD, Move 13/);
    await advanceTime();

    expect(screen.getByTestId('reactionRow')).toHaveTextContent(/256Kvs 170K−12.436.6−28.138.4––/);
    expect(screen.getByText(/5 of 7 times, EUR\/USD was higher after 5 min/)).toBeOnTheScreen();
  });

  test('an old event prices past spreads per lot, and not the live one', async () => {
    await renderEvent(createJobsReport(-DAY_MINUTES), PATH);
    await advanceTime();

    expect(screen.getByTestId('spreadCosts')).toHaveTextContent(
      /Per lotUsual0.9 pips9.00 USD.*7 releases6.5 pips65.00 USD/,
    );
  });

  test('a release opens the chart at its minute', async () => {
    const { router } = await renderEvent(createJobsReport(DAY_MINUTES), PATH);

    fireEvent.press(await screen.findByTestId('reactionRow'));
    await advanceTime();

    expect(router.getSearchParams()).toEqual({ symbol: 'EURUSD', frame: 'M1', at: REACTION.time });
  });

  test('the median range becomes the stop of the calculator', async () => {
    const { router } = await renderEvent(createJobsReport(DAY_MINUTES), PATH);
    await advanceTime();

    await press('Position size for a 38.0-pip stop');

    expect(router.getSearchParams()).toEqual({ symbol: 'EUR/USD', stopPips: '38.0' });
  });
});
