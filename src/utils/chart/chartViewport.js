/**
 * A viewport is `{ anchorTime, offset, candleWidth }`: the plot's right edge is `offset` candles
 * after the candle at `anchorTime`. Anchoring by time keeps it still when history loads or a
 * candle opens. With a null `anchorTime` it follows the latest candle.
 */
import { clamp } from '../common/clamp';
import { findCandleIndex } from './candleSeries';

const MIN_CANDLE_WIDTH = 2;
const MAX_CANDLE_WIDTH = 40;
const MIN_VISIBLE_CANDLES = 5;

export const LATEST_VIEWPORT = { anchorTime: null, offset: 2.5, candleWidth: 8 };

/** Returns the fractional index of the series at the plot's right edge. */
export function getEndIndex({ anchorTime, offset }, series) {
  return (anchorTime === null ? series.length - 1 : findCandleIndex(series, anchorTime)) + offset;
}

function createViewport(endIndex, candleWidth, series, width) {
  const lastIndex = series.length - 1;
  const maxEndIndex = lastIndex + width / candleWidth / 2;
  const boundedIndex = clamp(endIndex, Math.min(MIN_VISIBLE_CANDLES, lastIndex), maxEndIndex);
  const anchorIndex = Math.min(Math.floor(boundedIndex), lastIndex);
  const anchorTime = anchorIndex === lastIndex ? null : series.getCandle(anchorIndex).time;
  return { anchorTime, offset: boundedIndex - anchorIndex, candleWidth };
}

/** Moves the candles `distance` points to the right. */
export function panViewport(viewport, distance, series, width) {
  const { candleWidth } = viewport;
  return createViewport(
    getEndIndex(viewport, series) - distance / candleWidth,
    candleWidth,
    series,
    width,
  );
}

/** Zooms around `focalX`, or around the right edge while following the latest candle. */
export function zoomViewport(viewport, scale, focalX, series, width) {
  const candleWidth = clamp(viewport.candleWidth * scale, MIN_CANDLE_WIDTH, MAX_CANDLE_WIDTH);
  const distanceToEdge = viewport.anchorTime === null ? 0 : width - focalX;
  const shift = distanceToEdge / candleWidth - distanceToEdge / viewport.candleWidth;
  return createViewport(getEndIndex(viewport, series) + shift, candleWidth, series, width);
}

/** Returns the viewport that has the candle at `time` in its middle. */
export function centerViewport(time, series, width) {
  const { candleWidth } = LATEST_VIEWPORT;
  return createViewport(
    findCandleIndex(series, time) + width / candleWidth / 2,
    candleWidth,
    series,
    width,
  );
}
