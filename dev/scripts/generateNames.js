/** Writes `countries` and `currencies` into each locale file, from the CLDR data in Node's ICU. */
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { countries } = require('country-flag-icons');

const LOCALES_DIRECTORY = path.join(__dirname, '../../src/i18n/locales');
const NON_ISO_REGIONS = ['AC', 'EU', 'IC', 'TA', 'XA', 'XC', 'XO'];
const CURRENCIES = `AED AUD BRL CAD CHF CNH CNY CZK DKK EUR GBP HKD HUF IDR ILS INR JPY KRW MXN MYR
  NOK NZD PLN RON SAR SEK SGD THB TRY USD ZAR`.split(/\s+/);
const COUNTRIES = countries.filter((code) => code.length === 2 && !NON_ISO_REGIONS.includes(code));

function buildNames(language, type, codes) {
  const displayNames = new Intl.DisplayNames(language, { type });
  const capitalize = (name) => name[0].toLocaleUpperCase(language) + name.slice(1);
  return Object.fromEntries(codes.map((code) => [code, capitalize(displayNames.of(code))]));
}

for (const fileName of readdirSync(LOCALES_DIRECTORY)) {
  const filePath = path.join(LOCALES_DIRECTORY, fileName);
  const language = path.basename(fileName, '.json');
  const locale = JSON.parse(readFileSync(filePath, 'utf8'));
  locale.currencies = buildNames(language, 'currency', CURRENCIES);
  locale.countries = buildNames(language, 'region', [...COUNTRIES, 'EU']);
  writeFileSync(filePath, `${JSON.stringify(locale, null, 2)}\n`);
}
