/** The calculators' arithmetic, in exact decimals. Nothing here rounds money; display does, once. */
import Big from 'big.js';

export const LOT_RULES = { min: '0.01', max: '100', maxDecimals: 2 };
const BRIDGE_CURRENCY = 'USD';

/** Metals, whose codes start with X, are counted in fractions of an ounce. */
export const getDecimalCount = (currency) => (currency.startsWith('X') ? 4 : 2);

function findLeg(from, to, symbols) {
  if (symbols.includes(`${from}/${to}`)) return { symbol: `${from}/${to}`, isInverse: false };
  if (symbols.includes(`${to}/${from}`)) return { symbol: `${to}/${from}`, isInverse: true };
  return null;
}

/** Returns the pairs among `symbols` that convert `from` to `to`, directly or through USD, or null. */
export function findConversionLegs(from, to, symbols) {
  if (from === to) return [];
  const directLeg = findLeg(from, to, symbols);
  if (directLeg) return [directLeg];
  const legs = [findLeg(from, BRIDGE_CURRENCY, symbols), findLeg(BRIDGE_CURRENCY, to, symbols)];
  return legs.every(Boolean) ? legs : null;
}

/** Returns the mid rate of `legs` as a fraction, so that a conversion divides only once. */
export function calculateRate(legs, quotes) {
  const rate = { numerator: new Big(1), denominator: new Big(1) };
  for (const { symbol, isInverse } of legs) {
    const mid = new Big(quotes[symbol].bid).plus(quotes[symbol].ask).div(2);
    const part = isInverse ? 'denominator' : 'numerator';
    rate[part] = rate[part].times(mid);
  }
  return rate;
}

export function convertAmount(amount, rate) {
  return new Big(amount).times(rate.numerator).div(rate.denominator);
}

/** Here and below, `rate` converts the instrument's quote currency to the account's. */
export function calculatePipValue({ instrument, lots, rate }) {
  return convertAmount(
    new Big(instrument.pipSize).times(instrument.contractSize).times(lots),
    rate,
  );
}

export function calculateProfit({ instrument, side, openPrice, closePrice, lots, rate }) {
  const gain = new Big(closePrice).minus(openPrice).times(side === 'buy' ? 1 : -1);
  return {
    amount: convertAmount(gain.times(instrument.contractSize).times(lots), rate),
    pips: gain.div(instrument.pipSize),
  };
}

/** Returns the price of a stop `stopPips` from the entry, which is the ask for a buy. */
export function calculateStopPrice({ instrument, quote, side, stopPips }) {
  const distance = new Big(stopPips).times(instrument.pipSize);
  return side === 'buy' ? new Big(quote.ask).minus(distance) : new Big(quote.bid).plus(distance);
}

/** Returns the rate of `legs` once `symbol` trades at `price`. */
export function calculateRateAtPrice({ legs, quotes }, symbol, price) {
  return calculateRate(legs, { ...quotes, [symbol]: { bid: price, ask: price } });
}

/** `baseRate` converts the instrument's base currency to the account's. */
export function calculateMargin({ instrument, lots, leverage, baseRate }) {
  return convertAmount(new Big(instrument.contractSize).times(lots), baseRate).div(leverage);
}

/** Returns the lots, rounded down to 0.01, that lose at most `riskAmount` at the stop. */
export function calculatePositionSize({ instrument, riskAmount, stopPips, rate }) {
  const lossPerLot = new Big(instrument.pipSize).times(instrument.contractSize).times(stopPips);
  return new Big(riskAmount)
    .times(rate.denominator)
    .div(lossPerLot.times(rate.numerator))
    .round(2, Big.roundDown);
}
