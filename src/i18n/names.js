/** Names of countries, currencies and instruments. Hermes has no Intl.DisplayNames. */
import { compactSymbol } from '../utils/market/symbols';
import { i18n } from './index';

export function getCountryName(countryCode, language = i18n.language) {
  return i18n.t(`countries.${countryCode}`, { defaultValue: countryCode, lng: language });
}

export function isCountryCode(code) {
  return i18n.exists(`countries.${code}`);
}

export function listCountryCodes() {
  return Object.keys(i18n.getResource('en', 'translation', 'countries')).filter(
    (code) => code !== 'EU',
  );
}

export function getCurrencyName(currency, language = i18n.language) {
  return i18n.t([`metals.${currency}`, `currencies.${currency}`], {
    defaultValue: currency,
    lng: language,
  });
}

export function getInstrumentName(symbol, language) {
  return symbol
    .split('/')
    .map((currency) => getCurrencyName(currency, language))
    .join(' / ');
}

/** Everything by which a user may search for an instrument, in their language and in English. */
export function getInstrumentSearchText(symbol) {
  return [compactSymbol(symbol), getInstrumentName(symbol), getInstrumentName(symbol, 'en')].join(
    ' ',
  );
}
