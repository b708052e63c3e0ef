const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
export const CANDLE_PAGE_SIZE = 300;

export const DAY_MS = 24 * HOUR_MS;

export const FRAME_DURATIONS = {
  M1: MINUTE_MS,
  M5: 5 * MINUTE_MS,
  M15: 15 * MINUTE_MS,
  H1: HOUR_MS,
  H4: 4 * HOUR_MS,
  D1: DAY_MS,
  W1: 7 * DAY_MS,
};

export function isIntraday(frame) {
  return FRAME_DURATIONS[frame] < DAY_MS;
}

/**
 * Returns the date that labels a candle. A D1 or W1 candle starts at 17:00 in New York on the eve
 * of its trading date, and has that date in every time zone.
 */
export function getLabelDate(time, frame) {
  if (isIntraday(frame)) return new Date(time);
  const midday = new Date(time + 12 * HOUR_MS);
  return new Date(midday.getUTCFullYear(), midday.getUTCMonth(), midday.getUTCDate());
}
