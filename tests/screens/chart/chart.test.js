import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createCandles, MINUTE_MS } from '../../support/candles';
import { longPressChart, panChart, renderChart } from '../../support/chart';
import { createPage, createQuote, NOW } from '../../support/fixtures';
import {
  advanceTime,
  renderApp,
  sendSocketEvent,
  server,
  startServer,
  stopServer,
} from '../../support/renderApp';

const CANDLES = createCandles(300);
const NEXT_MINUTE = new Date(NOW + MINUTE_MS).toISOString();
const NEXT_CANDLE = {
  symbol: 'EUR/USD',
  frame: 'M1',
  t: NEXT_MINUTE,
  o: 1.1,
  h: 1.2,
  l: 1.05,
  c: 1.15,
};

const countDrawnCandles = () =>
  screen
    .getAllByTestId(/^candlestick:/)
    .map(({ props }) => props.d)
    .join('')
    .split('M').length - 1;
const getReadout = () => screen.getByTestId('ohlc').props['aria-label'];

beforeEach(() => {
  server
    .onGet('/candles')
    .reply(({ params }) => [
      200,
      params.before ? createPage([]) : createPage(CANDLES, CANDLES[0].t),
    ]);
});

test('a tick moves the last candle', async () => {
  await renderChart();

  await sendSocketEvent('quote', createQuote('EUR/USD', 1.09, 1.0901));

  expect(getReadout()).toMatch(/high 1.09000, low .*, close 1.09000/);
});

test('a new candle is appended', async () => {
  await renderChart();

  await sendSocketEvent('candle', NEXT_CANDLE);

  expect(getReadout()).toBe('Open 1.10000, high 1.20000, low 1.05000, close 1.15000');
});

test('the gap is filled after a server restart', async () => {
  await renderChart();
  await stopServer();
  server.onGet('/candles').reply(200, createPage([...CANDLES, NEXT_CANDLE]));

  await startServer();

  expect(getReadout()).toMatch(/^Open 1.10000/);
});

test('panning towards the oldest candle loads older history', async () => {
  await renderChart();

  panChart(1800);
  await advanceTime();

  expect(server.history.get.map(({ params }) => params?.before)).toContain(CANDLES[0].t);
});

test('the button returns to the latest candle', async () => {
  await renderChart();
  const latestReadout = getReadout();
  panChart(300);

  fireEvent.press(screen.getByRole('button', { name: 'Go to latest price' }));

  expect(getReadout()).toBe(latestReadout);
});

test('a released drag keeps moving', async () => {
  await renderChart();

  act(() => getByGestureTestId('chartPan').handlers.onEnd({ velocityX: 1000 }, true));
  await advanceTime(300);

  expect(screen.getByRole('button', { name: 'Go to latest price' })).toBeOnTheScreen();
});

test('pinching inwards shows more candles', async () => {
  await renderChart();
  const initialCount = countDrawnCandles();

  act(() => getByGestureTestId('chartPinch').handlers.onChange({ scaleChange: 0.5, focalX: 100 }));

  expect(countDrawnCandles()).toBeGreaterThan(initialCount * 1.9);
});

test('a long press reads the candle under the finger', async () => {
  await renderChart();

  // The plot is 324 wide, candles are 8 apart, and the last one is 20 from the edge.
  longPressChart(324 - 20 - 10 * 8);

  expect(screen.getByTestId('crosshairTime')).toHaveTextContent('Fri 8 Jan, 13:32');
});

test('full screen turns the phone to landscape', async () => {
  const { services } = await renderChart();

  fireEvent.press(screen.getByRole('button', { name: 'Full screen' }));

  expect(services.screenOrientation.lockLandscape).toHaveBeenCalled();
});

test('a frame without candles says so', async () => {
  server.onGet('/candles').reply(200, createPage([]));

  await renderChart();

  expect(screen.getByText('No M1 candles for this period')).toBeOnTheScreen();
});

test('a link to an unknown instrument says so', async () => {
  await renderApp('/chart/BTCUSD');

  expect(screen.getByText('We don’t offer this instrument')).toBeOnTheScreen();
});

test('the line style replaces the candlesticks', async () => {
  await renderChart();

  fireEvent.press(screen.getByRole('tab', { name: 'Line' }));

  expect(screen.getByTestId('line')).toBeOnTheScreen();
  expect(screen.queryByTestId('candlestick:positive')).toBeNull();
});
