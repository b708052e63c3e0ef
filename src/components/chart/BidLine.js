import { useIsStale, useQuote } from '../../hooks/market/useQuotes';
import { PriceLine } from './PriceLine';

/** The live bid, coloured by its direction from `openPrice`. */
export function BidLine({ instrument, geometry, openPrice }) {
  const quote = useQuote(instrument.symbol);
  const isStale = useIsStale(quote);
  if (!quote) return null;
  const direction = quote.bid >= openPrice ? 'positive' : 'negative';
  return (
    <PriceLine
      pinned
      testID="bidTag"
      price={quote.bid}
      geometry={geometry}
      instrument={instrument}
      tone={isStale ? 'textSecondary' : direction}
      dash="1 3"
    />
  );
}
