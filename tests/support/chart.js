import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, renderApp } from './renderApp';

/** Opens the M1 chart of EUR/USD and gives it the size that Jest cannot measure. */
export async function renderChart(options) {
  const result = await renderApp('/chart/EURUSD?frame=M1', options);
  fireEvent(screen.getByTestId('chart'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
  await advanceTime();
  return result;
}

export function panChart(changeX) {
  act(() => getByGestureTestId('chartPan').handlers.onChange({ changeX }));
}

export function longPressChart(x) {
  act(() => getByGestureTestId('chartCrosshair').handlers.onStart({ x, y: 100 }));
}
