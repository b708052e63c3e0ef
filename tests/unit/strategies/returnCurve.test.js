import {
  findWorstDay,
  listDrawdowns,
  listMonthlyReturns,
  createCurveGeometry,
  rebaseCurve,
} from '../../../src/utils/strategies/returnCurve';

const createCurve = (returnsByDate) =>
  Object.entries(returnsByDate).map(([date, returnPct]) => ({ date, returnPct }));

test('the whole history starts at 0 on the day before the first return', () => {
  expect(rebaseCurve(createCurve({ '2027-01-01': 2.5 }), 'all')).toEqual(
    createCurve({ '2026-12-31': 0, '2027-01-01': 2.5 }),
  );
});

test('a period compounds from the last close on or before its first day', () => {
  const curve = createCurve({ '2026-11-02': 5, '2026-12-04': 100, '2027-01-06': 150 });

  expect(rebaseCurve(curve, 'month')).toEqual(createCurve({ '2026-12-04': 0, '2027-01-06': 25 }));
});

test('a period longer than the history gives the whole history', () => {
  const curve = createCurve({ '2027-01-05': 1, '2027-01-06': -3 });

  expect(rebaseCurve(curve, 'halfYear')).toEqual(rebaseCurve(curve, 'all'));
});

test('a period after a total loss returns 0', () => {
  const curve = createCurve({ '2026-11-02': -100, '2027-01-06': -100 });

  expect(rebaseCurve(curve, 'month').at(-1).returnPct).toBe(0);
});

test('a constant curve has finite coordinates', () => {
  const points = createCurve({ '2027-01-05': 0, '2027-01-06': 0 });

  expect(createCurveGeometry(points, 300, 170).getY(0)).toBe(160);
});

describe('a curve of the daily returns +10, −10, −20 and +50', () => {
  const curve = [
    { date: '2026-01-29', returnPct: 10 },
    { date: '2026-01-30', returnPct: -1 },
    { date: '2026-02-02', returnPct: -20.8 },
    { date: '2026-02-03', returnPct: 18.8 },
  ];
  const listReturns = (points) => points.map(({ returnPct }) => returnPct);

  test('compounds each month', () => {
    expect(listReturns(listMonthlyReturns(curve))).toEqual([20, -1]);
  });

  test('measures each drawdown from the peak', () => {
    expect(listReturns(listDrawdowns(curve))).toEqual([0, 0, -10, -28, 0]);
  });

  test('has its worst day', () => {
    expect(findWorstDay(curve)).toEqual({ date: '2026-02-02', returnPct: -20 });
  });
});

test('the line of a long curve has 100 points, which include its ends and extremes', () => {
  const values = { 0: 1, 333: -40, 700: 90, 999: 2 };
  const points = Array.from({ length: 1000 }, (_, index) => ({ returnPct: values[index] ?? 5 }));

  const { line } = createCurveGeometry(points, 300, 170);

  expect(line.candles).toHaveLength(100);
  expect([...new Set(line.candles.map(({ c }) => c))]).toEqual([1, 5, -40, 90, 2]);
});
