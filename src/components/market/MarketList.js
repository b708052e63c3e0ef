import { FlashList } from '@shopify/flash-list';

import { useChangeSort } from '../../hooks/market/useChangeSort';
import { useDayRangeSubscription } from '../../hooks/market/useDayRange';
import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { queryClient } from '../../services/cache/queryClient';
import { PullToRefresh } from '../common/PullToRefresh';
import { ColumnTitles } from './ColumnTitles';
import { MarketRow } from './MarketRow';

/** Live rows of `instruments`, each ending in `renderAction(symbol)`. `header` scrolls with them. */
export function MarketList({ instruments, renderAction, header, emptyState }) {
  const { sortedInstruments, ...sort } = useChangeSort(instruments);
  useQuoteSubscription(instruments.map(({ symbol }) => symbol));
  useDayRangeSubscription();

  function refreshList() {
    sort.setOrder(sort.order);
    return queryClient.invalidateQueries();
  }

  return (
    <FlashList
      data={sortedInstruments}
      keyExtractor={({ symbol }) => symbol}
      renderItem={({ item }) => <MarketRow instrument={item} renderAction={renderAction} />}
      ListHeaderComponent={
        <>
          {header}
          {instruments.length > 0 && <ColumnTitles {...sort} />}
        </>
      }
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={refreshList} />}
    />
  );
}
