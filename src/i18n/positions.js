import Big from 'big.js';

import { formatPrice } from '../utils/market/prices';
import { formatDecimal, formatMoney } from './numbers';
import { i18n } from './index';

const MIN_WHOLE_AMOUNT = 100;

/** Formats side and size, such as `Buy 0.50`. Lots keep a third decimal if they have one. */
export function formatTrade({ side, lots }) {
  const decimals = new Big(lots).round(2).eq(lots) ? 2 : undefined;
  return `${i18n.t(`calculators.${side}`)} ${formatDecimal(lots, decimals)}`;
}

/** `instrument` is undefined for a symbol outside the catalogue. */
export function formatPositionPrice(price, instrument) {
  return instrument ? formatPrice(price, instrument) : String(price);
}

/** A replayed result is an estimate, so a large one has no cents. */
export function formatResult(amount, currency, options) {
  const decimals = Math.abs(amount) < MIN_WHOLE_AMOUNT ? 2 : 0;
  return formatMoney(amount, currency, { ...options, decimals });
}
