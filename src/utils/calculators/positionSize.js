import Big from 'big.js';

import {
  calculateMargin,
  calculatePipValue,
  calculatePositionSize,
  calculateRateAtPrice,
  calculateStopPrice,
  LOT_RULES,
} from './calculators';

/**
 * Sizes `trade`, or returns null if its stop is at or below a price of 0. `exchange` holds the
 * `legs` and `quotes` that convert the quote currency. With `limit` 'minimum' the figures are those
 * of the smallest size, which risks more than `riskAmount`. `margin` needs `baseRate`.
 */
export function sizePosition({ exchange, baseRate, ...trade }) {
  const stopPrice = calculateStopPrice(trade);
  if (stopPrice.lte(0)) return null;
  const rate = calculateRateAtPrice(exchange, trade.instrument.symbol, stopPrice);
  const unlimitedLots = calculatePositionSize({ ...trade, rate });
  const isBelowMinimum = unlimitedLots.lt(LOT_RULES.min);
  const isAboveMaximum = unlimitedLots.gt(LOT_RULES.max);
  const limit = (isBelowMinimum && 'minimum') || (isAboveMaximum && 'maximum') || null;
  const lots = limit ? new Big(isBelowMinimum ? LOT_RULES.min : LOT_RULES.max) : unlimitedLots;
  const pipValue = calculatePipValue({ ...trade, lots, rate });
  return {
    lots,
    limit,
    stopPrice,
    pipValue,
    loss: pipValue.times(trade.stopPips),
    margin: baseRate && calculateMargin({ ...trade, lots, baseRate }),
  };
}
