import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { clearDeletedSession, signOut } from '../../../src/services/session/session';
import { useChartStore } from '../../../src/stores/chartStore';
import { saveDrawings, useDrawingStore } from '../../../src/stores/drawingStore';
import { MAX_DRAWING_COUNT } from '../../../src/utils/chart/drawings';
import { createPriceAlert } from '../../support/alertFixtures';
import { createCandles } from '../../support/candles';
import {
  LAST_CANDLE_X,
  longPressChart,
  performAction,
  renderChart,
  sendGesture,
} from '../../support/chart';
import { createPage, createQuote, NOW, USER } from '../../support/fixtures';
import { advanceTime, press, sendSocketEvent, server, type } from '../../support/renderApp';

const CANDLES = createCandles(300);
const DAYS = [
  { t: '2027-01-06T22:00:00Z', o: 1.084, h: 1.085, l: 1.083, c: 1.0843 },
  { t: '2027-01-07T22:00:00Z', o: 1.084, h: 1.09, l: 1.08, c: 1.084 },
];
const LINE = { id: 'line', kind: 'horizontal', points: [{ time: NOW, price: 1.0845 }] };

const getText = (testId) => screen.getByTestId(testId).props.children;
const listDrawings = (userId = 'guest') => useDrawingStore.getState().drawings[userId]?.['EUR/USD'];

async function turnOn(label) {
  fireEvent(screen.getByRole('switch', { name: label }), 'valueChange', true);
  await advanceTime();
}

async function addDrawing(name) {
  await press('Drawings');
  await press(name);
}

beforeEach(() => {
  useChartStore.setState(useChartStore.getInitialState());
  useDrawingStore.setState({ drawings: {} });
  server
    .onGet('/candles')
    .reply(({ params }) => [200, createPage(params.frame === 'D1' ? DAYS : CANDLES)]);
});

describe('indicators', () => {
  test('the settings of the previous version open with the default indicators', async () => {
    const state = { frame: 'H4', style: 'bar', hasMarkers: false };
    await AsyncStorage.setItem('chart', JSON.stringify({ state, version: 0 }));
    await useChartStore.persist.rehydrate();

    await renderChart({ path: '/chart/EURUSD' });

    expect(screen.getByLabelText('EUR/USD chart, H4, Bars')).toBeOnTheScreen();
    expect(getText('indicator:rsi')).toMatch(/^RSI 14 +\d/);
  });

  test.each([
    ['the crosshair', () => longPressChart(LAST_CANDLE_X - 80)],
    ['a tick', () => sendSocketEvent('quote', createQuote('EUR/USD', 1.09, 1.0901))],
  ])('a value follows %s', async (_, changeCandle) => {
    await renderChart();
    const initialText = getText('indicator:average1');

    await changeCandle();

    expect(getText('indicator:average1')).not.toBe(initialText);
  });

  test('a typed period is stored, and an invalid one is not', async () => {
    await renderChart();
    await press('Indicators');

    await type('Period', '9');
    await type('Period', '900');

    expect(JSON.parse(await AsyncStorage.getItem('chart')).state.indicators.rsi.periods).toEqual([
      9,
    ]);
    expect(screen.getByText(/200/)).toBeOnTheScreen();
  });

  test('a third pane cannot be switched on', async () => {
    await renderChart();
    await press('Indicators');

    await turnOn('MACD');

    expect(screen.getByRole('switch', { name: 'ATR' })).toBeDisabled();
  });

  test('pivots come from the previous day', async () => {
    await renderChart();
    await press('Indicators');

    await turnOn('Daily pivots');
    await press('Close');

    expect(screen.getByLabelText('P, 1.08410')).toBeOnTheScreen();
  });
});

