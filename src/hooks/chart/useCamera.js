import { createContext, useEffect, useMemo } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

const RESCALE_DURATION_MS = 180;

/** What the plot shows at this instant, as shared values that position its layers and labels. */
export const CameraContext = createContext(null);

/**
 * Returns the camera for `geometry`. With `movingView`, the shared value of useChartView, it
 * follows gestures, and eases to each new price range if `isEased`.
 */
export function useCamera(geometry, movingView, isEased = false) {
  const { width, height } = geometry;
  const { offset, candleWidth, topPrice: nextTop, bottomPrice: nextBottom } = geometry.projection;
  const fixedView = useSharedValue({ offset, candleWidth });
  const topPrice = useSharedValue(nextTop);
  const bottomPrice = useSharedValue(nextBottom);
  const view = movingView ?? fixedView;

  useEffect(() => fixedView.set({ offset, candleWidth }), [fixedView, offset, candleWidth]);
  useEffect(() => {
    const getTarget = (price) =>
      isEased ? withTiming(price, { duration: RESCALE_DURATION_MS }) : price;
    topPrice.set(getTarget(nextTop));
    bottomPrice.set(getTarget(nextBottom));
  }, [topPrice, bottomPrice, nextTop, nextBottom, isEased]);

  return useMemo(
    () => ({ view, topPrice, bottomPrice, width, height }),
    [view, topPrice, bottomPrice, width, height],
  );
}
