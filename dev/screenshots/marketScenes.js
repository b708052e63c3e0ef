const { press, scrollToEnd } = require('./actions');
const { createFundedClient, createNewClient } = require('./fixtures');

const MARKET_SCENE_GROUPS = [
  {
    name: 'markets-new',
    createUser: createNewClient,
    scenes: {
      overview: ['/markets', press('markets.overview', 'tab')],
      'overview-end': [null, scrollToEnd],
      'mine-empty': [null, press('markets.mine', 'tab')],
      sorted: [null, press('markets.groups.minor', 'tab'), press('markets.sort.descending')],
      'first-star': [null, press('portfolios.addSymbol')],
    },
  },
  {
    name: 'markets-funded',
    createUser: createFundedClient,
    scenes: { mine: ['/markets', press('markets.mine', 'tab')] },
  },
];

module.exports = { MARKET_SCENE_GROUPS };
