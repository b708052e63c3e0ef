import { useEffect, useMemo, useReducer } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { playSelectionHaptic } from '../../services/shell/feedback';
import {
  centerViewport,
  LATEST_VIEWPORT,
  panViewport,
  zoomViewport,
} from '../../utils/chart/chartViewport';
import { createMomentum } from '../../utils/chart/momentum';

const LONG_PRESS_MS = 250;

function reduceChartState({ viewport }, action, series, width) {
  switch (action.type) {
    case 'pan':
      return { viewport: panViewport(viewport, action.distance, series, width) };
    case 'zoom':
      return { viewport: zoomViewport(viewport, action.scale, action.focalX, series, width) };
    case 'showLatest':
      return { viewport: { ...LATEST_VIEWPORT, candleWidth: viewport.candleWidth } };
    case 'setCrosshair':
      return { viewport, crosshair: action.point };
    default:
      throw new Error(`Unknown chart action ${action.type}.`);
  }
}

function createGesture(dispatch, momentum, hasMomentum) {
  const moveCrosshair = ({ x, y }) => dispatch({ type: 'setCrosshair', point: { x, y } });
  const crosshair = Gesture.Pan()
    .withTestId('chartCrosshair')
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart((event) => {
      playSelectionHaptic();
      moveCrosshair(event);
    })
    .onUpdate(moveCrosshair);
  const pan = Gesture.Pan()
    .withTestId('chartPan')
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(momentum.stop)
    .onChange(({ changeX }) => dispatch({ type: 'pan', distance: changeX }))
    .onEnd(({ velocityX }, isCompleted) => isCompleted && hasMomentum && momentum.start(velocityX));
  const pinch = Gesture.Pinch()
    .withTestId('chartPinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX }) => dispatch({ type: 'zoom', scale: scaleChange, focalX }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(LONG_PRESS_MS)
    .onStart(() => dispatch({ type: 'setCrosshair' }));
  return Gesture.Race(crosshair, Gesture.Simultaneous(pan, pinch), tap);
}

/**
 * Drag pans, pinch zooms, and a long press places the crosshair until the next tap or drag.
 * The viewport starts around `initialTime`, or at the latest candle.
 */
export function useChartGestures({ series, width, initialTime }) {
  const hasMomentum = !useReducedMotion();
  const [state, dispatch] = useReducer(
    (previousState, action) => reduceChartState(previousState, action, series, width),
    null,
    () => ({
      viewport: initialTime ? centerViewport(initialTime, series, width) : LATEST_VIEWPORT,
    }),
  );
  const momentum = useMemo(
    () => createMomentum((distance) => dispatch({ type: 'pan', distance })),
    [],
  );
  const gesture = useMemo(
    () => createGesture(dispatch, momentum, hasMomentum),
    [momentum, hasMomentum],
  );
  useEffect(() => momentum.stop, [momentum]);

  function showLatest() {
    momentum.stop();
    dispatch({ type: 'showLatest' });
  }

  return { ...state, gesture, showLatest };
}
