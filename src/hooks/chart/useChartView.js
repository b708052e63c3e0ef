import { useEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { findCandleIndex } from '../../utils/chart/candleSeries';
import {
  getCenteredView,
  getLatestView,
  LATEST_VIEWPORT,
  needsRedraw,
  panView,
  zoomView,
} from '../../utils/chart/chartViewport';
import { runMomentum } from '../../utils/chart/momentum';

/** Returns the worklets that change `view`. They call `onRedraw` when React has to draw again. */
function createControls({ view, requestedView, bounds, momentumId }, onRedraw) {
  const requestRedraw = (isMoving) => {
    'worklet';
    const { offset, candleWidth } = view.get();
    requestedView.set({ offset, candleWidth, isMoving });
    scheduleOnRN(onRedraw, { offset, candleWidth, isMoving });
  };
  const move = (nextView) => {
    'worklet';
    view.set(nextView);
    const drawnView = requestedView.get();
    if (needsRedraw(nextView, drawnView, bounds.get().width)) requestRedraw(true);
  };
  const stop = () => {
    'worklet';
    momentumId.set(momentumId.get() + 1);
  };
  const settle = () => {
    'worklet';
    stop();
    const { offset, candleWidth, isMoving } = requestedView.get();
    const isDrawn = offset === view.get().offset && candleWidth === view.get().candleWidth;
    if (isMoving || !isDrawn) requestRedraw(false);
  };
  const pan = (distance) => {
    'worklet';
    move(panView(view.get(), distance, bounds.get()));
  };
  const zoom = (scale, focalX) => {
    'worklet';
    move(zoomView(view.get(), scale, focalX, bounds.get()));
  };
  const fling = (velocity) => {
    'worklet';
    const id = momentumId.get();
    const continuePan = (distance) => {
      if (momentumId.get() !== id) return false;
      pan(distance);
      return true;
    };
    runMomentum(velocity, continuePan, settle);
  };
  const showLatest = () => {
    'worklet';
    view.set(getLatestView(view.get().candleWidth, bounds.get()));
    settle();
  };
  /** While the last candle is visible, the view follows the candles that open. */
  const updateBounds = (nextBounds) => {
    'worklet';
    const { offset, candleWidth } = view.get();
    const { lastOffset } = bounds.get();
    bounds.set(nextBounds);
    if (offset < lastOffset || nextBounds.lastOffset === lastOffset) return;
    view.set({ offset: offset + nextBounds.lastOffset - lastOffset, candleWidth });
    requestRedraw(false);
  };
  return { pan, zoom, fling, stop, settle, showLatest, updateBounds };
}

/**
 * The part of `series` that is shown, counted from the candle at `originIndex`. `view` is the
 * shared value that gestures change through `controls`; `drawnView` is the state that follows it.
 * It starts around `focusTime`, or at the latest candle.
 */
export function useChartView({ series, originIndex, focusTime, width }) {
  const firstOffset = -originIndex;
  const lastOffset = series.length - 1 - originIndex;
  const currentBounds = useMemo(
    () => ({ firstOffset, lastOffset, width }),
    [firstOffset, lastOffset, width],
  );
  const [drawnView, setDrawnView] = useState(() =>
    focusTime
      ? getCenteredView(findCandleIndex(series, focusTime) - originIndex, currentBounds)
      : getLatestView(LATEST_VIEWPORT.candleWidth, currentBounds),
  );
  const view = useSharedValue(drawnView);
  const requestedView = useSharedValue(drawnView);
  const bounds = useSharedValue(currentBounds);
  const momentumId = useSharedValue(0);
  const controls = useMemo(
    () => createControls({ view, requestedView, bounds, momentumId }, setDrawnView),
    [view, requestedView, bounds, momentumId],
  );

  useEffect(() => scheduleOnUI(controls.updateBounds, currentBounds), [controls, currentBounds]);
  useEffect(() => () => scheduleOnUI(controls.stop), [controls]);

  return { view, drawnView, controls, isAtLatest: drawnView.offset >= lastOffset };
}
