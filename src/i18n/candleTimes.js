import { FRAME_DURATIONS, getLabelDate, isIntraday } from '../utils/chart/frames';
import { formatDate } from './dates';
import { i18n } from './index';

/** The start of an intraday candle, or the trading date of a D1 or W1 candle. */
export function formatCandleTime(time, frame) {
  return formatDate(getLabelDate(time, frame), isIntraday(frame) ? 'weekdayTime' : 'full');
}

/** A duration in its two largest units, such as "3d 4h". */
export function formatDuration(milliseconds) {
  const minuteCount = Math.round(milliseconds / FRAME_DURATIONS.M1);
  const parts = {
    days: Math.floor(minuteCount / (24 * 60)),
    hours: Math.floor(minuteCount / 60) % 24,
    minutes: minuteCount % 60,
  };
  const unit = ['days', 'hours'].find((name) => parts[name] > 0) ?? 'minutes';
  return i18n.t(`chart.duration.${unit}`, parts);
}

/** The time left as mm:ss, or as a duration from one hour. */
export function formatTimeLeft(milliseconds) {
  if (milliseconds >= FRAME_DURATIONS.H1) return formatDuration(milliseconds);
  return new Date(Math.max(milliseconds, 0)).toISOString().slice(14, 19);
}
