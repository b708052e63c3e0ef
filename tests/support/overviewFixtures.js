import { createPage } from './fixtures';

export function createDayRange(symbol, overrides = {}) {
  return {
    symbol,
    t: '2027-01-07T22:00:00Z',
    high: 1.087,
    low: 1.08315,
    changePct: -0.42,
    rangePips: 38.5,
    usualPips: 74.1,
    ...overrides,
  };
}

export function createDayRangePage(items, overrides = {}) {
  return { ...createPage(items), tradingDate: '2027-01-08', isWeekend: false, ...overrides };
}
