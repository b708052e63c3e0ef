import { useEffect, useEffectEvent } from 'react';

import { useQuoteStore } from '../../stores/quoteStore';
import { formatPrice } from '../../utils/market/prices';

const EXAMPLE_MOVE_PIPS = 20;

function createExamplePrices(quote, instrument) {
  if (!quote) return { openPrice: '', closePrice: '' };
  return {
    openPrice: formatPrice(quote.bid, instrument),
    closePrice: formatPrice(quote.bid + EXAMPLE_MOVE_PIPS * instrument.pipSize, instrument),
  };
}

/**
 * Fills `openPrice` and `closePrice` of `form` from the stored quote. That one can date from app
 * start, so the next quote replaces both, unless the user has edited either.
 */
export function usePricePrefill(form, instrument) {
  const { symbol } = instrument;

  const fillPrices = useEffectEvent((quote) => {
    for (const [name, defaultValue] of Object.entries(createExamplePrices(quote, instrument)))
      form.resetField(name, { defaultValue });
  });
  const isEdited = useEffectEvent((filledQuote) =>
    Object.entries(createExamplePrices(filledQuote, instrument)).some(
      ([name, text]) => form.getValues(name) !== text,
    ),
  );

  useEffect(() => {
    const storedQuote = useQuoteStore.getState().quotes[symbol];
    fillPrices(storedQuote);
    const unsubscribe = useQuoteStore.subscribe(({ quotes }) => {
      if (quotes[symbol] === storedQuote) return;
      unsubscribe();
      if (!isEdited(storedQuote)) fillPrices(quotes[symbol]);
    });
    return unsubscribe;
  }, [symbol]);
}
