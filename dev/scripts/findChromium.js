const { existsSync } = require('node:fs');
const path = require('node:path');

/** Returns CHROMIUM_PATH, or the path of `chromium` on PATH. */
function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).map((directory) =>
    path.join(directory, 'chromium'),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

module.exports = { findChromium };
