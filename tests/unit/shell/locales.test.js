import { readdirSync, readFileSync } from 'node:fs';

import { i18n } from '../../../src/i18n';
import { formatDate } from '../../../src/i18n/dates';
import { LANGUAGES } from '../../../src/i18n/languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const CODES = LANGUAGES.map(({ code }) => code);

function flattenKeys(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenKeys(value, `${prefix}${name}.`),
  );
}

function readSources(directories, extension) {
  const paths = directories.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`),
  );
  return paths
    .filter((path) => path.endsWith(extension))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

function getTexts(code) {
  i18n.loadLanguages(code);
  return Object.fromEntries(flattenKeys(i18n.getResourceBundle(code, 'translation')));
}

const removePluralSuffix = (key) => key.replace(PLURAL_SUFFIX, '');
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

const english = getTexts('en');
const englishKeys = [...new Set(Object.keys(english).map(removePluralSuffix))];
const appSource = readSources(['app', 'src'], '.js');
const nativeConfig = readFileSync('app.config.js', 'utf8');

/** A plural form may spell its number out, as Arabic's dual does, so it may omit `count`. */
function listPlaceholders(key, text) {
  const names = listMatches(text, /(\{\{.*?\}\}|<\/?\w+>)/g);
  const isOptional = (name) => name === '{{count}}' && /_(zero|one|two)$/.test(key);
  return [...new Set(names.filter((name) => !isOptional(name)))].sort();
}

describe.each(CODES)('%s', (code) => {
  const texts = getTexts(code);

  test('has every key, with the plural forms of its language, and no other', () => {
    const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
    const expectedKeys = englishKeys.flatMap((key) =>
      key in english ? [key] : pluralCategories.map((category) => `${key}_${category}`),
    );

    expect(Object.keys(texts).sort()).toEqual(expectedKeys.sort());
  });

  test('has the placeholders of the English text', () => {
    const mismatchedKeys = Object.keys(texts).filter((key) => {
      const englishText = english[key.replace(PLURAL_SUFFIX, '_other')] ?? '';
      return (
        String(listPlaceholders(key, texts[key])) !== String(listPlaceholders(key, englishText))
      );
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test('has valid date patterns', async () => {
    await i18n.changeLanguage(code);

    const dates = Object.keys(i18n.getResource('en', 'translation', 'datePatterns')).map((style) =>
      formatDate(0, style),
    );

    expect(dates).not.toContain('');
  });
});

test('every key in the source exists', () => {
  const usedKeys = listMatches(appSource, /\bt\(\s*'([\w.]+)'/g);

  expect(usedKeys.filter((key) => !englishKeys.includes(key))).toEqual([]);
});

test('every key is used', () => {
  // A template such as `funds.stages.${stage}` uses every key that it can produce.
  const templates = listMatches(appSource, /`(\w+\.[^`\s]*\$\{[^`]*)`/g);
  const patterns = templates.map(
    (template) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '[^.]+')}$`),
  );
  const isUsed = (key) =>
    appSource.includes(`'${key}'`) ||
    nativeConfig.includes(key) ||
    patterns.some((pattern) => pattern.test(key));

  expect(englishKeys.filter((key) => !isUsed(key))).toEqual([]);
});

test('every refusal is one that the server or the app gives', () => {
  const source = readSources(['server/tickwire'], '.py') + appSource;
  const reasons = Object.keys(i18n.getResource('en', 'translation', 'refusals')).map(
    removePluralSuffix,
  );

  expect(reasons.filter((reason) => !new RegExp(`['"]${reason}['"]`).test(source))).toEqual([]);
});

test.each([
  ['pl', 2, 'few'],
  ['pl', 5, 'many'],
  ['cs', 3, 'few'],
  ['ar', 2, 'two'],
  ['ar', 11, 'many'],
])('without a native Intl.PluralRules, %s puts %d in the form "%s"', (code, count, category) => {
  const expected = getTexts(code)[`portfolios.instrumentCount_${category}`].replace(
    '{{count}}',
    count,
  );

  expect(i18n.t('portfolios.instrumentCount', { count, lng: code })).toBe(expected);
});
