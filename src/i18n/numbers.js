/** Numbers other than prices, with the current language's separators. Digits are Latin. */
import Big from 'big.js';

import { parseNumber } from '../utils/common/parseNumber';
import { getSign, NO_VALUE } from '../utils/market/prices';
import { i18n } from './index';

const separatorsByLocale = {};

const getLocale = () => (i18n.language === 'ar' ? 'en' : i18n.language);

function readSeparators(locale) {
  const [group, decimal] = (12_345.6).toLocaleString(locale).match(/\D/g);
  return { group, decimal };
}

function getSeparators() {
  const locale = getLocale();
  separatorsByLocale[locale] ??= readSeparators(locale);
  return separatorsByLocale[locale];
}

/** Calls parseNumber with the current language's separators. */
export function parseAmount(text, rules) {
  return parseNumber(text, rules, getSeparators());
}

/** Formats a number, Big or numeric string without group separators, as for a NumberField. */
export function formatDecimal(value, decimals) {
  const text = decimals === undefined ? new Big(value).toFixed() : Number(value).toFixed(decimals);
  return text.replace('.', getSeparators().decimal);
}

/** Formats `value` with its sign, unless it rounds to zero. */
export function formatSigned(value, decimals) {
  const digits = formatDecimal(Math.abs(value), decimals);
  return (/[1-9]/.test(digits) ? getSign(value) : '') + digits;
}

export function formatPips(pips) {
  return Number.isFinite(pips) ? formatDecimal(pips, 1) : NO_VALUE;
}

export function formatPercent(value, decimals = 2) {
  return `${formatSigned(value, decimals)}%`;
}

/**
 * Rounds half away from zero. `signed` also marks a positive amount; zero never has a sign.
 * `showsTinyValues` extends `decimals` to the first significant digit.
 */
export function formatAmount(amount, { decimals = 2, signed, showsTinyValues } = {}) {
  const value = new Big(amount);
  const decimalCount = showsTinyValues ? Math.max(decimals, -value.prec(1).e) : decimals;
  const rounded = value.round(decimalCount, Big.roundHalfUp);
  const digits = rounded.abs().toNumber().toLocaleString(getLocale(), {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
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
