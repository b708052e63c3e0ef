/** Moves the platform's last reading with the quotes that have arrived since. */
import Big from 'big.js';

import { getEquity } from '../account/accounts';
import { calculateProfit, calculateRate, findConversionLegs } from '../calculators/calculators';

const sumAmounts = (amounts) => amounts.reduce((sum, amount) => sum.plus(amount), new Big(0));

/** Pairs each position of `page` with its instrument, and the `symbols` whose quotes value it. */
export function createValuations(page, instruments = []) {
  const catalogueSymbols = instruments.map(({ symbol }) => symbol);
  return (page?.items ?? []).map((position) => {
    const { currency, readAt } = page.account;
    const instrument = instruments.find(({ symbol }) => symbol === position.symbol);
    const legs =
      instrument && findConversionLegs(position.symbol.split('/')[1], currency, catalogueSymbols);
    const symbols = legs ? [position.symbol, ...legs.map(({ symbol }) => symbol)] : [];
    return { position, instrument, legs, symbols, currency, readTime: Date.parse(readAt) };
  });
}

export function getClosePrice({ side }, quote) {
  return side === 'buy' ? quote.bid : quote.ask;
}

function getProfit({ position, instrument, legs, symbols, readTime }, quotes) {
  const quote = quotes[position.symbol];
  const isLive = legs && symbols.every((symbol) => quotes[symbol]) && quote.time >= readTime;
  if (!isLive) return new Big(position.profit);
  const closePrice = getClosePrice(position, quote);
  const rate = calculateRate(legs, quotes);
  return calculateProfit({ ...position, instrument, closePrice, rate }).amount.round(2);
}

/** Returns profit and swap. A position without a newer quote has the profit of the reading. */
export function calculateLiveProfit(valuations, quotes) {
  return sumAmounts(
    valuations.map((valuation) => getProfit(valuation, quotes).plus(valuation.position.swap)),
  );
}

/** Returns the figures of `account` once the profit of its `positions` is `liveProfit`. */
export function calculateLiveFunds(account, positions, liveProfit) {
  const change = new Big(liveProfit).minus(
    sumAmounts(positions.flatMap(({ profit, swap }) => [profit, swap])),
  );
  const equity = change.plus(getEquity(account));
  return {
    equity,
    freeMargin: change.plus(account.freeMargin),
    marginLevel: Number(account.margin) > 0 ? equity.times(100).div(account.margin) : null,
  };
}
