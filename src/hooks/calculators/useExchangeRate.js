import { useShallow } from 'zustand/react/shallow';

import { useQuoteStore } from '../../stores/quoteStore';
import { calculateRate, findConversionLegs } from '../../utils/calculators/calculators';
import { useInstruments } from '../market/useInstruments';
import { useQuoteSubscription } from '../market/useQuotes';

/**
 * Returns the live `rate` from one currency to another, which is null without the quotes that it
 * needs; its `legs` and their `quotes`; and `oldestQuote`, the oldest of those.
 */
export function useExchangeRate(from, to) {
  const catalogueSymbols = (useInstruments().data ?? []).map(({ symbol }) => symbol);
  const quotedSymbols = useQuoteStore(
    useShallow(({ quotes }) => catalogueSymbols.filter((symbol) => quotes[symbol])),
  );
  const legs = findConversionLegs(from, to, quotedSymbols);
  const symbols = (legs ?? findConversionLegs(from, to, catalogueSymbols) ?? []).map(
    ({ symbol }) => symbol,
  );
  const legQuotes = useQuoteStore(
    useShallow(({ quotes }) =>
      Object.fromEntries(symbols.map((symbol) => [symbol, quotes[symbol]])),
    ),
  );
  useQuoteSubscription(symbols);

  if (!legs) return { from, to, rate: null };
  const [oldestQuote] = Object.values(legQuotes).sort((a, b) => a.time - b.time);
  return { from, to, rate: calculateRate(legs, legQuotes), legs, quotes: legQuotes, oldestQuote };
}
