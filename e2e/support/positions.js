const { createEmail, createSession, sendJson } = require('./app');
const { STAND_IN_URL } = require('./stack');

const CONTROLS_URL = `${STAND_IN_URL}/trading-platform/dev`;

/** Creates a client with a live USD account, and the stand-in's controls for its positions. */
async function createTrader(balance) {
  const body = { email: createEmail(), balance };
  const { accountId } = await sendJson(`${CONTROLS_URL}/funded-clients`, { body });
  const url = `${CONTROLS_URL}/accounts/${accountId}/positions`;
  return {
    session: await createSession(body.email),
    openPosition: (order) => sendJson(url, { body: order }),
    closePosition: ({ id }) => sendJson(`${url}/${id}`, { method: 'DELETE' }),
  };
}

module.exports = { createTrader };
