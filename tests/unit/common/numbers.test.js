import { i18n } from '../../../src/i18n';
import { LANGUAGES } from '../../../src/i18n/languages';
import {
  formatAmount,
  formatDecimal,
  formatPercent,
  formatPips,
  isolateLeftToRight,
  parseAmount,
} from '../../../src/i18n/numbers';
import { LOT_RULES } from '../../../src/utils/calculators/calculators';

const RULES = {
  money: { maxDecimals: 2 },
  lots: LOT_RULES,
  ounces: { maxDecimals: 4 },
  'a price without a quote': { referenceValue: undefined },
};

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['1,000', 'money', 'en', '1000'],
  ['1,000', 'money', 'th', '1000'],
  ['1,000', 'money', 'ar', '1000'],
  ['١،٠٠٠', 'money', 'ar', '1000'],
  ['1.000', 'money', 'it', '1000'],
  ['1.000', 'money', 'id', '1000'],
  ['1.000', 'money', 'es', '1000'],
  ['1,500', 'lots', 'fr', '1.5'],
  ['1.500', 'lots', 'en', '1.5'],
  ['1.234', 'ounces', 'en', '1.234'],
])('"%s" as %s in %s is %s', async (text, kind, language, expected) => {
  await i18n.changeLanguage(language);

  expect(parseAmount(text, RULES[kind]).value.toFixed()).toBe(expected);
});

test.each([
  ['1.000', 'money', 'en', 'ambiguous'],
  ['10.005', 'money', 'en', 'ambiguous'],
  ['1,000', 'money', 'fr', 'ambiguous'],
  ['1.000', 'money', 'fr', 'ambiguous'],
  ['1,500', 'lots', 'en', 'aboveMax'],
  ['1.085', 'a price without a quote', 'it', 'ambiguous'],
])('"%s" as %s in %s is refused as %s', async (text, kind, language, error) => {
  await i18n.changeLanguage(language);

  expect(parseAmount(text, RULES[kind])).toEqual({ error });
});

describe.each(LANGUAGES.map(({ code }) => code))('in %s', (language) => {
  beforeEach(() => i18n.changeLanguage(language));

  test('"0,25" is 0.25', () => {
    expect(parseAmount('0,25', RULES.money).value.toFixed()).toBe('0.25');
  });

  test.each([
    ['50000', { decimals: 0 }],
    ['1234567.89', {}],
    ['0.003', { showsTinyValues: true }],
  ])('the formatted amount %s parses to the same value', (amount, options) => {
    const rules = { ...RULES.money, allowsTinyValues: true };

    expect(parseAmount(formatAmount(amount, options), rules).value.toFixed()).toBe(amount);
  });

  test('amounts, prefills and percentages have one decimal mark', () => {
    const text = formatAmount(0.25);

    expect([formatDecimal('0.25'), formatPercent(0.25)]).toEqual([text, `+${text}%`]);
  });
});

test.each([
  ['0.005', {}, '0.01'],
  ['-0.005', {}, '−0.01'],
  ['-0.004', {}, '0.00'],
  ['0.00303', { showsTinyValues: true }, '0.003'],
  ['0.0096', { showsTinyValues: true }, '0.01'],
  ['0', { showsTinyValues: true }, '0.00'],
])('%s with %j is formatted as %s', (amount, options, expected) => {
  expect(formatAmount(amount, options)).toBe(expected);
});

test('in French, pips have a decimal comma', async () => {
  await i18n.changeLanguage('fr');

  expect(formatPips(40.5)).toBe('40,5');
});

test('a percentage that rounds to zero has no sign', () => {
  expect(formatPercent(-0.004)).toBe('0.00%');
});

test('in Arabic, the sign of a percentage is left of the digits', async () => {
  await i18n.changeLanguage('ar');

  expect(isolateLeftToRight(formatPercent(-0.25))).toBe('\u2066−0.25%\u2069');
});
