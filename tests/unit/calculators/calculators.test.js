import { formatAmount } from '../../../src/i18n/numbers';
import {
  calculatePipValue,
  calculatePositionSize,
  calculateProfit,
  calculateRate,
  convertAmount,
  findConversionLegs,
} from '../../../src/utils/calculators/calculators';
import { INSTRUMENTS } from '../../support/fixtures';

const findInstrument = (symbol) => INSTRUMENTS.find((instrument) => instrument.symbol === symbol);

function getRate(from, to, mids) {
  const quotes = Object.fromEntries(
    Object.entries(mids).map(([symbol, mid]) => [symbol, { bid: mid, ask: mid }]),
  );
  return calculateRate(findConversionLegs(from, to, Object.keys(mids)), quotes);
}

function createTrade(symbol, currency, mids = {}) {
  return {
    instrument: findInstrument(symbol),
    lots: 1,
    rate: getRate(symbol.split('/')[1], currency, mids),
  };
}

test.each([
  ['EUR/USD', 'USD', {}, '10.00'],
  ['XAU/USD', 'USD', {}, '1.00'],
  ['USD/JPY', 'USD', { 'USD/JPY': 150 }, '6.67'],
  ['EUR/GBP', 'USD', { 'GBP/USD': 1.25 }, '12.50'],
  ['EUR/USD', 'EUR', { 'EUR/USD': 1.25 }, '8.00'],
])('a pip of 1 lot of %s in %s at %j is %s', (symbol, currency, mids, expected) => {
  expect(formatAmount(calculatePipValue(createTrade(symbol, currency, mids)))).toBe(expected);
});

test.each([
  ['buy', 'EUR/USD', '1.13889', '1.13854', {}, '−35.00'],
  ['sell', 'EUR/USD', '1.13889', '1.13854', {}, '+35.00'],
  ['sell', 'EUR/USD', '1.1', '1.1', {}, '0.00'],
  ['buy', 'USD/JPY', '150', '151', { 'USD/JPY': 151 }, '+662.25'],
])(
  '%s 1 lot of %s from %s to %s at %j gives %s USD',
  (side, symbol, openPrice, closePrice, mids, expected) => {
    const { amount } = calculateProfit({
      ...createTrade(symbol, 'USD', mids),
      side,
      openPrice,
      closePrice,
    });

    expect(formatAmount(amount, { signed: true })).toBe(expected);
  },
);

test('a cross rate converts through USD', () => {
  const rate = getRate('THB', 'CZK', { 'USD/THB': 35, 'USD/CZK': 23 });

  expect(formatAmount(convertAmount(1000, rate))).toBe('657.14');
});

test('the rate is the mid of bid and ask', () => {
  const rate = calculateRate([{ symbol: 'EUR/USD' }], { 'EUR/USD': { bid: 1.1, ask: 1.2 } });

  expect(convertAmount(1, rate).toFixed()).toBe('1.15');
});

test('there is no conversion without a needed pair', () => {
  expect(findConversionLegs('THB', 'CZK', ['USD/THB'])).toBeNull();
});

test.each([
  ['EUR/USD', {}, 30, '0.33'],
  ['EUR/USD', {}, 15, '0.66'],
  ['USD/JPY', { 'USD/JPY': 150 }, 30, '0.5'],
])(
  '1%% of 10,000 USD on %s at %j with a %d-pip stop is %s lots',
  (symbol, mids, stopPips, expected) => {
    const lots = calculatePositionSize({
      ...createTrade(symbol, 'USD', mids),
      riskAmount: 100,
      stopPips,
    });

    expect(lots.toFixed()).toBe(expected);
  },
);
