import { createPage, NOW } from './fixtures';
import { server } from './renderApp';

export const LIVE_ACCOUNT = {
  id: 'a1',
  type: 'live',
  platform: 'MT5',
  currency: 'USD',
  leverage: 30,
  status: 'active',
  login: '51042287',
  server: 'Broker-Live',
  balance: '100.00',
  freeMargin: '100.00',
  equity: '100.00',
  margin: '0.00',
  positionCount: 0,
  readAt: new Date(NOW).toISOString(),
  reservedAmount: '0.00',
  availableBalance: '100.00',
  closingWithdrawalId: null,
};

const ACCOUNT_OPTIONS = {
  platforms: ['MT4', 'MT5'],
  currencies: ['USD', 'EUR', 'GBP'],
  leverages: [30, 100],
  demoBalanceLimits: { minimum: '1000.00', maximum: '100000.00' },
  depositLimits: { minimum: '10.00', maximum: '50000.00' },
  withdrawalLimits: { minimum: '10.00', maximum: null },
  riskWarnings: { en: 'You can lose money.' },
};

export function mockAccounts(accounts) {
  server.onGet('/account-options').reply(200, ACCOUNT_OPTIONS);
  server.onGet('/accounts').reply(200, createPage(accounts));
}
