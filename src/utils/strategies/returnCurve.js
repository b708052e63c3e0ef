/** A strategy's compounded returns over a chosen period, and their position in a chart. */
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';

import { getDay, shiftDay } from '../calendar/calendarDays';
import { clamp } from '../common/clamp';

const PERIOD_MONTH_COUNTS = { month: 1, quarter: 3, halfYear: 6, all: null };
export const RETURN_PERIODS = Object.keys(PERIOD_MONTH_COUNTS);

const VERTICAL_PADDING = 10;
const MIN_RANGE_PCT = 1;
/** gifted-charts renders several views for each point of a line. */
const MAX_LINE_POINT_COUNT = 100;

function selectPeriodPoints(curve, monthCount) {
  const points = [{ date: shiftDay(curve[0].date, -1), returnPct: 0 }, ...curve];
  if (!monthCount) return points;
  const firstDay = getDay(subMonths(parseISO(curve.at(-1).date), monthCount));
  const baseIndex = points.findLastIndex(({ date }) => date <= firstDay);
  return points.slice(Math.max(baseIndex, 0));
}

/** Returns the points of a non-empty `curve` in `period`, compounded from a first point of 0. */
export function rebaseCurve(curve, period) {
  const points = selectPeriodPoints(curve, PERIOD_MONTH_COUNTS[period]);
  const baseEquity = 100 + points[0].returnPct;
  return points.map(({ date, returnPct }) => ({
    date,
    // After a total loss baseEquity is 0, and no later day changes it.
    returnPct: baseEquity > 0 ? Number((((100 + returnPct) / baseEquity - 1) * 100).toFixed(2)) : 0,
  }));
}

/** Returns at most MAX_LINE_POINT_COUNT `values`: both ends, and the extremes of each bucket between. */
function downsampleValues(values) {
  if (values.length <= MAX_LINE_POINT_COUNT) return values;
  const bucketCount = MAX_LINE_POINT_COUNT / 2 - 1;
  const getStart = (index) => Math.floor((index * values.length) / bucketCount);
  const extremes = Array.from({ length: bucketCount }, (_, index) => {
    const bucket = values.slice(getStart(index), getStart(index + 1));
    return [Math.min(...bucket), Math.max(...bucket)].sort(
      (first, second) => bucket.indexOf(first) - bucket.indexOf(second),
    );
  });
  return [values[0], ...extremes.flat(), values.at(-1)];
}

function spaceValues(values, width) {
  const candleWidth = width / (values.length - 1);
  return { candleWidth, candles: values.map((c, index) => ({ x: index * candleWidth, c })) };
}

/** Scales two or more `points` to a plot, in the shape that LineSeries and listPriceTicks read. */
export function createCurveGeometry(points, width, height) {
  const values = points.map(({ returnPct }) => returnPct);
  const min = Math.min(...values);
  const range = Math.max(Math.max(...values) - min, MIN_RANGE_PCT);
  const scale = (height - 2 * VERTICAL_PADDING) / range;
  return {
    width,
    height,
    ...spaceValues(values, width),
    line: spaceValues(downsampleValues(values), width),
    getY: (value) => height - VERTICAL_PADDING - (value - min) * scale,
    getPrice: (y) => min + (height - VERTICAL_PADDING - y) / scale,
    getIndexAt: (x) => clamp(Math.round((x / width) * (points.length - 1)), 0, points.length - 1),
  };
}

/** Returns the change between each point of `points` and the one before, from a start at 0. */
function listChanges(points) {
  return points.map(({ date, returnPct }, index) => {
    const previousEquity = 100 + (points[index - 1]?.returnPct ?? 0);
    const ratio = previousEquity > 0 ? (100 + returnPct) / previousEquity : 1;
    return { date, returnPct: Number(((ratio - 1) * 100).toFixed(2)) };
  });
}

/** Returns the return of each calendar month of `curve`, dated by its last point, newest first. */
export function listMonthlyReturns(curve) {
  const getMonth = (point) => point?.date.slice(0, 7);
  const monthEnds = curve.filter((point, index) => getMonth(point) !== getMonth(curve[index + 1]));
  return listChanges(monthEnds).reverse();
}

/** Returns the day of a non-empty `curve` with the lowest return. */
export function findWorstDay(curve) {
  return listChanges(curve).reduce((worst, day) => (day.returnPct < worst.returnPct ? day : worst));
}

/** Returns each day's distance below the highest earlier equity, as a percentage of at most 0. */
export function listDrawdowns(curve) {
  let peakEquity = 100;
  return selectPeriodPoints(curve).map(({ date, returnPct }) => {
    peakEquity = Math.max(peakEquity, 100 + returnPct);
    return { date, returnPct: Number((((100 + returnPct) / peakEquity - 1) * 100).toFixed(2)) };
  });
}
