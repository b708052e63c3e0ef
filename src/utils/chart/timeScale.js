/**
 * Converts between times and fractional candle indexes. A whole index is the middle of its candle.
 * Outside the loaded candles, and within a candle, time is counted without weekends.
 */
import { clamp } from '../common/clamp';
import { findCandleIndex } from './candleSeries';
import { DAY_MS, FRAME_DURATIONS } from './frames';

const { H1: HOUR_MS, W1: WEEK_MS } = FRAME_DURATIONS;
const TRADING_WEEK_MS = 5 * DAY_MS;
const FIRST_MONDAY = Date.UTC(1970, 0, 5);

function getSundayFrom(year, month, day) {
  const date = new Date(Date.UTC(year, month, day, 7));
  return date.getTime() + ((7 - date.getUTCDay()) % 7) * DAY_MS;
}

/** Returns the time from 17:00 in New York, when a trading day starts, to midnight UTC. */
function getDayShift(time) {
  const year = new Date(time).getUTCFullYear();
  const isSummer = time >= getSundayFrom(year, 2, 8) && time < getSundayFrom(year, 10, 1);
  return (isSummer ? 3 : 2) * HOUR_MS;
}

function getWeekPosition(time) {
  const elapsed = time + getDayShift(time) - FIRST_MONDAY;
  return { weekCount: Math.floor(elapsed / WEEK_MS), remainder: elapsed % WEEK_MS };
}

const TRADING_CLOCK = {
  encode(time) {
    const { weekCount, remainder } = getWeekPosition(time);
    return weekCount * TRADING_WEEK_MS + Math.min(remainder, TRADING_WEEK_MS);
  },
  decode(value) {
    const weekCount = Math.floor(value / TRADING_WEEK_MS);
    const time = FIRST_MONDAY + weekCount * WEEK_MS + (value % TRADING_WEEK_MS);
    return time - getDayShift(time);
  },
};
const CONTINUOUS_CLOCK = { encode: (time) => time, decode: (value) => value };

/** A feed that has candles at the weekend, such as the simulated one, has no gap to skip. */
function getClock(candle, frame) {
  const isWeekend = getWeekPosition(candle.time).remainder >= TRADING_WEEK_MS;
  return isWeekend && frame !== 'W1' ? CONTINUOUS_CLOCK : TRADING_CLOCK;
}

const getDuration = (frame) => Math.min(FRAME_DURATIONS[frame], TRADING_WEEK_MS);

export function getIndexAtTime(series, frame, time) {
  const index = findCandleIndex(series, time);
  const candle = series.getCandle(index);
  const { encode } = getClock(candle, frame);
  const candleCount = (encode(time) - encode(candle.time)) / getDuration(frame);
  const isLast = index === series.length - 1;
  return index - 0.5 + (isLast ? candleCount : Math.min(candleCount, 1));
}

export function getTimeAtIndex(series, frame, index) {
  const nearestIndex = clamp(Math.round(index), 0, series.length - 1);
  const candle = series.getCandle(nearestIndex);
  const { encode, decode } = getClock(candle, frame);
  return decode(encode(candle.time) + (index - nearestIndex + 0.5) * getDuration(frame));
}

/** Returns when the candle that starts at `time` takes its last tick. */
export function getCandleEnd(time, frame) {
  // A W1 candle starts on Saturday and ends on Friday.
  return time + (frame === 'W1' ? 6 * DAY_MS : FRAME_DURATIONS[frame]);
}
