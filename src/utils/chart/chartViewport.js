/**
 * A viewport is `{ anchorTime, offset, candleWidth }`: the plot's right edge is `offset` candles
 * after the candle at `anchorTime`, or after the last one if that is null. Anchoring by time keeps
 * it still when history loads. A view is a viewport without its anchor, and `bounds` is
 * `{ firstOffset, lastOffset, width }`. Gestures call these functions on the UI thread.
 */
import { clamp } from '../common/clamp';

const MIN_CANDLE_WIDTH = 2;
const MAX_CANDLE_WIDTH = 40;
const MIN_VISIBLE_CANDLES = 5;
const REDRAW_ZOOM_RATIO = 1.2;

/** The layer extends this share of the plot's width past each side of the plot. */
export const OVERSCAN_RATIO = 0.75;
/** The layer is redrawn after it has moved by this share of the plot's width. */
export const REDRAW_DISTANCE_RATIO = 0.4;
export const LATEST_VIEWPORT = { anchorTime: null, offset: 7, candleWidth: 8 };

function createView(offset, candleWidth, { firstOffset, lastOffset, width }) {
  'worklet';
  const minOffset = Math.min(firstOffset + MIN_VISIBLE_CANDLES, lastOffset);
  return { offset: clamp(offset, minOffset, lastOffset + width / candleWidth / 2), candleWidth };
}

/** Moves the candles `distance` points to the right. */
export function panView({ offset, candleWidth }, distance, bounds) {
  'worklet';
  return createView(offset - distance / candleWidth, candleWidth, bounds);
}

/** Zooms around `focalX`, or around the last candle while that is visible. */
export function zoomView(view, scale, focalX, bounds) {
  'worklet';
  const candleWidth = clamp(view.candleWidth * scale, MIN_CANDLE_WIDTH, MAX_CANDLE_WIDTH);
  const lastDistance = (view.offset - bounds.lastOffset) * view.candleWidth;
  const distanceToEdge = lastDistance >= 0 ? lastDistance : bounds.width - focalX;
  const shift = distanceToEdge / candleWidth - distanceToEdge / view.candleWidth;
  return createView(view.offset + shift, candleWidth, bounds);
}

export function getLatestView(candleWidth, { lastOffset }) {
  'worklet';
  const margin = LATEST_VIEWPORT.offset * LATEST_VIEWPORT.candleWidth;
  return { offset: lastOffset + margin / candleWidth, candleWidth };
}

/** Returns the view that has the candle at `offset` in its middle. */
export function getCenteredView(offset, bounds) {
  const { candleWidth } = LATEST_VIEWPORT;
  return createView(offset + bounds.width / candleWidth / 2, candleWidth, bounds);
}

export function needsRedraw(view, drawnView, width) {
  'worklet';
  const distance = Math.abs(view.offset - drawnView.offset) * view.candleWidth;
  const zoom = view.candleWidth / drawnView.candleWidth;
  return distance > width * REDRAW_DISTANCE_RATIO || Math.max(zoom, 1 / zoom) > REDRAW_ZOOM_RATIO;
}

/**
 * Returns the transform that shows a layer drawn for `from` as `to`. Each is a view with the
 * `topPrice` and `bottomPrice` of the plot's edges.
 */
export function getLayerTransform(from, to, width, height) {
  'worklet';
  const scaleX = to.candleWidth / from.candleWidth;
  const priceRange = to.topPrice - to.bottomPrice;
  const middlePrice = (from.topPrice + from.bottomPrice) / 2;
  return [
    { translateX: (width / 2) * (1 - scaleX) - (to.offset - from.offset) * to.candleWidth },
    { translateY: ((to.topPrice - middlePrice) / priceRange - 0.5) * height },
    { scaleX },
    { scaleY: (from.topPrice - from.bottomPrice) / priceRange },
  ];
}
