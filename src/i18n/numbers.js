/** Amounts with the current language's separators. Digits are Latin, as in MetaTrader. */
import Big from 'big.js';

import { getSign } from '../utils/market/prices';
import { i18n } from './index';

/** Rounds half away from zero. `signed` also marks a positive amount; zero never has a sign. */
export function formatAmount(amount, { decimals = 2, signed = false } = {}) {
  const rounded = new Big(amount).round(decimals, Big.roundHalfUp);
  const locale = i18n.language === 'ar' ? 'en' : i18n.language;
  const digits = rounded.abs().toNumber().toLocaleString(locale, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  return (signed || rounded.lt(0) ? getSign(rounded.toNumber()) : '') + digits;
}

export function formatMoney(amount, currency, options) {
  return `${formatAmount(amount, options)} ${currency}`;
}

/** Keeps a signed number or a symbol left-to-right inside an Arabic sentence. */
export function isolateLeftToRight(text) {
  return i18n.dir() === 'rtl' ? `\u2066${text}\u2069` : text;
}
