import { getLabelDate, isIntraday } from '../utils/chart/frames';
import { formatDate } from './dates';

/** The start of an intraday candle, or the trading date of a D1 or W1 candle. */
export function formatCandleTime(time, frame) {
  return formatDate(getLabelDate(time, frame), isIntraday(frame) ? 'weekdayTime' : 'full');
}
