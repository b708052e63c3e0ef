/** A series is the loaded history followed by live candles. A tick never copies the history. */
import { FRAME_DURATIONS } from './frames';

export function parseCandle({ t, o, h, l, c }) {
  return { time: Date.parse(t), o, h, l, c };
}

/** Joins pages, which arrive newest first, into one array that is oldest first. */
export function joinCandlePages(pages) {
  return [...pages].reverse().flatMap((page) => page.items.map(parseCandle));
}

/** Returns `candles` with `candle` in its position, replacing the one that starts at its time. */
export function upsertCandle(candles, candle) {
  return [...candles.filter(({ time }) => time !== candle.time), candle].sort(
    (a, b) => a.time - b.time,
  );
}

function extendCandle(candle, { h, l, c }) {
  return { ...candle, h: Math.max(candle.h, h), l: Math.min(candle.l, l), c };
}

function buildTail(lastStoredCandle, liveCandles, quote, frame) {
  const tail = lastStoredCandle ? [lastStoredCandle] : [];
  for (const candle of liveCandles) {
    const last = tail.at(-1);
    if (!last || candle.time > last.time) tail.push(candle);
    else if (candle.time === last.time) tail[tail.length - 1] = extendCandle(last, candle);
  }
  const open = tail.at(-1);
  if (open && quote && quote.time >= open.time && quote.time < open.time + FRAME_DURATIONS[frame]) {
    tail[tail.length - 1] = extendCandle(open, { h: quote.bid, l: quote.bid, c: quote.bid });
  }
  return tail;
}

/** @returns {{length: number, getCandle: (index: number) => object | undefined}} */
export function createSeries({ history, liveCandles = [], quote, frame }) {
  const tail = buildTail(history.at(-1), liveCandles, quote, frame);
  const tailIndex = Math.max(history.length - 1, 0);
  return {
    length: tailIndex + tail.length,
    getCandle: (index) => (index < tailIndex ? history[index] : tail[index - tailIndex]),
  };
}

/** Returns the index of the last candle that starts at or before `time`, or 0 if none does. */
export function findCandleIndex(series, time) {
  let low = 0;
  let high = series.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (series.getCandle(middle).time <= time) low = middle;
    else high = middle - 1;
  }
  return low;
}
