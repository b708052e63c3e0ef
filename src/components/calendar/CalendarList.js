import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemindedEventIds } from '../../hooks/useAlerts';
import { useNow } from '../../hooks/useClock';
import { buildCalendarRows, findInitialRowIndex } from '../../utils/calendarDays';
import { Notice } from '../common/Notice';
import { PullToRefresh } from '../common/PullToRefresh';
import { ListSkeleton } from '../common/Skeleton';
import { CalendarRow } from './CalendarRow';

function NextPageFooter({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (!query.isFetchNextPageError || query.isFetching) {
    return <ListSkeleton rowCount={2} className="px-4" />;
  }
  return (
    <Notice
      tint="negative"
      message={t('calendar.moreError')}
      action={{ label: t('common.retry'), onPress: () => query.fetchNextPage() }}
      className="mx-4 mb-3"
    />
  );
}

/** The events of a `useEvents` query by day. It opens at the present. */
export function CalendarList({ query, days: { firstDay, lastDay }, emptyState }) {
  const now = useNow();
  const remindedEventIds = useRemindedEventIds();
  const rows = useMemo(
    () => buildCalendarRows(query.data, { firstDay, lastDay }, now),
    [query.data, firstDay, lastDay, now],
  );
  const [initialRowIndex] = useState(() => findInitialRowIndex(rows, now));
  if (rows.length === 0) return emptyState;

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => (
        <CalendarRow row={item} now={now} hasReminder={remindedEventIds.has(item.key)} />
      )}
      stickyHeaderIndices={rows.flatMap((row, index) => (row.type === 'day' ? [index] : []))}
      initialScrollIndex={initialRowIndex || undefined}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      ListFooterComponent={<NextPageFooter query={query} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
    />
  );
}
