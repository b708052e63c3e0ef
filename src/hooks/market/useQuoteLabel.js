import { useTranslation } from 'react-i18next';

import { formatPercent } from '../../i18n/numbers';
import { formatPrice } from '../../utils/market/prices';
import { useIsStale, useQuote } from './useQuotes';

/** Returns the live quote of `instrument` as one phrase for a screen reader. */
export function useQuoteLabel(instrument) {
  const { t } = useTranslation();
  const { symbol } = instrument;
  const quote = useQuote(symbol);
  const isStale = useIsStale(quote);
  if (!quote) return t('markets.noQuoteLabel', { symbol });

  const values = {
    symbol,
    bid: formatPrice(quote.bid, instrument),
    ask: formatPrice(quote.ask, instrument),
    change: formatPercent(quote.changePct),
  };
  return isStale ? t('markets.staleQuoteLabel', values) : t('markets.quoteLabel', values);
}
