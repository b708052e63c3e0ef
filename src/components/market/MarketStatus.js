import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/common/useConnection';
import { useIsQuoteOld, useQuote } from '../../hooks/market/useQuotes';
import { useConnectionStore } from '../../stores/connectionStore';
import { Pill } from '../common/Pill';

function useMarketStatus(symbol) {
  const quote = useQuote(symbol);
  const isQuiet = useIsQuoteOld(quote) || !quote;
  const isOffline = useIsOffline();
  return useConnectionStore(({ isTradingWeek, isFeedAlive, isSimulated, unavailableSymbols }) => {
    if (!isOffline && isQuiet && !isTradingWeek) return 'closed';
    if (!isOffline && (!isFeedAlive || unavailableSymbols.includes(symbol))) return 'delayed';
    return isSimulated ? 'simulated' : null;
  });
}

const StatusPill = memo(function StatusPill({ status }) {
  const { t } = useTranslation();
  const tint = status === 'simulated' ? 'neutral' : 'accent';
  return <Pill label={t(`markets.${status}`)} tint={tint} className="shrink" />;
});

/** Shows when prices are not a live market's, judged by the quotes of `symbol`. */
export function MarketStatus({ symbol }) {
  const status = useMarketStatus(symbol);
  return symbol !== undefined && status && <StatusPill status={status} />;
}
