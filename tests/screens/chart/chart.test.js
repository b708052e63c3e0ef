import { fireEvent, screen } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useChartStore } from '../../../src/stores/chartStore';
import { createCandles, MINUTE_MS } from '../../support/candles';
import {
  LAST_CANDLE_X,
  layOutChart,
  longPressChart,
  panChart,
  performAction,
  renderChart,
  sendGesture,
} from '../../support/chart';
import { createPage, createQuote, NOW } from '../../support/fixtures';
import {
  advanceTime,
  press,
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
  useChartStore.setState(useChartStore.getInitialState());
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
  const candles = createCandles(900);
  server
    .onGet('/candles')
    .reply(({ params }) => [
      200,
      params.before ? createPage([]) : createPage(candles, candles[0].t),
    ]);
  const listCursors = () => server.history.get.map(({ params }) => params?.before);
  await renderChart();
  expect(listCursors()).not.toContain(candles[0].t);

  await panChart(4000);
  await advanceTime();

  expect(listCursors()).toContain(candles[0].t);
});

test('the button returns to the latest candle', async () => {
  await renderChart();
  const latestReadout = getReadout();
  await panChart(300);

  await press('Go to latest price');

  expect(getReadout()).toBe(latestReadout);
});

test('a released drag keeps moving', async () => {
  await renderChart();

  await sendGesture('chartPan', 'onEnd', { velocityX: 1000 });
  await advanceTime(300);

  expect(screen.getByRole('button', { name: 'Go to latest price' })).toBeOnTheScreen();
});

test('pinching inwards shows more candles', async () => {
  await renderChart();
  const initialCount = countDrawnCandles();

  await sendGesture('chartPinch', 'onChange', { scaleChange: 0.5, focalX: 100 });

  expect(countDrawnCandles()).toBeGreaterThan(initialCount * 1.9);
});

test('a long press reads the candle under the finger', async () => {
  await renderChart();

  await longPressChart(LAST_CANDLE_X - 10 * 8);

  expect(screen.getByTestId('crosshairTime')).toHaveTextContent('Fri 8 Jan, 13:32');
});

test('full screen turns the phone to landscape', async () => {
  const { services } = await renderChart();

  fireEvent.press(screen.getByRole('button', { name: 'Full screen' }));

  expect(services.screenOrientation.lockLandscape).toHaveBeenCalled();
});

test('a frame without candles shows the empty state', async () => {
  server.onGet('/candles').reply(200, createPage([]));

  await renderChart();

  expect(screen.getByText('No M1 candles for this period')).toBeOnTheScreen();
});

test('a link to an unknown instrument shows a message', async () => {
  await renderApp('/chart/BTCUSD');

  expect(screen.getByText('We don’t offer this instrument')).toBeOnTheScreen();
});

test('the line style replaces the candlesticks', async () => {
  await renderChart();

  await press('Chart style');
  await press('Line', 'radio');

  expect(screen.getByTestId('line')).toBeOnTheScreen();
  expect(screen.queryByTestId('candlestick:positive')).toBeNull();
});

test('a touch stops the momentum', async () => {
  await renderChart();
  await sendGesture('chartPan', 'onEnd', { velocityX: 3000 });
  await advanceTime(100);

  await sendGesture('chartPan', 'onBegin');
  const stoppedReadout = getReadout();
  await advanceTime(2000);

  expect(getReadout()).toBe(stoppedReadout);
});

test('the view follows candles as they open', async () => {
  await renderChart();

  for (let minutes = 1; minutes <= 10; minutes += 1) {
    const t = new Date(NOW + minutes * MINUTE_MS).toISOString();
    await sendSocketEvent('candle', { ...NEXT_CANDLE, t, c: 1.1 + minutes / 1000 });
    await advanceTime();
  }

  expect(getReadout()).toMatch(/close 1.11000$/);
});

/** Returns the names of the plain functions that `worklet` can reach through closures. */
function listPlainFunctions(worklet) {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (typeof value !== 'function') return [];
    return value.__workletHash ? listPlainFunctions(value) : [name];
  });
}

test('pan, momentum and pinch reach plain functions only to schedule them', async () => {
  await renderChart();

  const callbacks = ['chartPan', 'chartPinch']
    .flatMap((testId) => Object.values(getByGestureTestId(testId).handlers))
    .filter((value) => typeof value === 'function');

  // On a phone, a worklet that calls a plain function throws. scheduleOnRN is mocked here.
  expect(new Set(callbacks.flatMap(listPlainFunctions))).toEqual(
    new Set(['scheduleOnRN', 'onRedraw', 'onCrosshairChange']),
  );
});

test('the price tag has the time left in the candle', async () => {
  await renderChart();

  await advanceTime(10_000);

  expect(screen.getByTestId('candleTimeLeft')).toHaveTextContent('00:50');
});

test('the ask line can be switched on', async () => {
  await renderChart();
  await press('Chart style');

  fireEvent(screen.getByRole('switch', { name: 'Ask line' }), 'valueChange', true);
  await press('Close');

  expect(screen.getByLabelText(/^Ask, 1\.084/)).toBeOnTheScreen();
});

test('the title changes the pair and keeps the frame', async () => {
  await renderChart();

  await press('EUR/USD, Change pair');
  await press('USD/JPY', 'radio');
  await layOutChart();

  expect(screen.getByLabelText('USD/JPY chart, M1, Candlesticks')).toBeOnTheScreen();
});

test('a screen reader steps through the candles', async () => {
  await renderChart();

  await performAction('EUR/USD chart, M1, Candlesticks', 'decrement');

  expect(screen.getByTestId('crosshairTime')).toHaveTextContent('Fri 8 Jan, 13:41');
});
