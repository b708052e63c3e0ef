/** Creates the users of the scenes through the API. Each returns `{ session, ids }`. */
const { callApi, createFundedSession, createSession, sendJson } = require('../../e2e/support/app');
const { STAND_IN_URL } = require('../../e2e/support/stack');

const RECENT_MS = 10 * 60 * 1000;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

async function findFirstId(session, path) {
  const { items } = await callApi(session, 'GET', path);
  return items[0]?.id;
}

function findHighImpactEventId(startTime) {
  const range = new URLSearchParams({
    from: new Date(startTime).toISOString(),
    to: new Date(startTime + WEEK_MS).toISOString(),
  });
  return findFirstId(null, `/events?impact=3&country=US&${range}`);
}

async function findPublicIds() {
  return {
    article: await findFirstId(null, '/news?kind=analysis'),
    payrolls: await findFirstId(null, `/events?q=Non-Farm&from=${new Date().toISOString()}`),
    liveEvent: await findFirstId(
      null,
      `/events?impact=3&from=${new Date(Date.now() - RECENT_MS).toISOString()}`,
    ),
    pastEvent: await findHighImpactEventId(Date.now() - WEEK_MS),
    nextEvent: await findHighImpactEventId(Date.now() + WEEK_MS / 7),
  };
}

async function createGuest() {
  return { ids: await findPublicIds() };
}

async function createGuestBeforeRelease() {
  const body = { title: 'Payrolls', country: 'US', currency: 'USD', secondsAhead: 120 };
  await sendJson(`${STAND_IN_URL}/calendar/releases`, { body });
  return createGuest();
}

async function createNewClient() {
  return { session: await createSession(), ids: await findPublicIds() };
}

async function createFundedClient() {
  const session = await createFundedSession();
  const post = (path, body) => callApi(session, 'POST', path, body);
  const ids = await findPublicIds();
  const accountId = await findFirstId(session, '/accounts');
  const transfer = { accountId, kind: 'deposit', amount: '250.00' };

  const portfolio = await post('/portfolios', {
    name: 'Asia',
    symbols: ['USD/JPY', 'AUD/USD', 'XAU/USD'],
  });
  await post('/portfolios', { name: 'Europe', symbols: ['EUR/USD', 'EUR/GBP'] });
  await post('/alerts', { type: 'price', symbol: 'EUR/USD', condition: 'above', price: 1.5 });
  await post('/alerts', { type: 'price', symbol: 'USD/JPY', condition: 'below', price: 100 });
  await post('/alerts', { type: 'event', eventId: ids.nextEvent, leadMinutes: 15 });
  const bankDeposit = await post('/transactions', { ...transfer, method: 'bank' });
  const cardDeposit = await post('/transactions', { ...transfer, method: 'card' });

  return {
    session,
    ids: {
      ...ids,
      portfolio: portfolio.id,
      bankDeposit: bankDeposit.id,
      cardDeposit: cardDeposit.id,
      strategy: await findFirstId(session, '/strategies'),
      seminar: await findFirstId(session, '/seminars'),
    },
  };
}

module.exports = { createFundedClient, createGuest, createGuestBeforeRelease, createNewClient };
