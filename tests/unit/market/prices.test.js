import { splitPrice } from '../../../src/utils/market/prices';

test.each([
  [1.08412, '0.0001', 5, ['1.08', '41', '2']],
  [151.284, '0.01', 3, ['151.', '28', '4']],
  [2650.1, '0.01', 2, ['2650.', '10', '']],
])('%d with pip size %s and %d digits splits into %j', (price, pipSize, digits, expected) => {
  expect(Object.values(splitPrice(price, { pipSize, digits }))).toEqual(expected);
});
