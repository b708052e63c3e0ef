const { APP_URL } = require('./stack');

/** Has Metro build the bundle once, so that no test's timeout includes the build. */
module.exports = async function buildBundle() {
  const html = await (await fetch(APP_URL)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const response = await fetch(APP_URL + bundlePath.replaceAll('&amp;', '&'));
  const body = await response.text();
  if (!response.ok) throw new Error(`The bundle failed to build: ${body}`);
};
