import { screen } from 'expo-router/testing-library';

import { createPriceAlert } from '../../support/alertFixtures';
import { createCandles, MINUTE_MS } from '../../support/candles';
import { renderChart } from '../../support/chart';
import { createRelease } from '../../support/eventFixtures';
import { createPage, NOW } from '../../support/fixtures';
import { createArticle } from '../../support/newsFixtures';
import { advanceTime, press, sendSocketEvent, server } from '../../support/renderApp';

const formatTime = (minutes) => new Date(NOW + minutes * MINUTE_MS).toISOString();
const createPayrolls = (minutes, actual = null) =>
  createRelease([{ id: 'payrolls', time: formatTime(minutes), forecast: '170K', actual }]);

async function renderWithEvents(events, options) {
  server.onGet('/events').reply(200, createPage(events));
  await renderChart(options);
  await advanceTime();
}

beforeEach(() => {
  server.onGet('/candles').reply(200, createPage(createCandles(300)));
  server.onGet('/news').reply(200, createPage([createArticle('story', 30)]));
  server.onGet('/typical-moves').reply(200, createPage([{ eventId: 'payrolls', pips: 36.2 }]));
});

test('the strip counts down to the next release', async () => {
  await renderWithEvents(createPayrolls(42));

  expect(screen.getByTestId('releaseStrip')).toHaveTextContent(/Payrolls.*36 pips(42:00|41:59)/);
});

test('the strip has a placeholder until its release arrives, so that the plot is not resized', async () => {
  server.onGet('/events').reply(() => new Promise(() => {}));

  await renderChart();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('the strip retries a request that failed', async () => {
  server.onGet('/events').networkError();
  await renderChart();
  await advanceTime();
  server.onGet('/events').reply(200, createPage(createPayrolls(42)));

  await press('Couldn’t load the next release.');

  expect(screen.getByTestId('releaseStrip')).toHaveTextContent(/Payrolls/);
});

test('the strip says when no release is scheduled', async () => {
  await renderWithEvents([]);

  expect(screen.getByText(/^No high-volatility events/)).toBeOnTheScreen();
});

test('the strip shows the result when it arrives', async () => {
  await renderWithEvents(createPayrolls(0));

  await sendSocketEvent('calendar', { items: createPayrolls(0, '256K') });
  await advanceTime();

  expect(screen.getByTestId('releaseStrip')).toHaveTextContent(/256K.*170K/);
});

test('an upcoming release is marked with its time', async () => {
  await renderWithEvents(createPayrolls(42));

  expect(screen.getByTestId('upcomingMarker')).toHaveAccessibleName(/^Payrolls, Fri 8 Jan, 14:24/);
});

test("a marker's sheet leads with the release and its move", async () => {
  const marker = { t: formatTime(-20), eventCount: 1, headlineCount: 1, country: 'US', impact: 3 };
  const reaction = { eventId: 'payrolls', movePips: { 5: -12.4, 15: -28.1, 60: null } };
  server.onGet('/markers').reply(200, createPage([marker]));
  server.onGet('/events/payrolls/reactions').reply(200, createPage([reaction]));
  await renderWithEvents(createPayrolls(-20, '256K'));

  await press(/Events: 1/);
  await advanceTime();

  const texts = screen.getAllByText(/−28\.1 pips|^Headlines$/).map(({ props }) => props.children);
  expect(texts).toEqual([expect.stringContaining('28.1'), 'Headlines']);
});

test("a past release is called out, without today's price", async () => {
  const path = `/chart/EURUSD?frame=M1&at=${formatTime(-200)}`;

  await renderWithEvents(createPayrolls(-200, '256K'), { path });

  expect(screen.getByTestId('focusCallout')).toHaveTextContent(/8 Jan, 10:22256K/);
  expect(screen.queryByTestId('bid:EUR/USD')).toBeNull();
});

test("the panel lists the pair's events, headlines and alerts", async () => {
  const alerts = [
    createPriceAlert({ price: 1.2 }),
    createPriceAlert({ id: 'yen', symbol: 'USD/JPY' }),
  ];
  server.onGet('/alerts').reply(200, createPage(alerts));
  await renderWithEvents(createPayrolls(42), { signedIn: true });

  await press('Events, news and alerts');
  await advanceTime();

  expect(screen.getByTestId('releaseRow')).toHaveTextContent(/Payrolls/);
  expect(screen.getByText(createArticle('story', 30).headline)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Above /)).toHaveLength(1);
});
