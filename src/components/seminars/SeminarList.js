import { FlashList } from '@shopify/flash-list';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSeminars } from '../../hooks/seminars/useSeminars';
import { loadNextPage } from '../../services/cache/paging';
import { countSelectedOptions, DEFAULT_SEMINAR_FILTER } from '../../utils/seminars/seminars';
import { EmptyState } from '../common/EmptyState';
import { NextPageFooter } from '../common/NextPageFooter';
import { PullToRefresh } from '../common/PullToRefresh';
import { QueryBoundary } from '../common/QueryBoundary';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Text } from '../common/Text';
import { SeminarCard } from './SeminarCard';
import { SeminarFilters } from './SeminarFilters';

const skeleton = (
  <Skeleton className="gap-3 px-4">
    {Array.from({ length: 4 }, (_, index) => (
      <SkeletonBlock key={index} className="h-36" />
    ))}
  </Skeleton>
);

function EmptySeminarList({ query, filter, onClearFilter }) {
  const { t } = useTranslation();
  const scope = countSelectedOptions(filter) === 0 ? filter.scope : null;
  if (scope === 'all') {
    return (
      <EmptyState
        icon={GraduationCap}
        title={t('seminars.emptyTitle')}
        message={t('seminars.emptyMessage')}
        action={{
          label: t('news.refresh'),
          loading: query.isFetching,
          onPress: () => query.refetch(),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={scope === 'registered' ? GraduationCap : SearchX}
      title={scope === 'registered' ? t('seminars.noRegistrations') : t('seminars.noMatches')}
      action={{ label: t('seminars.showAll'), onPress: onClearFilter }}
    />
  );
}

export function SeminarList() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(DEFAULT_SEMINAR_FILTER);
  const query = useSeminars(filter);

  function renderSeminars(seminars) {
    if (seminars.length === 0) {
      const clearFilter = () => setFilter(DEFAULT_SEMINAR_FILTER);
      return <EmptySeminarList query={query} filter={filter} onClearFilter={clearFilter} />;
    }
    return (
      <FlashList
        key={JSON.stringify(filter)}
        data={seminars}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SeminarCard seminar={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        onEndReached={() => loadNextPage(query)}
        ListFooterComponent={
          <>
            <NextPageFooter query={query} />
            <Text variant="caption" tone="textSecondary" align="center" className="px-4 pb-6">
              {t('seminars.timeZoneHint')}
            </Text>
          </>
        }
      />
    );
  }

  return (
    <>
      <SeminarFilters filter={filter} onChange={setFilter} />
      <QueryBoundary query={query} errorTitle={t('seminars.loadError')} skeleton={skeleton}>
        {renderSeminars}
      </QueryBoundary>
    </>
  );
}
