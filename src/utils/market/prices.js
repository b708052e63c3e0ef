/** Market prices as text. They keep the decimal point in every language, as in MetaTrader. */
export const MINUS_SIGN = '\u2212';
export const NO_VALUE = '\u2013';

export function getSign(value) {
  if (value === 0) return '';
  return value > 0 ? '+' : MINUS_SIGN;
}

/** Returns the colour token of a gain, a loss or no change. */
export function getChangeTone(value) {
  if (!value) return 'textSecondary';
  return value > 0 ? 'positive' : 'negative';
}

export function formatPrice(price, instrument) {
  return price.toFixed(instrument.digits);
}

export function convertToPips(priceDifference, instrument) {
  return priceDifference / Number(instrument.pipSize);
}

/** Splits 1.08412 into `{ leading: '1.08', pips: '41', fraction: '2' }`. */
export function splitPrice(price, instrument) {
  const text = formatPrice(price, instrument);
  const pipDecimals = Math.round(-Math.log10(Number(instrument.pipSize)));
  const pipsEnd = text.length - Math.max(0, instrument.digits - pipDecimals);
  return {
    leading: text.slice(0, pipsEnd - 2),
    pips: text.slice(pipsEnd - 2, pipsEnd),
    fraction: text.slice(pipsEnd),
  };
}

/** Returns the bid's change since the previous day's close, in pips. */
export function getDayPips({ bid, changePct }, instrument) {
  return convertToPips(bid - bid / (1 + changePct / 100), instrument);
}
