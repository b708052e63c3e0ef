/** The scenes of a client with open positions, and of one with a seven-digit balance. */
const { callApi } = require('../../e2e/support/app');
const { createTrader } = require('../../e2e/support/positions');
const { scrollToEnd } = require('./actions');
const { createGuest } = require('./fixtures');

const DEMO_TERMS = { type: 'demo', platform: 'MT4', currency: 'EUR', leverage: 30 };

async function createClientWithPositions(balance = '5250.00') {
  const { session, openPosition } = await createTrader(balance);
  const { items: quotes } = await callApi(null, 'GET', '/quotes');
  const { bid } = quotes.find(({ symbol }) => symbol === 'EUR/USD');
  const levels = { openPrice: bid - 0.001, stopLoss: bid - 0.0022, takeProfit: bid + 0.002 };
  await openPosition({ symbol: 'EUR/USD', side: 'buy', lots: '0.50', ...levels });
  await openPosition({ symbol: 'XAU/USD', side: 'sell', lots: '0.02' });
  await openPosition({ symbol: 'US500.cash', side: 'buy', lots: '1' });
  await callApi(session, 'POST', '/accounts', { ...DEMO_TERMS, startingBalance: '10000.00' });
  await callApi(session, 'GET', '/accounts');
  const [strategy] = (await callApi(session, 'GET', '/strategies')).items;
  return { session, ids: { ...(await createGuest()).ids, strategy: strategy.id } };
}

const POSITION_SCENE_GROUPS = [
  {
    name: 'positions',
    createUser: createClientWithPositions,
    scenes: {
      account: ['/account'],
      dashboard: ['/'],
      event: ['/event/:payrolls'],
      chart: ['/chart/EURUSD'],
      size: ['/calculators?stopPips=12'],
      platforms: ['/platforms'],
      strategies: ['/strategies'],
      strategy: ['/strategy/:strategy'],
      'strategy-record': [null, scrollToEnd],
    },
  },
  {
    name: 'large-balance',
    createUser: () => createClientWithPositions('1234567.89'),
    scenes: { account: ['/account'] },
  },
];

module.exports = { POSITION_SCENE_GROUPS, createClientWithPositions };
