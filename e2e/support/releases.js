const { randomUUID } = require('node:crypto');

const { sendJson } = require('./app');
const { STAND_IN_URL } = require('./stack');

const RELEASES_URL = `${STAND_IN_URL}/calendar/releases`;

/** Adds a release with a unique `title` to the simulated source. It has no actual until one is published. */
async function scheduleRelease(values) {
  const title = `Payrolls ${randomUUID().slice(0, 8)}`;
  const { id } = await sendJson(RELEASES_URL, { body: { title, actual: null, ...values } });
  const url = `${RELEASES_URL}/${encodeURIComponent(id)}`;
  return { title, publishActual: (actual) => sendJson(url, { method: 'PATCH', body: { actual } }) };
}

module.exports = { scheduleRelease };
