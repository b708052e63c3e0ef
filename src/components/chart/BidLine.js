import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '../../constants/time';
import { useNow } from '../../hooks/common/useClock';
import { useIsStale, useQuote } from '../../hooks/market/useQuotes';
import { formatTimeLeft } from '../../i18n/candleTimes';
import { ChartText } from './ChartText';
import { PriceLine, TAG_HEIGHT } from './PriceLine';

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

/** The live bid, coloured by its direction from `openPrice`, with the time left to `candleEnd`. */
export function BidLine({ instrument, geometry, openPrice, candleEnd, hasAskLine = false }) {
  const { t } = useTranslation();
  const quote = useQuote(instrument.symbol);
  const isStale = useIsStale(quote);
  const timeLeft = useMemo(() => candleEnd && <TimeLeft endTime={candleEnd} />, [candleEnd]);
  if (!quote) return null;
  const direction = quote.bid >= openPrice ? 'positive' : 'negative';
  const lineProps = { geometry, instrument, dash: '1 3' };
  return (
    <>
      {hasAskLine && (
        <PriceLine
          {...lineProps}
          testID="askTag"
          price={quote.ask}
          tone="textSecondary"
          name={t('markets.ask')}
          // The spread is usually thinner than a tag, so the bid's tag would cover this one.
          tagRise={Math.max(
            0,
            Math.round(TAG_HEIGHT - geometry.getY(quote.bid) + geometry.getY(quote.ask)),
          )}
        />
      )}
      <PriceLine
        {...lineProps}
        pinned
        filled
        testID="bidTag"
        price={quote.bid}
        tone={isStale ? 'textSecondary' : direction}
        detail={timeLeft}
      />
    </>
  );
}
