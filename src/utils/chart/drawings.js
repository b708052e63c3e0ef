/** A drawing is `{ id, kind, points }`, and each point is `{ time, price }`. */
import { clamp } from '../common/clamp';
import { getIndexAtTime, getTimeAtIndex } from './timeScale';

export const MAX_DRAWING_COUNT = 30;
const FIBONACCI_RATIOS = [0, 0.236, 0.382, 0.5, 0.618, 0.786, 1];
const SNAP_DISTANCE = 12;
const HIT_DISTANCE = 22;

/** Returns `point` with its fractional candle `index` and its `x` and `y` on the plot. */
export function projectPoint(point, geometry) {
  const index = getIndexAtTime(geometry.series, geometry.frame, point.time);
  return { ...point, index, x: geometry.getX(index), y: geometry.getY(point.price) };
}

function createPoint(index, price, { series, frame }) {
  return { time: getTimeAtIndex(series, frame, index), price };
}

/** Returns the point on the candle nearest to `x`, at its high or low if `y` is close to one. */
export function snapPoint({ x, y }, geometry) {
  const index = Math.round(geometry.getIndex(x));
  const candle = geometry.series.getCandle(index);
  const getDistance = (price) => Math.abs(geometry.getY(price) - y);
  const [extreme] = (candle ? [candle.h, candle.l] : [])
    .filter((price) => getDistance(price) <= SNAP_DISTANCE)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return createPoint(index, extreme ?? geometry.getPrice(y), geometry);
}

export function shiftPoint(point, candleCount, geometry) {
  return createPoint(projectPoint(point, geometry).index + candleCount, point.price, geometry);
}

/** Returns a new drawing's points: a level at `cursorPrice`, or the visible low and high. */
export function createInitialPoints(kind, geometry, cursorPrice) {
  const { candles, width, height } = geometry;
  if (kind === 'horizontal') {
    const price = cursorPrice ?? geometry.getPrice(height / 2);
    return [createPoint(Math.round(geometry.getIndex(width / 2)), price, geometry)];
  }
  const innerCandles = candles.filter(({ x }) => x > HIT_DISTANCE && x < width - HIT_DISTANCE);
  const choices = innerCandles.length > 0 ? innerCandles : candles;
  const lowest = choices.reduce((best, candle) => (candle.l < best.l ? candle : best));
  const highest = choices.reduce((best, candle) => (candle.h > best.h ? candle : best));
  const lowIndex = lowest === highest ? lowest.index - 1 : lowest.index;
  return [
    createPoint(lowIndex, lowest.l, geometry),
    createPoint(highest.index, highest.h, geometry),
  ].sort((first, second) => first.time - second.time);
}

/** The retracement is 0 at the second point, where the move ended. */
export function listFibonacciLevels([start, end]) {
  return FIBONACCI_RATIOS.map((ratio) => ({
    ratio,
    price: end.price + (start.price - end.price) * ratio,
  }));
}

/** Returns the lines of `drawing` on the plot, each as a pair of `{ x, y }`. */
export function listSegments({ kind, points }, geometry) {
  const [start, end] = points.map((point) => projectPoint(point, geometry));
  const createLevel = (fromX, toX, y) => [
    { x: fromX, y },
    { x: toX, y },
  ];
  if (kind === 'horizontal') return [createLevel(0, geometry.width, start.y)];
  if (kind !== 'fibonacci') return [[start, end]];
  return listFibonacciLevels(points).map(({ price }) =>
    createLevel(start.x, end.x, geometry.getY(price)),
  );
}

function getSegmentDistance({ x, y }, [start, end]) {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const projection = (x - start.x) * deltaX + (y - start.y) * deltaY;
  const ratio = clamp(projection / (deltaX ** 2 + deltaY ** 2 || 1), 0, 1);
  return Math.hypot(start.x + ratio * deltaX - x, start.y + ratio * deltaY - y);
}

/** Returns the drawing nearest to a tap at `position`, if one is within a finger's reach. */
export function findDrawing(drawings, position, geometry) {
  const getDistance = (drawing) =>
    Math.min(...listSegments(drawing, geometry).map((line) => getSegmentDistance(position, line)));
  return drawings
    .filter((drawing) => getDistance(drawing) <= HIT_DISTANCE)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Returns a trend line's price at the last candle, and any other drawing's last price. */
export function getDrawingPrice({ kind, points }, geometry) {
  if (kind !== 'trend') return points.at(-1).price;
  const [start, end] = points.map((point) => projectPoint(point, geometry));
  const ratio = (geometry.series.length - 1 - start.index) / (end.index - start.index);
  const price = start.price + (end.price - start.price) * ratio;
  return Number.isFinite(price) && price > 0 ? price : end.price;
}
