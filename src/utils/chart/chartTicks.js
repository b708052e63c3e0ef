/** Chooses round prices and times for the chart's axes. */
import { DAY_MS, FRAME_DURATIONS, getLabelDate } from './frames';

const MIN_PRICE_TICK_DISTANCE = 46;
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

/** Returns `{ x, date, style }` for the first candle of each period that has room for a label. */
export function listTimeTicks({ candles, candleWidth }, frame) {
  const minStep =
    (MIN_TIME_TICK_DISTANCE / candleWidth) * (FRAME_DURATIONS[frame] / FRAME_DURATIONS.M1);
  const step = TIME_STEP_MINUTES.find((minutes) => minutes >= minStep) ?? TIME_STEP_MINUTES.at(-1);
  const dates = candles.map(({ time }) => getLabelDate(time, frame));
  const ticks = [];
  for (let index = 1; index < candles.length; index += 1) {
    const [previousDate, date, { x }] = [dates[index - 1], dates[index], candles[index]];
    const startsPeriod = getPeriodIndex(date, step) !== getPeriodIndex(previousDate, step);
    // Weekends shorten periods, which can bring two labels too close.
    const hasRoom = ticks.length === 0 || x - ticks.at(-1).x >= MIN_TIME_TICK_DISTANCE * 0.75;
    if (startsPeriod && hasRoom)
      ticks.push({ x, date, style: chooseDateStyle(date, previousDate, step) });
  }
  return ticks;
}
