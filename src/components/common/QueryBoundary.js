import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/errors';
import { EmptyState } from './EmptyState';
import { RetryNotice } from './RetryNotice';
import { ListSkeleton } from './Skeleton';

/**
 * Owns a query's loading, error and retry. Data, even cached data whose refresh failed, goes to
 * the `children` function. `errorTitle` says what could not be loaded. An `inline` error is one
 * row, for a section among others that may fail too.
 */
export function QueryBoundary({
  query,
  errorTitle,
  skeleton = <ListSkeleton className="px-4" />,
  compact,
  inline,
  children,
}) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return skeleton;
  if (inline) return <RetryNotice query={query} message={errorTitle} />;
  return (
    <EmptyState
      compact={compact}
      icon={CloudOff}
      title={errorTitle}
      message={getErrorMessage(query.error)}
      action={{
        label: t('common.retry'),
        icon: RotateCw,
        loading: query.isFetching,
        onPress: () => query.refetch(),
      }}
    />
  );
}
