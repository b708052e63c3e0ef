import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, renderApp } from './renderApp';

/** The plot is 324 points wide, candles are 8 apart, and the last one is 56 from the edge. */
export const LAST_CANDLE_X = 324 - 56;

/** Gives the chart the size that Jest cannot measure. */
export async function layOutChart() {
  await advanceTime();
  fireEvent(screen.getByTestId('chart'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
  await advanceTime();
}

/** Opens the M1 chart of EUR/USD, unless `path` is given. */
export async function renderChart({ path = '/chart/EURUSD?frame=M1', ...options } = {}) {
  const result = await renderApp(path, options);
  await layOutChart();
  return result;
}

/** Calls a gesture's callback, and delivers what it schedules on the JavaScript thread. */
export async function sendGesture(testId, callbackName, event = {}) {
  await act(async () => {
    getByGestureTestId(testId).handlers[callbackName](event, true);
    jest.runAllTicks();
  });
}

export const panChart = (changeX) => sendGesture('chartPan', 'onChange', { changeX });

export const longPressChart = (x, y = 100) => sendGesture('chartCrosshair', 'onStart', { x, y });

export async function performAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}
