import { LIVE_ACCOUNT, mockAccounts } from './accounts';
import { createPage, NOW } from './fixtures';
import { server } from './renderApp';

export const POSITION = {
  id: '1',
  symbol: 'EUR/USD',
  platformSymbol: 'EURUSD.pro',
  isInCatalogue: true,
  side: 'buy',
  lots: '0.5',
  openPrice: 1.08212,
  stopLoss: 1.08,
  takeProfit: 1.09,
  swap: '0.00',
  profit: '90.00',
};

/** Read a second after the fixtures' quotes, so those do not move it. */
const TRADING_ACCOUNT = {
  ...LIVE_ACCOUNT,
  balance: '5000.00',
  equity: '5090.00',
  margin: '2000.00',
  freeMargin: '3090.00',
  readAt: new Date(NOW + 1000).toISOString(),
};

export function mockPositions(positions, accountOverrides, otherAccounts = []) {
  const account = { ...TRADING_ACCOUNT, positionCount: positions?.length, ...accountOverrides };
  mockAccounts([account, ...otherAccounts]);
  server
    .onGet('/accounts/a1/positions')
    .reply(200, { ...createPage(positions ?? []), account, isReported: positions !== null });
}

export function createExposure(positions) {
  return {
    currency: 'USD',
    windowMinutes: 15,
    sampleSize: 12,
    typical: { amount: '172.75', equityPct: 3.39 },
    worst: { amount: '-205.00', equityPct: -4.03 },
    positions,
    omittedPositions: [],
    stops: positions.map((position) => ({ position, distancePips: 22, reachedCount: 5 })),
  };
}

export function mockExposure(overrides) {
  mockPositions([POSITION]);
  server.onGet('/accounts/a1/exposure').reply(200, { ...createExposure([POSITION]), ...overrides });
}
