/** Chooses round prices and times for the chart's axes. */
import { DAY_MS, FRAME_DURATIONS, getLabelDate } from './frames';

const MIN_PRICE_TICK_DISTANCE = 46;
const MIN_GRID_LINE_COUNT = 5;
const MAX_GRID_LINE_COUNT = 8;
const MIN_FULL_GRID_HEIGHT = 180;
const GRID_MARGIN = 8;
/** Roundest first. */
const GRID_STEP_FACTORS = [1, 10, 5, 2, 2.5, 4, 3, 1.5, 8, 6];
const MIN_TIME_TICK_DISTANCE = 62;
const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_MONTH = 30 * MINUTES_PER_DAY;
const TIME_STEP_MINUTES = [
  ...[5, 15, 30, 60, 120, 180, 360, 720],
  ...[1, 2, 4, 7, 14].map((days) => days * MINUTES_PER_DAY),
  ...[1, 2, 3, 6, 12].map((months) => months * MINUTES_PER_MONTH),
];

export function listPriceTicks({ height, getPrice, getY }, digits) {
  const minStep = Math.max(getPrice(0) - getPrice(MIN_PRICE_TICK_DISTANCE), 10 ** -digits);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * [1, 2, 5, 10].find((factor) => factor * magnitude >= minStep);
  const ticks = [];
  for (
    let multiple = Math.ceil(getPrice(height) / step);
    multiple * step <= getPrice(0);
    multiple += 1
  ) {
    ticks.push({ price: multiple * step, y: getY(multiple * step) });
  }
  return ticks;
}

/** Returns five to eight round prices, or as many as fit a low plot or a range of few points. */
export function listGridPrices(geometry, digits) {
  const { height, getPrice } = geometry;
  const [high, low] = [GRID_MARGIN, height - GRID_MARGIN].map((y) => getPrice(y) * 10 ** digits);
  const listMultiples = (step) =>
    Array.from(
      { length: Math.floor(high / step) - Math.ceil(low / step) + 1 },
      (_, index) => ((Math.ceil(low / step) + index) * step) / 10 ** digits,
    );
  const magnitude = 10 ** Math.floor(Math.log10((high - low) / MAX_GRID_LINE_COUNT));
  const prices = GRID_STEP_FACTORS.map((factor) => factor * magnitude)
    .filter(Number.isInteger)
    .map(listMultiples)
    .find(({ length }) => length >= MIN_GRID_LINE_COUNT && length <= MAX_GRID_LINE_COUNT);
  if (prices && height >= MIN_FULL_GRID_HEIGHT) return prices;
  return listPriceTicks(geometry, digits)
    .filter(({ y }) => y > GRID_MARGIN && y < height - GRID_MARGIN)
    .map(({ price }) => price);
}

/** Numbers the local period of `stepMinutes` that contains `date`. */
function getPeriodIndex(date, stepMinutes) {
  if (stepMinutes >= MINUTES_PER_MONTH) {
    return Math.floor(
      (date.getFullYear() * 12 + date.getMonth()) / (stepMinutes / MINUTES_PER_MONTH),
    );
  }
  return Math.floor((date.getTime() / FRAME_DURATIONS.M1 - date.getTimezoneOffset()) / stepMinutes);
}

function chooseDateStyle(date, previousDate, stepMinutes) {
  if (stepMinutes >= MINUTES_PER_MONTH) return date.getMonth() === 0 ? 'year' : 'month';
  const isNewDay = date.getDate() !== previousDate.getDate() || date - previousDate >= DAY_MS;
  return isNewDay ? 'dayMonth' : 'time';
}

/** Returns `{ x, offset, date, style }` for the first candle of each period that has room for a label. */
export function listTimeTicks({ candles, candleWidth }, frame) {
  const minStep =
    (MIN_TIME_TICK_DISTANCE / candleWidth) * (FRAME_DURATIONS[frame] / FRAME_DURATIONS.M1);
  const step = TIME_STEP_MINUTES.find((minutes) => minutes >= minStep) ?? TIME_STEP_MINUTES.at(-1);
  const dates = candles.map(({ time }) => getLabelDate(time, frame));
  const ticks = [];
  for (let index = 1; index < candles.length; index += 1) {
    const [previousDate, date, { x, offset }] = [dates[index - 1], dates[index], candles[index]];
    const startsPeriod = getPeriodIndex(date, step) !== getPeriodIndex(previousDate, step);
    // Weekends shorten periods, which can bring two labels too close.
    const hasRoom = ticks.length === 0 || x - ticks.at(-1).x >= MIN_TIME_TICK_DISTANCE * 0.75;
    if (startsPeriod && hasRoom)
      ticks.push({ x, offset, date, style: chooseDateStyle(date, previousDate, step) });
  }
  return ticks;
}
