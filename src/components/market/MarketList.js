import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { queryClient } from '../../services/cache/queryClient';
import { PullToRefresh } from '../common/PullToRefresh';
import { Text } from '../common/Text';
import { MarketRow, useRowLayout } from './MarketRow';

function ColumnTitle({ title, align }) {
  return (
    <Text variant="micro" tone="textSecondary" align={align} numberOfLines={1} className="flex-1">
      {title}
    </Text>
  );
}

function ColumnTitles() {
  const { t } = useTranslation();
  const { priceColumnsWidth } = useRowLayout();
  return (
    <View aria-hidden className="flex-row pb-1 pe-12 ps-4 pt-3">
      <ColumnTitle title={t('markets.instrument')} />
      <View className="flex-row" style={{ width: priceColumnsWidth }}>
        <ColumnTitle title={t('markets.bid')} align="center" />
        <ColumnTitle title={t('markets.ask')} align="center" />
      </View>
    </View>
  );
}

/** Live rows of `instruments`, each ending in `renderAction(symbol)`. */
export function MarketList({ instruments, renderAction }) {
  useQuoteSubscription(instruments.map(({ symbol }) => symbol));
  return (
    <>
      <ColumnTitles />
      <FlashList
        data={instruments}
        keyExtractor={({ symbol }) => symbol}
        renderItem={({ item }) => <MarketRow instrument={item} renderAction={renderAction} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={<PullToRefresh onRefresh={() => queryClient.invalidateQueries()} />}
      />
    </>
  );
}
