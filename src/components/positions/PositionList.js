import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsReadingOld } from '../../hooks/positions/usePositions';
import { formatDate } from '../../i18n/dates';
import { ExpandableList } from '../common/ExpandableList';
import { QueryBoundary } from '../common/QueryBoundary';
import { SectionHeader } from '../common/SectionHeader';
import { ListSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { PositionRow } from './PositionRow';

const PAGE_SIZE = 10;

function Positions({ page: { account, isReported }, valuations, isOld }) {
  const { t } = useTranslation();
  const isUnsupported = Boolean(account.readAt) && !isReported;
  const emptyState = (isReported && 'none') || (isUnsupported ? 'unsupported' : 'unread');
  return (
    <>
      <ExpandableList
        items={valuations}
        pageSize={PAGE_SIZE}
        renderItem={(valuation) => (
          <PositionRow key={valuation.position.id} valuation={valuation} isOld={isOld} />
        )}
      />
      {valuations.length === 0 && (
        <Text variant="secondary" tone="textSecondary">
          {t(`positions.emptyStates.${emptyState}`)}
        </Text>
      )}
    </>
  );
}

/** `query` is from usePositions, and `valuations` from its data. */
export function PositionList({ query, valuations }) {
  const { t } = useTranslation();
  const readAt = query.data?.account.readAt;
  const isOld = useIsReadingOld({ readAt });
  const time = readAt && formatDate(readAt, isOld ? 'dayMonthTime' : 'clockTime');
  return (
    <View className="-mt-2">
      <SectionHeader title={t('positions.title')} detail={time && t('positions.asOf', { time })} />
      <QueryBoundary
        inline
        query={query}
        errorTitle={t('positions.loadError')}
        skeleton={<ListSkeleton rowCount={1} />}
      >
        {(page) => <Positions page={page} valuations={valuations} isOld={isOld} />}
      </QueryBoundary>
    </View>
  );
}
