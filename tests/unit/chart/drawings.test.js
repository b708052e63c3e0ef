import { createSeries } from '../../../src/utils/chart/candleSeries';
import { createGeometry } from '../../../src/utils/chart/chartGeometry';
import { LATEST_VIEWPORT } from '../../../src/utils/chart/chartViewport';
import {
  findDrawing,
  listFibonacciLevels,
  projectPoint,
  snapPoint,
} from '../../../src/utils/chart/drawings';
import { FRAME_DURATIONS } from '../../../src/utils/chart/frames';
import { getIndexAtTime, getTimeAtIndex } from '../../../src/utils/chart/timeScale';

const WEEK_OPENS = ['2027-01-03T22:00Z', '2027-01-10T22:00Z'].map(Date.parse);

/** Two trading weeks of candles, from `start` until `end`. */
function buildSeries(frame, { start = 0, end = Infinity } = {}) {
  const duration = FRAME_DURATIONS[frame];
  const history = WEEK_OPENS.flatMap((open) =>
    Array.from(
      { length: (5 * FRAME_DURATIONS.D1) / duration },
      (_, index) => open + index * duration,
    ),
  )
    .filter((time) => time >= start && time < end)
    .map((time) => ({ time, o: 1.084, h: 1.085, l: 1.083, c: 1.0845 }));
  return createSeries({ history, frame });
}

function buildGeometry(frame) {
  const size = { width: 320, height: 400 };
  const series = buildSeries(frame);
  return createGeometry({ series, frame, viewport: LATEST_VIEWPORT, pipSize: 0.0001, ...size });
}

describe('the time scale', () => {
  const THURSDAY = Date.parse('2027-01-07T10:30Z');
  const TUESDAY = Date.parse('2027-01-12T10:30Z');
  const countCandles = (series, frame) =>
    getIndexAtTime(series, frame, TUESDAY) - getIndexAtTime(series, frame, THURSDAY);

  test.each(['M15', 'H1', 'D1'])('a line over a weekend has the same midpoint on %s', (frame) => {
    const series = buildSeries(frame);
    const middleIndex = getIndexAtTime(series, frame, THURSDAY) + countCandles(series, frame) / 2;

    // 36 of its 72 trading hours have passed half an hour into the next week.
    expect(getTimeAtIndex(series, frame, middleIndex)).toBeCloseTo(Date.parse('2027-01-10T22:30Z'));
  });

  test.each(['M15', 'H1', 'D1'])('a time is on the candle that contains it on %s', (frame) => {
    const series = buildSeries(frame);

    const candle = series.getCandle(Math.round(getIndexAtTime(series, frame, THURSDAY)));

    expect(THURSDAY - candle.time).toBeGreaterThanOrEqual(0);
    expect(THURSDAY - candle.time).toBeLessThan(FRAME_DURATIONS[frame]);
  });

  test.each([
    ['before the loaded history', { start: WEEK_OPENS[1] }],
    ['in the future', { end: Date.parse('2027-01-08T12:00Z') }],
  ])('a weekend %s is skipped', (_, period) => {
    expect(countCandles(buildSeries('H1', period), 'H1')).toBe(72);
  });

  test('in summer the week reopens at 21:00 UTC', () => {
    const history = [{ time: Date.parse('2026-07-10T20:00Z') }];

    const time = getTimeAtIndex(createSeries({ history, frame: 'H1' }), 'H1', 1);

    expect(time).toBe(Date.parse('2026-07-12T21:30Z'));
  });
});

describe('a dragged point', () => {
  const geometry = buildGeometry('H1');
  const candle = geometry.candles.at(-5);

  test.each(['h', 'l'])('snaps to a nearby %s', (name) => {
    const point = snapPoint({ x: candle.x + 3, y: geometry.getY(candle[name]) + 9 }, geometry);

    expect(projectPoint(point, geometry)).toMatchObject({ x: candle.x, price: candle[name] });
  });

  test('keeps a price away from both', () => {
    expect(snapPoint({ x: candle.x, y: geometry.getY(1.0841) }, geometry).price).toBeCloseTo(
      1.0841,
      8,
    );
  });
});

test('a tap selects a line beside it, but not past its end', () => {
  const geometry = buildGeometry('H1');
  const points = [40, 120].map((x) => snapPoint({ x, y: 200 }, geometry));
  const line = { kind: 'trend', points };

  expect(findDrawing([line], { x: 80, y: 215 }, geometry)).toBe(line);
  expect(findDrawing([line], { x: 200, y: 200 }, geometry)).toBeUndefined();
});

test('a retracement is measured back from the end of the move', () => {
  expect(listFibonacciLevels([{ price: 1000 }, { price: 2000 }]).map(({ price }) => price)).toEqual(
    [2000, 1764, 1618, 1500, 1382, 1214, 1000],
  );
});
