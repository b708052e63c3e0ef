import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsReadingOld } from '../../hooks/positions/usePositions';
import { formatDate } from '../../i18n/dates';
import { Button } from '../common/Button';
import { QueryBoundary } from '../common/QueryBoundary';
import { SectionHeader } from '../common/SectionHeader';
import { ListSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { PositionRow } from './PositionRow';

const PAGE_SIZE = 10;

function Positions({ page: { account, isReported }, valuations }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const isOld = useIsReadingOld(account);
  const time = account.readAt && formatDate(account.readAt, isOld ? 'dayMonthTime' : 'clockTime');
  const isUnsupported = Boolean(account.readAt) && !isReported;
  const emptyState = (isReported && 'none') || (isUnsupported ? 'unsupported' : 'unread');
  return (
    <View className="-mt-2">
      <SectionHeader title={t('positions.title')} detail={time && t('positions.asOf', { time })} />
      {valuations.slice(0, rowCount).map((valuation) => (
        <PositionRow key={valuation.position.id} valuation={valuation} isOld={isOld} />
      ))}
      {valuations.length === 0 && (
        <Text variant="secondary" tone="textSecondary">
          {t(`positions.emptyStates.${emptyState}`)}
        </Text>
      )}
      {valuations.length > rowCount && (
        <Button
          variant="plain"
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

/** `query` is from usePositions, and `valuations` from its data. */
export function PositionList({ query, valuations }) {
  const { t } = useTranslation();
  return (
    <QueryBoundary
      compact
      query={query}
      errorTitle={t('positions.loadError')}
      skeleton={<ListSkeleton rowCount={1} />}
    >
      {(page) => <Positions page={page} valuations={valuations} />}
    </QueryBoundary>
  );
}
