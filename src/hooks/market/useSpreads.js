import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../../constants/time';
import { fetchUsualSpreads } from '../../services/api/reactions';
import { useQuoteStore } from '../../stores/quoteStore';
import { convertToPips } from '../../utils/market/prices';

const REFRESH_MS = 10 * MINUTE_MS;

function useUsualSpread(symbol) {
  return useQuery({
    queryKey: ['spreads'],
    queryFn: fetchUsualSpreads,
    select: ({ items }) => items.find((item) => item.symbol === symbol),
    staleTime: REFRESH_MS,
  }).data;
}

function getSpreadPips(quotes, instrument) {
  const quote = quotes[instrument.symbol];
  return quote && Number(convertToPips(quote.ask - quote.bid, instrument).toFixed(1));
}

/** Returns the live spread, or undefined without a quote. Call it in a leaf component. */
export function useSpreadPips(instrument) {
  return useQuoteStore(({ quotes }) => getSpreadPips(quotes, instrument));
}

export function useIsSpreadWide(instrument) {
  const widePips = useUsualSpread(instrument.symbol)?.widePips;
  return useQuoteStore(({ quotes }) => getSpreadPips(quotes, instrument) >= widePips);
}

/** Returns the live spread in `pips`, and whether it `isWide` against the `usualPips`. */
export function useLiveSpread(instrument) {
  return {
    pips: useSpreadPips(instrument),
    usualPips: useUsualSpread(instrument.symbol)?.usualPips,
    isWide: useIsSpreadWide(instrument),
  };
}
