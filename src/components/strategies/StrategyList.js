import { FlashList } from '@shopify/flash-list';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStrategies } from '../../hooks/strategies/useStrategies';
import { loadNextPage } from '../../services/cache/paging';
import { EmptyState } from '../common/EmptyState';
import { NextPageFooter } from '../common/NextPageFooter';
import { PullToRefresh } from '../common/PullToRefresh';
import { QueryBoundary } from '../common/QueryBoundary';
import { SectionHeader } from '../common/SectionHeader';
import { SegmentedControl } from '../common/SegmentedControl';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Text } from '../common/Text';
import { StrategyCard } from './StrategyCard';

const SORT_ORDERS = ['return', 'risk', 'followers'];

const skeleton = (
  <Skeleton className="gap-3 px-4">
    {Array.from({ length: 4 }, (_, index) => (
      <SkeletonBlock key={index} className="h-32" />
    ))}
  </Skeleton>
);

const hasReservation = (strategy) => Boolean(strategy.isFollowed || strategy.isStopping);

/** The user's strategies come first. If there are any, a header precedes each of the two groups. */
function StrategyRow({ strategies, index }) {
  const { t } = useTranslation();
  const strategy = strategies[index];
  const isFirstOfGroup =
    index === 0 || hasReservation(strategy) !== hasReservation(strategies[index - 1]);
  return (
    <>
      {hasReservation(strategies[0]) && isFirstOfGroup && (
        <SectionHeader
          title={hasReservation(strategy) ? t('strategies.followed') : t('strategies.others')}
          className="px-4"
        />
      )}
      <StrategyCard strategy={strategy} />
    </>
  );
}

export function StrategyList() {
  const { t } = useTranslation();
  const [sort, setSort] = useState(SORT_ORDERS[0]);
  const query = useStrategies(sort);

  function renderStrategies(strategies) {
    if (strategies.length === 0) {
      return (
        <EmptyState
          icon={UsersRound}
          title={t('strategies.emptyTitle')}
          message={t('strategies.emptyMessage')}
          action={{
            label: t('news.refresh'),
            loading: query.isFetching,
            onPress: () => query.refetch(),
          }}
        />
      );
    }
    return (
      <FlashList
        key={sort}
        data={strategies}
        keyExtractor={({ id }) => id}
        renderItem={({ index }) => <StrategyRow strategies={strategies} index={index} />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        onEndReached={() => loadNextPage(query)}
        ListFooterComponent={
          <>
            <NextPageFooter query={query} />
            <Text variant="caption" tone="textSecondary" className="px-4 pb-6">
              {t('strategies.pastPerformance')}
            </Text>
          </>
        }
      />
    );
  }

  return (
    <>
      <SegmentedControl
        options={SORT_ORDERS.map((value) => ({ value, label: t(`strategies.sorts.${value}`) }))}
        value={sort}
        onChange={setSort}
        className="mx-4 mb-3"
      />
      <QueryBoundary query={query} errorTitle={t('strategies.loadError')} skeleton={skeleton}>
        {renderStrategies}
      </QueryBoundary>
    </>
  );
}
