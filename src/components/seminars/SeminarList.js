import { FlashList } from '@shopify/flash-list';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSeminars } from '../../hooks/seminars/useSeminars';
import { DEFAULT_SEMINAR_FILTER, filterSeminars } from '../../utils/seminars/seminars';
import { EmptyState } from '../common/EmptyState';
import { PullToRefresh } from '../common/PullToRefresh';
import { QueryBoundary } from '../common/QueryBoundary';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Text } from '../common/Text';
import { SeminarCard } from './SeminarCard';
import { SeminarFilters } from './SeminarFilters';

const skeleton = (
  <Skeleton className="gap-3 px-4">
    <SkeletonBlock className="h-11" />
    {Array.from({ length: 4 }, (_, index) => (
      <SkeletonBlock key={index} className="h-36" />
    ))}
  </Skeleton>
);

function FilteredSeminars({ seminars, onRefresh }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(DEFAULT_SEMINAR_FILTER);
  const matches = filterSeminars(seminars, filter);
  const lacksRegistrations =
    filter.scope === 'registered' && !seminars.some(({ registrationId }) => registrationId);

  return (
    <>
      <SeminarFilters seminars={seminars} filter={filter} onChange={setFilter} />
      {matches.length > 0 ? (
        <FlashList
          key={JSON.stringify(filter)}
          data={matches}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SeminarCard seminar={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<PullToRefresh onRefresh={onRefresh} />}
          ListFooterComponent={
            <Text variant="caption" tone="textSecondary" align="center" className="px-4 pb-6">
              {t('seminars.timeZoneHint')}
            </Text>
          }
        />
      ) : (
        <EmptyState
          icon={lacksRegistrations ? GraduationCap : SearchX}
          title={lacksRegistrations ? t('seminars.noRegistrations') : t('seminars.noMatches')}
          action={{
            label: t('seminars.showAll'),
            onPress: () => setFilter(DEFAULT_SEMINAR_FILTER),
          }}
        />
      )}
    </>
  );
}

export function SeminarList() {
  const { t } = useTranslation();
  const query = useSeminars();
  return (
    <QueryBoundary query={query} errorTitle={t('seminars.loadError')} skeleton={skeleton}>
      {(seminars) =>
        seminars.length > 0 ? (
          <FilteredSeminars seminars={seminars} onRefresh={query.refetch} />
        ) : (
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
        )
      }
    </QueryBoundary>
  );
}
