/** Maps the drawn candles to points. Every chart style, both axes and the crosshair use it. */
import { clamp } from '../common/clamp';
import { findCandleIndex } from './candleSeries';

const TOP_PADDING = 14;
const BOTTOM_PADDING = 36;
const MIN_RANGE_PIPS = 2;

function getPriceRange(candles, pipSize, priceScale) {
  const high = Math.max(...candles.map(({ h }) => h));
  const low = Math.min(...candles.map(({ l }) => l));
  const margin = (Math.max(high - low, MIN_RANGE_PIPS * pipSize) * priceScale - (high - low)) / 2;
  return { high: high + margin, low: low - margin };
}

/**
 * `series` must not be empty. `candles` extend `overscan` points past each side of the plot. The
 * price range fits those within `fitMargin` points of it, times `priceScale`. The cost depends on
 * `width`, not on the series' length.
 */
export function createGeometry({
  series,
  frame,
  viewport: { anchorTime, offset, candleWidth },
  width,
  height,
  pipSize,
  overscan = 0,
  fitMargin = 0,
  topPadding = TOP_PADDING,
  bottomPadding = BOTTOM_PADDING,
  priceScale = 1,
}) {
  const originIndex = anchorTime === null ? series.length - 1 : findCandleIndex(series, anchorTime);
  const getX = (index) => width - (originIndex + offset - index) * candleWidth;
  const getIndex = (x) => originIndex + offset - (width - x) / candleWidth;
  const lastIndex = clamp(Math.ceil(getIndex(width + overscan)), 0, series.length - 1);
  const firstIndex = clamp(Math.floor(getIndex(-overscan)), 0, lastIndex);
  const candles = Array.from({ length: lastIndex - firstIndex + 1 }, (_, position) => {
    const index = firstIndex + position;
    return { ...series.getCandle(index), index, offset: index - originIndex, x: getX(index) };
  });
  const fittedCandles = candles.filter(
    ({ x }) => Math.abs(x - width / 2) < (width + candleWidth) / 2 + fitMargin,
  );
  const { high, low } = getPriceRange(
    fittedCandles.length > 0 ? fittedCandles : candles,
    pipSize,
    priceScale,
  );
  const pointsPerPrice = Math.max(height - topPadding - bottomPadding, 1) / (high - low);
  const getPrice = (y) => high - (y - topPadding) / pointsPerPrice;

  return {
    series,
    frame,
    width,
    height,
    overscan,
    candleWidth,
    originIndex,
    firstIndex,
    candles,
    projection: { offset, candleWidth, topPrice: getPrice(0), bottomPrice: getPrice(height) },
    getX,
    getIndex,
    getY: (price) => topPadding + (high - price) * pointsPerPrice,
    getPrice,
    getCandleAt: (x) => candles[clamp(Math.round(getIndex(x)), firstIndex, lastIndex) - firstIndex],
  };
}

const formatPoint = (x, y) => `${x.toFixed(1)} ${y.toFixed(1)}`;

export function buildLinePath(points) {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(x, y)}`).join('');
}

function drawVertical(x, fromY, toY) {
  return `M${formatPoint(x, fromY)}V${toY.toFixed(1)}`;
}

/** Returns one SVG path of the high-low lines of `candles`. */
export function buildRangePath(candles, { getY }) {
  return candles.map(({ x, h, l }) => drawVertical(x, getY(h), getY(l))).join('');
}

/** Returns one SVG path of the bodies, as lines to stroke at body width and at least 1 high. */
export function buildBodyPath(candles, { getY }) {
  return candles
    .map(({ x, o, c }) => drawVertical(x, getY(Math.max(o, c)) - 0.5, getY(Math.min(o, c)) + 0.5))
    .join('');
}

/** Returns one SVG path of the bars' open and close ticks. */
export function buildTickPath(candles, { getY, candleWidth }) {
  const length = (candleWidth * 0.42).toFixed(1);
  return candles
    .map(
      ({ x, o, c }) =>
        `M${formatPoint(x, getY(o))}h-${length}M${formatPoint(x, getY(c))}h${length}`,
    )
    .join('');
}
