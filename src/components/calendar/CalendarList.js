import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';

import { useRemindedEventIds } from '../../hooks/alerts/useAlerts';
import { useNow } from '../../hooks/common/useClock';
import { loadNextPage } from '../../services/cache/paging';
import { buildCalendarRows, findInitialRowIndex } from '../../utils/calendar/calendarDays';
import { NextPageFooter } from '../common/NextPageFooter';
import { PullToRefresh } from '../common/PullToRefresh';
import { CalendarRow } from './CalendarRow';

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
      onEndReached={() => loadNextPage(query)}
      ListFooterComponent={<NextPageFooter query={query} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
    />
  );
}
