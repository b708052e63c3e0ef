import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useInstruments } from '../../hooks/market/useInstruments';
import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { selectInstruments } from '../../utils/market/symbols';
import { QueryBoundary } from '../common/QueryBoundary';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { RateCard } from './RateCard';

function RateCards({ instruments }) {
  useQuoteSubscription(instruments.map(({ symbol }) => symbol));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4"
    >
      {instruments.map((instrument) => (
        <RateCard key={instrument.symbol} instrument={instrument} />
      ))}
    </ScrollView>
  );
}

const skeleton = (
  <Skeleton className="flex-row gap-2 overflow-hidden px-4">
    {[0, 1, 2].map((index) => (
      <SkeletonBlock key={index} className="h-[84px] w-[140px]" />
    ))}
  </Skeleton>
);

/** A scrolling line of live rate cards, in the order of `symbols`. */
export function RateStrip({ symbols }) {
  const { t } = useTranslation();
  return (
    <QueryBoundary
      compact
      query={useInstruments()}
      errorTitle={t('markets.loadError')}
      skeleton={skeleton}
    >
      {(instruments) => <RateCards instruments={selectInstruments(instruments, symbols)} />}
    </QueryBoundary>
  );
}
