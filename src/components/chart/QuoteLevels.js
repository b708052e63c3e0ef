import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '../../constants/time';
import { useNow } from '../../hooks/common/useClock';
import { useIsStale, useQuote } from '../../hooks/market/useQuotes';
import { formatTimeLeft } from '../../i18n/candleTimes';
import { TAG_HEIGHT } from '../../utils/chart/levelLayout';
import { ChartText } from './ChartText';

const TIME_LEFT_HEIGHT = 12;

function TimeLeft({ endTime }) {
  const milliseconds = endTime - useNow(SECOND_MS);
  if (milliseconds < 0) return null;
  return (
    <ChartText
      testID="candleTimeLeft"
      tone="background"
      weight="medium"
      style={{ marginTop: -4, marginBottom: 2, fontVariant: ['tabular-nums'] }}
    >
      {formatTimeLeft(milliseconds)}
    </ChartText>
  );
}

/**
 * Returns the levels of the live quote. The bid is coloured by its direction from `openPrice`, and
 * shows the time left to `candleEnd`.
 */
export function useQuoteLevels({ symbol, openPrice, candleEnd, hasAskLine = false }) {
  const { t } = useTranslation();
  const quote = useQuote(symbol);
  const isStale = useIsStale(quote);
  const timeLeft = useMemo(() => candleEnd && <TimeLeft endTime={candleEnd} />, [candleEnd]);
  if (!quote) return [];
  const direction = quote.bid >= openPrice ? 'positive' : 'negative';
  const askLevel = {
    id: 'ask',
    testID: 'askTag',
    price: quote.ask,
    tone: 'textSecondary',
    name: t('markets.ask'),
    dash: '1 3',
  };
  const bidLevel = {
    id: 'bid',
    testID: 'bidTag',
    price: quote.bid,
    tone: isStale ? 'textSecondary' : direction,
    dash: '1 3',
    pinned: true,
    filled: true,
    detail: timeLeft,
    tagHeight: TAG_HEIGHT + (timeLeft ? TIME_LEFT_HEIGHT : 0),
  };
  return hasAskLine ? [askLevel, bidLevel] : [bidLevel];
}
