import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '../../services/shell/feedback';

const LONG_PRESS_MS = 250;
export const DRAG_THRESHOLD = 6;

function createViewGesture({ pan, zoom, settle, fling }, hasMomentum, onCrosshairChange) {
  const panGesture = Gesture.Pan()
    .withTestId('chartPan')
    .maxPointers(1)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => {
      'worklet';
      settle();
    })
    .onStart(() => {
      'worklet';
      scheduleOnRN(onCrosshairChange, null);
    })
    .onChange((event) => {
      'worklet';
      pan(event.changeX);
    })
    .onEnd((event, isCompleted) => {
      'worklet';
      if (isCompleted && hasMomentum) fling(event.velocityX);
      else settle();
    });
  const pinchGesture = Gesture.Pinch()
    .withTestId('chartPinch')
    .onStart(() => {
      'worklet';
      scheduleOnRN(onCrosshairChange, null);
    })
    .onChange((event) => {
      'worklet';
      zoom(event.scaleChange, event.focalX);
    })
    .onEnd(() => {
      'worklet';
      settle();
    });
  return Gesture.Simultaneous(panGesture, pinchGesture);
}

/**
 * Drag pans and pinch zooms, on the UI thread. A long press calls `onCrosshairChange`, which must
 * be stable, with `{ x, y }`; the next drag calls it with null.
 */
export function useChartGestures({ controls, onCrosshairChange, onTap }) {
  const hasMomentum = !useReducedMotion();
  const viewGesture = useMemo(
    () => createViewGesture(controls, hasMomentum, onCrosshairChange),
    [controls, hasMomentum, onCrosshairChange],
  );
  const moveCrosshair = ({ x, y }) => onCrosshairChange({ x, y });
  const crosshairGesture = Gesture.Pan()
    .withTestId('chartCrosshair')
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart((event) => {
      playSelectionHaptic();
      moveCrosshair(event);
    })
    .onUpdate(moveCrosshair);
  const tapGesture = Gesture.Tap()
    .withTestId('chartTap')
    .runOnJS(true)
    .maxDuration(LONG_PRESS_MS)
    .maxDistance(DRAG_THRESHOLD * 2)
    .onStart(onTap);
  return Gesture.Race(crosshairGesture, viewGesture, tapGesture);
}
