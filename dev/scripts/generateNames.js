/**
 * Writes `countries` and `currencies` into each locale file from the CLDR data in Node's ICU, and
 * `dateNames` from the locales of date-fns.
 */
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { countries } = require('country-flag-icons');
const dateLocales = require('date-fns/locale');

const LOCALES_DIRECTORY = path.join(__dirname, '../../src/i18n/locales');
const NON_ISO_REGIONS = ['AC', 'EU', 'IC', 'TA', 'XA', 'XC', 'XO'];
const CURRENCIES = `AED AUD BRL CAD CHF CNH CNY CZK DKK EUR GBP HKD HUF IDR ILS INR JPY KRW MXN MYR
  NOK NZD PLN RON SAR SEK SGD THB TRY USD ZAR`.split(/\s+/);
const COUNTRIES = countries.filter((code) => code.length === 2 && !NON_ISO_REGIONS.includes(code));
const DATE_LOCALE_NAMES = { en: 'enUS', zh: 'zhCN' };

function buildNames(language, type, codes) {
  const displayNames = new Intl.DisplayNames(language, { type });
  const capitalize = (name) => name[0].toLocaleUpperCase(language) + name.slice(1);
  return Object.fromEntries(codes.map((code) => [code, capitalize(displayNames.of(code))]));
}

function buildDateNames(language) {
  const { month, day } = dateLocales[DATE_LOCALE_NAMES[language] ?? language].localize;
  const joinNames = (length, getName, width, context = 'formatting') =>
    Array.from({ length }, (_, index) => getName(index, { width, context })).join(',');
  return {
    months: {
      abbreviated: joinNames(12, month, 'abbreviated'),
      standalone: joinNames(12, month, 'abbreviated', 'standalone'),
      wide: joinNames(12, month, 'wide'),
    },
    weekdays: {
      abbreviated: joinNames(7, day, 'abbreviated'),
      short: joinNames(7, day, 'short'),
      wide: joinNames(7, day, 'wide'),
    },
  };
}

for (const fileName of readdirSync(LOCALES_DIRECTORY)) {
  const filePath = path.join(LOCALES_DIRECTORY, fileName);
  const language = path.basename(fileName, '.json');
  const locale = JSON.parse(readFileSync(filePath, 'utf8'));
  locale.currencies = buildNames(language, 'currency', CURRENCIES);
  locale.countries = buildNames(language, 'region', [...COUNTRIES, 'EU']);
  locale.dateNames = buildDateNames(language);
  // The right-to-left mark is invisible unless it is escaped.
  const text = JSON.stringify(locale, null, 2).replaceAll('\u200f', '\\u200f');
  writeFileSync(filePath, `${text}\n`);
}
