import { useEffect, useEffectEvent } from 'react';

import { useQuoteStore } from '../../stores/quoteStore';

/**
 * Fills `form` with `createValues(quote)` of the stored quote, which may be undefined. That one can
 * date from app start, so the next quote fills it again, unless the user has edited those fields.
 * `onRefill` gets that quote.
 */
export function usePricePrefill(form, symbol, createValues, onRefill) {
  const fillFields = useEffectEvent((quote) => {
    for (const [name, defaultValue] of Object.entries(createValues(quote)))
      form.resetField(name, { defaultValue });
  });
  const refillFields = useEffectEvent((filledQuote, quote) => {
    const filledValues = createValues(filledQuote);
    const isEdited = Object.keys(createValues(quote)).some(
      (name) => form.getValues(name) !== (filledValues[name] ?? ''),
    );
    if (isEdited) return;
    fillFields(quote);
    onRefill?.(quote);
  });

  useEffect(() => {
    const storedQuote = useQuoteStore.getState().quotes[symbol];
    fillFields(storedQuote);
    const unsubscribe = useQuoteStore.subscribe(({ quotes }) => {
      if (quotes[symbol] === storedQuote) return;
      unsubscribe();
      refillFields(storedQuote, quotes[symbol]);
    });
    return unsubscribe;
  }, [symbol]);
}
