/** The indicators' values. An indicator is `{ kind, periods }`; its value at a candle is an array. */
import {
  advanceAtr,
  advanceBollingerBands,
  advanceEma,
  advanceMacd,
  advanceRsi,
  advanceSma,
} from './indicatorFormulas';

export const MAX_PANE_COUNT = 2;
export const MIN_PERIOD = 2;
export const MAX_PERIOD = 200;
export const BLOCK_SIZE = 100;

/** After this many periods, the first candle has less than 0.001% of a smoothed value's weight. */
const EMA_WARM_UP_PERIODS = 5.8;
const WILDER_WARM_UP_PERIODS = 11.6;

export const INDICATOR_KINDS = {
  sma: { name: 'SMA', advance: advanceSma, warmUpPeriods: 1 },
  ema: { name: 'EMA', advance: advanceEma, warmUpPeriods: EMA_WARM_UP_PERIODS },
  bollinger: { name: 'BB', advance: advanceBollingerBands, warmUpPeriods: 1 },
  rsi: { name: 'RSI', advance: advanceRsi, warmUpPeriods: WILDER_WARM_UP_PERIODS, hasPane: true },
  macd: { name: 'MACD', advance: advanceMacd, warmUpPeriods: EMA_WARM_UP_PERIODS, hasPane: true },
  atr: { name: 'ATR', advance: advanceAtr, warmUpPeriods: WILDER_WARM_UP_PERIODS, hasPane: true },
};

export function getIndicatorName({ kind, periods }) {
  return [INDICATOR_KINDS[kind].name, ...periods].join(' ');
}

/** Returns how many earlier candles a value needs to be independent of where the history starts. */
export function getWarmUpCount({ kind, periods }) {
  const period = kind === 'macd' ? periods[1] + periods[2] : periods[0];
  return Math.ceil(period * INDICATOR_KINDS[kind].warmUpPeriods);
}

const hasSamePrices = (first, second) =>
  first.h === second.h && first.l === second.l && first.c === second.c;

/** Returns a function that brings the values of the candles from `firstIndex` up to date. */
function createBlock({ kind, periods }, firstIndex) {
  const values = [];
  let lastCandle;
  let lastState = {};
  let previousState;

  function applyCandle(candle, isReplacement) {
    if (isReplacement) values.pop();
    else previousState = lastState;
    lastState = INDICATOR_KINDS[kind].advance(previousState, candle, periods);
    values.push(lastState.values);
    lastCandle = candle;
  }

  return function getValues(series, index) {
    const currentCandle = lastCandle && series.getCandle(firstIndex + values.length - 1);
    if (currentCandle && !hasSamePrices(currentCandle, lastCandle))
      applyCandle(currentCandle, true);
    while (firstIndex + values.length <= index) {
      applyCandle(series.getCandle(firstIndex + values.length), false);
    }
    return values[index - firstIndex];
  };
}

/**
 * Returns `getValues(series, index)` for one loaded history, which live candles may extend. Values
 * are computed on demand in blocks counted from `originIndex`, each after a warm-up of its own, so
 * neither they nor their cost depend on how much history is loaded. A block without its full
 * warm-up has null values, unless the history `isComplete`.
 */
export function createCalculator(indicator, { originIndex, isComplete }) {
  const warmUpCount = getWarmUpCount(indicator);
  const blocks = new Map();
  return function getValues(series, index) {
    const blockNumber = Math.floor((index - originIndex - 1) / BLOCK_SIZE);
    const firstIndex = originIndex + 1 + blockNumber * BLOCK_SIZE - warmUpCount;
    if (firstIndex < 0 && !isComplete) return null;
    if (!blocks.has(blockNumber)) {
      blocks.set(blockNumber, createBlock(indicator, Math.max(firstIndex, 0)));
    }
    return blocks.get(blockNumber)(series, index);
  };
}

/** Returns the floor pivots that follow the day with high `h`, low `l` and close `c`. */
export function calculatePivots({ h, l, c }) {
  const pivot = (h + l + c) / 3;
  return { R2: pivot + h - l, R1: 2 * pivot - l, P: pivot, S1: 2 * pivot - h, S2: pivot - h + l };
}
