import * as fc from 'fast-check';

import { LOT_RULES } from '../../../src/utils/calculators/calculators';
import { parseNumber } from '../../../src/utils/common/parseNumber';

const MONEY_RULES = { maxDecimals: 2 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

test.each([
  ['0,25', '0.25'],
  ['١٢٫٥', '12.5'],
  ['۱۲٫۵', '12.5'],
  ['๑๒.๕', '12.5'],
  ['１２.５', '12.5'],
  [' 1 000,50 ', '1000.5'],
  ['1\u202f000,50', '1000.5'],
  ['1,000.50', '1000.5'],
  ['1.000,50', '1000.5'],
  ["1'000.50", '1000.5'],
  ['1,000,000', '1000000'],
  ['١،٠٠٠،٠٠٠', '1000000'],
  ['1,00,000', '100000'],
  ['12,34,567.50', '1234567.5'],
  ['\u202a1 000\u202c', '1000'],
  ['١٫٠٨٥', '1.085'],
  ['0.125', '0.125'],
  ['.5', '0.5'],
  ['5.', '5'],
])('"%s" is %s', (text, expected) => {
  expect(parseNumber(text).value.toFixed()).toBe(expected);
});

test.each([
  ['1,085', 1.0841, '1.085'],
  ['2,650', 2648.2, '2650'],
  ['151.284', 150, '151.284'],
])('"%s" near a price of %d is %s', (text, referenceValue, expected) => {
  expect(parseNumber(text, { referenceValue }).value.toFixed()).toBe(expected);
});

test.each([
  ['1,085', { referenceValue: 35 }, 'ambiguous'],
  ['', {}, 'required'],
  ['0', {}, 'notPositive'],
  ['-1', {}, 'notPositive'],
  ['1e3', {}, 'invalid'],
  ['abc', {}, 'invalid'],
  ['.', {}, 'invalid'],
  ['1,00,0', {}, 'invalid'],
  ['1 5', {}, 'invalid'],
  ['1'.repeat(31), {}, 'invalid'],
  ['0.009', LOT_RULES, 'belowMin'],
  ['100.01', LOT_RULES, 'aboveMax'],
  ['1000.005', MONEY_RULES, 'tooManyDecimals'],
  ['0.003', MONEY_RULES, 'tooManyDecimals'],
  ['0.013', { ...MONEY_RULES, allowsTinyValues: true }, 'tooManyDecimals'],
])('"%s" with rules %j is refused as %s', (text, rules, error) => {
  expect(parseNumber(text, rules)).toEqual({ error });
});

test('an amount in any locale’s notation keeps its value', () => {
  const locales = fc.constantFrom('en', 'fr', 'pl', 'cs', 'id', 'de-CH', 'ar-EG', 'th-u-nu-thai');
  const property = fc.property(
    fc.integer({ min: 1, max: 2 ** 31 - 1 }),
    locales,
    (cents, locale) => {
      const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parseNumber(text).value.times(100).toNumber()).toBe(cents);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any text gives a positive value or an error', () => {
  const property = fc.property(fc.string({ unit: fc.constantFrom(..."019.,' -e٫٬٣") }), (text) => {
    const { value, error } = parseNumber(text);
    expect(Boolean(error) || value.gt(0)).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
