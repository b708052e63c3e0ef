import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/common/useClock';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useTypicalMoves } from '../../hooks/releases/useTypicalMoves';
import { loadNextPage } from '../../services/cache/paging';
import {
  buildCalendarRows,
  findDayRowIndex,
  findInitialRowIndex,
} from '../../utils/calendar/calendarDays';
import { HIGH_IMPACT } from '../../utils/releases/releases';
import { EmptyState } from '../common/EmptyState';
import { NextPageFooter } from '../common/NextPageFooter';
import { PullToRefresh } from '../common/PullToRefresh';
import { QueryBoundary } from '../common/QueryBoundary';
import { CalendarEmptyState } from './CalendarEmptyState';
import { CalendarRow } from './CalendarRow';

function CalendarRows({ ref, query, filter, days: { firstDay, lastDay }, onTopDayChange }) {
  const now = useNow();
  const listRef = useRef(null);
  // A scroll to one of the last days stops short of it, and must not select an earlier one.
  const isUserScroll = useRef(false);
  const rows = useMemo(
    () => buildCalendarRows(query.data, { firstDay, lastDay }, now),
    [query.data, firstDay, lastDay, now],
  );
  const typicalMoves = useTypicalMoves(
    rows.filter((row) => row.isLead && row.event.impact === HIGH_IMPACT).map((row) => row.event),
  );
  const [initialRowIndex] = useState(() => findInitialRowIndex(rows, now));
  useImperativeHandle(ref, () => ({
    scrollToDay(day) {
      isUserScroll.current = false;
      listRef.current?.scrollToIndex({ index: findDayRowIndex(rows, day) });
    },
  }));
  if (rows.length === 0) return <CalendarEmptyState filter={filter} />;

  function handleScroll() {
    const topRow = isUserScroll.current && rows[listRef.current.getFirstVisibleIndex()];
    if (topRow) onTopDayChange(topRow.day);
  }

  return (
    <FlashList
      ref={listRef}
      testID="calendar-list"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => (
        <CalendarRow row={item} now={now} typicalPips={typicalMoves[item.key]?.pips} />
      )}
      stickyHeaderIndices={rows.flatMap((row, index) => (row.type === 'day' ? [index] : []))}
      initialScrollIndex={initialRowIndex || undefined}
      onScroll={handleScroll}
      onScrollBeginDrag={() => {
        isUserScroll.current = true;
      }}
      onEndReached={() => loadNextPage(query)}
      ListFooterComponent={<NextPageFooter query={query} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
    />
  );
}

/** The events of `query` by day, opened at the present. `ref` gets `scrollToDay(day)`. */
export function CalendarList(props) {
  const { t } = useTranslation();
  const { query } = props;
  const isOffline = useIsOffline();
  if (isOffline && !query.data) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('calendar.notStored')}
        message={t('calendar.notStoredMessage')}
        action={{
          label: t('common.retry'),
          loading: query.isFetching,
          onPress: () => query.refetch(),
        }}
      />
    );
  }
  return (
    <QueryBoundary query={query} errorTitle={t('calendar.loadError')}>
      {() => <CalendarRows {...props} />}
    </QueryBoundary>
  );
}
