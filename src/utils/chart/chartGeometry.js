/** Maps the visible candles to points. Every chart style, both axes and the crosshair use it. */
import { clamp } from '../common/clamp';
import { getEndIndex } from './chartViewport';

const TOP_PADDING = 14;
const BOTTOM_PADDING = 36;
const MIN_RANGE_PIPS = 2;

function getPriceRange(candles, pipSize) {
  const high = Math.max(...candles.map(({ h }) => h));
  const low = Math.min(...candles.map(({ l }) => l));
  const margin = Math.max(0, MIN_RANGE_PIPS * pipSize - (high - low)) / 2;
  return { high: high + margin, low: low - margin };
}

/** `series` must not be empty. The cost depends on `width`, not on the series' length. */
export function createGeometry({ series, viewport, width, height, pipSize }) {
  const { candleWidth } = viewport;
  const endIndex = getEndIndex(viewport, series);
  const lastIndex = clamp(Math.ceil(endIndex), 0, series.length - 1);
  const firstIndex = clamp(Math.floor(endIndex - width / candleWidth), 0, lastIndex);
  const candles = Array.from({ length: lastIndex - firstIndex + 1 }, (_, position) => ({
    ...series.getCandle(firstIndex + position),
    x: width - (endIndex - firstIndex - position) * candleWidth,
  }));
  // The outermost candles can be off the plot, where they only continue the line.
  const candlesOnPlot = candles.filter(
    ({ x }) => Math.abs(x - width / 2) < (width + candleWidth) / 2,
  );
  const { high, low } = getPriceRange(candlesOnPlot.length > 0 ? candlesOnPlot : candles, pipSize);
  const pointsPerPrice = Math.max(height - TOP_PADDING - BOTTOM_PADDING, 1) / (high - low);

  return {
    width,
    height,
    candleWidth,
    firstIndex,
    candles,
    getY: (price) => TOP_PADDING + (high - price) * pointsPerPrice,
    getPrice: (y) => high - (y - TOP_PADDING) / pointsPerPrice,
    getCandleAt: (x) =>
      candles[clamp(Math.round((x - candles[0].x) / candleWidth), 0, candles.length - 1)],
  };
}

const formatPoint = (x, y) => `${x.toFixed(1)} ${y.toFixed(1)}`;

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
