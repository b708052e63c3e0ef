import { NOW } from './fixtures';

export const MINUTE_MS = 60_000;

/** Returns `count` M1 candles, oldest first, of which the last starts at `endTime`. */
export function createCandles(count, endTime = NOW) {
  return Array.from({ length: count }, (_, index) => {
    const price = Number((1.084 + 0.001 * Math.sin(index / 5)).toFixed(5));
    return {
      t: new Date(endTime - (count - 1 - index) * MINUTE_MS).toISOString(),
      o: price,
      h: price + 0.0003,
      l: price - 0.0003,
      c: price + 0.0001,
    };
  });
}