describe('drawings', () => {
  test('a line is in the same position after a restart', async () => {
    await renderChart();
    await addDrawing('Trend line');
    const { d } = screen.getByTestId('drawing:trend').props;
    const storedText = await AsyncStorage.getItem('drawings');
    act(() => void useDrawingStore.setState({ drawings: {} }));

    await AsyncStorage.setItem('drawings', storedText);
    await act(() => useDrawingStore.persist.rehydrate());

    expect(screen.getByTestId('drawing:trend').props.d).toBe(d);
  });

  test('a ruler reads pips, percent and time', async () => {
    await renderChart();

    await addDrawing('Ruler');

    expect(getText('rulerLabel')).toMatch(/[+−]2\d\.\d pips · [+−]0\.2\d% · 1\d min/);
  });

  test('undo takes back a drag', async () => {
    await renderChart();
    await addDrawing('Trend line');
    const initialDrawings = listDrawings();
    await sendGesture('handle:Trend line, point 1', 'onEnd', {
      translationX: 16,
      translationY: 40,
    });
    expect(listDrawings()).not.toEqual(initialDrawings);

    await press('Undo');

    expect(listDrawings()).toEqual(initialDrawings);
  });

  // On a phone, Yoga would subtract a margin from the height that the tag's text may take.
  test("a transform moves a line's tag clear of the bid's", async () => {
    saveDrawings('guest', 'EUR/USD', [{ ...LINE, points: [{ time: NOW, price: 1.08411 }] }]);

    await renderChart();

    let tag = screen.getByTestId('drawing:horizontal');
    while (tag.type !== 'View') tag = tag.parent;
    expect(tag.props.style.transform[0].translateY).toBeGreaterThan(20);
  });

  test('a screen reader selects, moves and deletes a line', async () => {
    saveDrawings('guest', 'EUR/USD', [LINE]);
    await renderChart();
    await press('Drawings');
    await press('Horizontal line, 1.08450');

    await performAction('Horizontal line, point 1', 'increment');
    expect(getText('drawing:horizontal')).toBe('1.08460');
    await press('Delete');

    expect(listDrawings()).toEqual([]);
  });

  test('none can be added at the limit', async () => {
    const lines = Array.from({ length: MAX_DRAWING_COUNT }, (_, id) => ({ ...LINE, id }));
    saveDrawings('guest', 'EUR/USD', lines);
    await renderChart();

    await press('Drawings');

    expect(screen.getByText(/^30 of 30 used/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Ruler')).toBeDisabled();
  });

  test('signing out hides them and their undo, and keeps them', async () => {
    await renderChart({ signedIn: true });
    await addDrawing('Trend line');

    await act(signOut);

    expect(screen.queryByTestId('drawing:trend')).toBeNull();
    expect(screen.queryByLabelText('Undo')).toBeNull();
    expect(listDrawings(USER.id)).toHaveLength(1);
  });

  test("deleting a user's data removes only that user's", async () => {
    [USER.id, 'other'].forEach((userId) => saveDrawings(userId, 'EUR/USD', [LINE]));
    await renderChart({ signedIn: true });

    await act(clearDeletedSession);

    const { state } = JSON.parse(await AsyncStorage.getItem('drawings'));
    expect(Object.keys(state.drawings)).toEqual(['other']);
  });
});

describe('alerts', () => {
  async function dragAlert(reply) {
    const alert = createPriceAlert({ price: 1.0848, condition: 'above' });
    server.onGet('/alerts').reply(200, createPage([alert]));
    server.onPatch('/alerts/alert-1').reply(...reply);
    await renderChart({ signedIn: true });
    await sendGesture('levelDrag', 'onUpdate', { translationY: 200 });
    await sendGesture('levelDrag', 'onEnd', { translationY: 200 });
    await advanceTime();
  }

  test('Alert opens at the crosshair', async () => {
    await renderChart();
    await longPressChart(100, 200);
    const price = getText('crosshairPrice');

    await press('Alert');

    expect(screen.getByLabelText('Alert price')).toHaveDisplayValue(price);
  });

  test('Alert opens at the selected line', async () => {
    await renderChart();
    await addDrawing('Horizontal line');
    const price = getText('drawing:horizontal');

    await press('Alert');

    expect(screen.getByLabelText('Alert price')).toHaveDisplayValue(price);
  });

  test('dragging an alert across the bid saves its price and side', async () => {
    await dragAlert([200, {}]);

    const { price, condition } = JSON.parse(server.history.patch[0].data);
    expect(price).toBeLessThan(1.08412);
    expect(condition).toBe('below');
  });

  test('a refused drag returns the line', async () => {
    await dragAlert([422, { reason: 'level_already_passed', details: { bid: 1.08 } }]);

    expect(getText('alertLevel')).toBe('1.08480');
  });
});
