import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ATR, BollingerBands, EMA, MACD, RSI, SMA } from 'trading-signals';

import { createSeries, parseCandle } from '../../../src/utils/chart/candleSeries';
import {
  calculatePivots,
  createCalculator,
  INDICATOR_KINDS,
} from '../../../src/utils/chart/indicators';
import { createCandles, MINUTE_MS } from '../../support/candles';
import { NOW } from '../../support/fixtures';

const INDICATORS = [
  { kind: 'sma', periods: [20] },
  { kind: 'ema', periods: [50] },
  { kind: 'bollinger', periods: [20] },
  { kind: 'rsi', periods: [14] },
  { kind: 'macd', periods: [12, 26, 9] },
  { kind: 'atr', periods: [14] },
];
const [, EMA_50] = INDICATORS;
const HISTORY = createCandles(5000).map(parseCandle);

const buildSeries = (history, live) => createSeries({ history, frame: 'M1', ...live });
const buildCalculator = (indicator, history, isComplete = false) =>
  createCalculator(indicator, { originIndex: history.length - 1, isComplete });

function listLastValues(indicator, history, count, isComplete) {
  const getValues = buildCalculator(indicator, history, isComplete);
  const series = buildSeries(history);
  return history.slice(-count).map((_, index) => getValues(series, history.length - count + index));
}

afterEach(() => jest.restoreAllMocks());

test('pivots follow from the high, low and close', () => {
  const pivots = Object.entries(calculatePivots({ h: 1.21822, l: 1.21152, c: 1.21384 }));

  expect(Object.fromEntries(pivots.map(([name, price]) => [name, price.toFixed(5)]))).toEqual({
    P: '1.21453',
    R1: '1.21753',
    S1: '1.21083',
    R2: '1.22123',
    S2: '1.20783',
  });
});

describe.each(INDICATORS)('$kind', (indicator) => {
  test('older history changes no value', () => {
    const values = listLastValues(indicator, HISTORY.slice(-600), 300);

    expect(values).not.toContain(null);
    expect(listLastValues(indicator, HISTORY, 300)).toEqual(values);
  });

  test('ticks end at the value of the finished candle', () => {
    const getValues = buildCalculator(indicator, HISTORY);
    const tickSeries = [1.09, 1.07, 1.085].map((bid) =>
      buildSeries(HISTORY, { quote: { bid, time: NOW } }),
    );

    const values = tickSeries.map((series) => getValues(series, 4999));

    expect(values[2]).not.toEqual(values[0]);
    expect(values[2]).toEqual(buildCalculator(indicator, HISTORY)(tickSeries[2], 4999));
  });
});

test('a value is withheld until the candles of its warm-up are loaded', () => {
  expect(listLastValues(EMA_50, HISTORY.slice(-300), 1)).toEqual([null]);
});

test('a complete history has values from the end of the first period', () => {
  expect(listLastValues(EMA_50, HISTORY.slice(-50), 2, true)).toEqual([null, [expect.any(Number)]]);
});

test('a tick recomputes only the last value', () => {
  const getValues = buildCalculator(EMA_50, HISTORY);
  getValues(buildSeries(HISTORY), 4999);
  const advance = jest.spyOn(INDICATOR_KINDS.ema, 'advance');

  const series = buildSeries(HISTORY, { quote: { bid: 1.09, time: NOW } });
  [4950, 4998, 4999].forEach((index) => getValues(series, index));

  expect(advance.mock.calls.map(([, candle]) => candle.c)).toEqual([1.09]);
});

test('a live candle continues the values', () => {
  const getValues = buildCalculator({ kind: 'sma', periods: [2] }, HISTORY);
  const liveCandles = [{ time: NOW + MINUTE_MS, o: 1, h: 1, l: 1, c: 1 }];

  expect(getValues(buildSeries(HISTORY, { liveCandles }), 5000)).toEqual([
    (HISTORY[4999].c + 1) / 2,
  ]);
});

test('the cost does not grow with the history', () => {
  const advance = jest.spyOn(INDICATOR_KINDS.ema, 'advance');
  listLastValues(EMA_50, HISTORY.slice(-600), 100);
  const shortCount = advance.mock.calls.length;

  listLastValues(EMA_50, HISTORY, 100);

  expect(advance).toHaveBeenCalledTimes(2 * shortCount);
});

describe.each([
  ['moving', HISTORY.slice(-100)],
  ['constant', HISTORY.slice(-100).map(({ time }) => ({ time, o: 1, h: 1, l: 1, c: 1 }))],
])('against trading-signals on %s prices', (_, history) => {
  const closes = history.map(({ c }) => c);
  const ranges = history.map(({ h, l, c }) => ({ high: h, low: l, close: c }));
  const listValue = (value) => [value];
  const listBands = ({ upper, middle, lower }) => [upper, middle, lower];
  const listLines = ({ macd, signal, histogram }) => [macd, signal, histogram];

  test.each([
    ['sma', [20], new SMA(20), closes, listValue],
    ['ema', [50], new EMA(50), closes, listValue],
    ['bollinger', [20], new BollingerBands(20), closes, listBands],
    ['rsi', [14], new RSI(14), closes, listValue],
    ['macd', [12, 26, 9], new MACD(new EMA(12), new EMA(26), new EMA(9)), closes, listLines],
    ['atr', [14], new ATR(14), ranges, listValue],
  ])('%s agrees from the first candle', (kind, periods, reference, inputs, listValues) => {
    const expectedValues = inputs.map((input) => {
      const result = reference.add(input);
      if (!reference.isStable) return null;
      return listValues(result).map((value) => expect.closeTo(value, 9));
    });

    expect(listLastValues({ kind, periods }, history, 100, true)).toEqual(expectedValues);
  });
});

const SAMPLE_DATA_DIRECTORY = process.env.SAMPLE_DATA_DIRECTORY;
const hasSamples = Boolean(SAMPLE_DATA_DIRECTORY) && existsSync(SAMPLE_DATA_DIRECTORY);

(hasSamples ? describe : describe.skip)('against TA-Lib on MetaTrader candles', () => {
  const readRows = (name) =>
    readFileSync(path.join(SAMPLE_DATA_DIRECTORY, 'history', name), 'utf8')
      .trim()
      .split(/\r?\n/)
      .map((line) => line.split(','));

  test.each([
    ['sma20', 'sma', [20], 0, 1e-6],
    ['ema20', 'ema', [20], 0, 1e-6],
    ['ema50', 'ema', [50], 0, 1e-6],
    ['bollingerUpper', 'bollinger', [20], 0, 1e-6],
    ['bollingerLower', 'bollinger', [20], 2, 1e-6],
    ['rsi14', 'rsi', [14], 0, 0.01],
    ['macd', 'macd', [12, 26, 9], 0, 1e-6],
    ['macdSignal', 'macd', [12, 26, 9], 1, 1e-6],
    ['atr14', 'atr', [14], 0, 1e-6],
  ])('%s agrees', (column, kind, periods, valueIndex, tolerance) => {
    const history = readRows('mt4_EURUSD_H1.csv').map((row, time) => {
      const [o, h, l, c] = row.slice(2).map(Number);
      return { time, o, h, l, c };
    });
    const [header, ...expectedRows] = readRows('indicators_mt4_EURUSD_H1.csv');

    const errors = listLastValues({ kind, periods }, history, expectedRows.length).map(
      (values, index) => Math.abs(values[valueIndex] - expectedRows[index][header.indexOf(column)]),
    );

    expect(errors).toHaveLength(100);
    expect(Math.max(...errors)).toBeLessThan(tolerance);
  });
});
