import * as fc from 'fast-check';

import { arrangeLevels } from '../../../src/utils/chart/levelLayout';

/** A price is its own y coordinate. */
const GEOMETRY = { height: 300, getY: (price) => price };
const BID = { id: 'bid', pinned: true, tagHeight: 32 };

const createLevels = (prices, fields) =>
  prices.map((price, index) => ({ id: index, price, ...fields }));

const listShifts = (levels, boxName = 'tagBox', legendHeight) =>
  arrangeLevels(levels, GEOMETRY, legendHeight).map((level) => level[boxName]?.shift);

test('distant tags stay on their lines', () => {
  expect(listShifts(createLevels([50, 70, 200]))).toEqual([0, 0, 0]);
});

test('two nearby tags move apart by equal distances', () => {
  expect(listShifts(createLevels([104, 100]))).toEqual([8, -8]);
});

test("tags move around the bid's tag and its second line", () => {
  expect(listShifts([...createLevels([98, 102]), { ...BID, price: 100 }])).toEqual([-18, 30, 0]);
});

test('a level outside the plot has no tag and moves no other', () => {
  expect(listShifts(createLevels([-1, 10]))).toEqual([undefined, 0]);
});

test('a bid outside the plot has its tag at the edge', () => {
  const [{ tagBox }] = arrangeLevels([{ ...BID, price: 900 }], GEOMETRY);

  expect(tagBox).toMatchObject({ top: 268, bottom: 300 });
});

test("labels move apart, but not for the bid's tag", () => {
  const levels = [...createLevels([100, 104], { label: 'R1' }), { ...BID, price: 101 }];

  expect(listShifts(levels, 'labelBox')).toEqual([-8, 8, undefined]);
});

test('a level under the legend has no label', () => {
  expect(listShifts(createLevels([30, 60], { label: 'P' }), 'labelBox', 40)).toEqual([
    undefined,
    0,
  ]);
});

test("tags never overlap or leave the plot, and the bid's is always shown", () => {
  const price = fc.double({ min: -50, max: 350, noNaN: true });
  const property = fc.property(fc.array(price, { maxLength: 40 }), price, (prices, bid) => {
    const levels = arrangeLevels([...createLevels(prices), { ...BID, price: bid }], GEOMETRY);
    const edges = levels
      .flatMap(({ tagBox }) => tagBox ?? [])
      .sort((first, second) => first.top - second.top)
      .flatMap(({ top, bottom }) => [top, bottom]);

    expect([0, ...edges, 300]).toEqual([0, ...edges, 300].sort((first, second) => first - second));
    expect(levels.at(-1).tagBox).toBeDefined();
  });

  fc.assert(property, { seed: 1 });
});
