const { existsSync } = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { ROOT_DIRECTORY } = require('../stack');

const USAGE = `Usage: npm run screenshots -- [options]
  --theme dark,light       default dark
  --language en,ar,th      default en
  --size 360x640,430x932   default 390x844
  --text-scale 1,1.3       default 1
  --filter REGEXP          only scenes whose name matches, such as "^guest-chart"
Lists multiply. With E2E_USE_DEV_STACK=1 it uses the running dev stack.`;

const VALIDATORS = {
  theme: (value) => ['dark', 'light'].includes(value),
  language: (value) => existsSync(path.join(ROOT_DIRECTORY, `src/i18n/locales/${value}.json`)),
  size: (value) => /^\d+x\d+$/.test(value),
  'text-scale': (value) => Number(value) > 0,
};

function parseList(values, name) {
  const items = values[name].split(',');
  const invalidItem = items.find((item) => !VALIDATORS[name](item));
  if (invalidItem !== undefined) throw new Error(`Invalid --${name} "${invalidItem}".\n${USAGE}`);
  return items;
}

function createVariant(language, theme, size, textScale) {
  const [width, height] = size.split('x').map(Number);
  const name = `${language}-${theme}-${size}-${Math.round(textScale * 100)}`;
  return { name, language, theme, textScale, viewport: { width, height } };
}

/** Returns the scene `filter`, and one of `variants` for each combination of the other options. */
function parseOptions() {
  const { values } = parseArgs({
    options: {
      theme: { type: 'string', default: 'dark' },
      language: { type: 'string', default: 'en' },
      size: { type: 'string', default: '390x844' },
      'text-scale': { type: 'string', default: '1' },
      filter: { type: 'string', default: '' },
    },
  });
  const combinations = ['language', 'theme', 'size', 'text-scale'].reduce(
    (prefixes, name) =>
      prefixes.flatMap((prefix) => parseList(values, name).map((item) => [...prefix, item])),
    [[]],
  );
  return {
    filter: new RegExp(values.filter),
    variants: combinations.map((combination) => createVariant(...combination)),
  };
}

module.exports = { parseOptions };
