import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useInstruments } from '../../hooks/market/useInstruments';
import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { selectInstruments } from '../../utils/market/symbols';
import { QueryBoundary } from '../common/QueryBoundary';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { RateCard } from './RateCard';

const CONTENT_STYLE = { paddingHorizontal: 16 };

const renderCard = ({ item }) => <RateCard instrument={item} />;
const CardGap = () => <View className="w-2" />;

function RateCards({ instruments }) {
  useQuoteSubscription(instruments.map(({ symbol }) => symbol));
  return (
    <FlatList
      horizontal
      data={instruments}
      keyExtractor={({ symbol }) => symbol}
      renderItem={renderCard}
      ItemSeparatorComponent={CardGap}
      initialNumToRender={4}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={CONTENT_STYLE}
    />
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
      inline
      query={useInstruments()}
      errorTitle={t('markets.loadError')}
      skeleton={skeleton}
    >
      {(instruments) => <RateCards instruments={selectInstruments(instruments, symbols)} />}
    </QueryBoundary>
  );
}
