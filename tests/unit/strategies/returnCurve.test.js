import { createCurveGeometry, rebaseCurve } from '../../../src/utils/strategies/returnCurve';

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
