import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../../constants/time';
import { fetchUsualSpreads } from '../../services/api/reactions';
import { useQuoteStore } from '../../stores/quoteStore';
import { convertToPips } from '../../utils/market/prices';

const REFRESH_MS = 10 * MINUTE_MS;

/**
 * Returns the live spread in `pips`, undefined without a quote, and whether it `isWide` against
 * the `usualPips`. It re-renders when the figure changes, so call it in a leaf component.
 */
export function useLiveSpread(instrument) {
  const { symbol } = instrument;
  const { data: usualSpread } = useQuery({
    queryKey: ['spreads'],
    queryFn: fetchUsualSpreads,
    select: ({ items }) => items.find((item) => item.symbol === symbol),
    staleTime: REFRESH_MS,
  });
  const pips = useQuoteStore(({ quotes }) => {
    const quote = quotes[symbol];
    return quote && Number(convertToPips(quote.ask - quote.bid, instrument).toFixed(1));
  });
  return { pips, usualPips: usualSpread?.usualPips, isWide: pips >= usualSpread?.widePips };
}
