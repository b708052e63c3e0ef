/** The scenes of a client with every type of alert, some of which have fired. */
const { callApi, sendJson } = require('../../e2e/support/app');
const { STAND_IN_URL } = require('../../e2e/support/stack');
const { fill, press, pressNamed, scrollToEnd } = require('./actions');
const { createFundedClient } = require('./fixtures');

async function createAlertedClient() {
  const { session, ids } = await createFundedClient();
  const postAlert = (body) => callApi(session, 'POST', '/alerts', body);
  const { items: quotes } = await callApi(session, 'GET', '/quotes');
  const { bid } = quotes.find(({ symbol }) => symbol === 'NZD/USD');
  const note = 'Move the stop to break-even';
  await postAlert({
    type: 'price',
    symbol: 'NZD/USD',
    condition: 'above',
    price: bid + 0.002,
    note,
  });
  await postAlert({ type: 'move', symbol: 'GBP/USD', pips: 200, windowMinutes: 15 });
  await postAlert({ type: 'news', symbols: ['XAU/USD'], keyword: 'tariffs' });
  await postAlert({ type: 'event', eventId: ids.payrolls, leadMinutes: 15, repeats: true });
  await sendJson(`${STAND_IN_URL}/market/move`, { body: { symbol: 'NZD/USD', pips: 40 } });
  return { session, ids };
}

const ALERT_GROUP = {
  name: 'alerted',
  createUser: createAlertedClient,
  scenes: {
    list: ['/alerts'],
    'list-end': [null, scrollToEnd],
    move: [
      null,
      press('alerts.newAlert'),
      pressNamed('EUR/USD', 'radio'),
      press('alerts.types.move', 'tab'),
    ],
    news: ['/alerts', press('alerts.news.title'), fill('alerts.news.keyword', 'rate cut')],
    spread: ['/event/:liveEvent'],
    dashboard: ['/'],
    inbox: ['/inbox'],
  },
};

module.exports = { ALERT_GROUP };
