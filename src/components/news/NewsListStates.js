import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../common/EmptyState';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

export function NewsSkeleton({ rowCount = 5 }) {
  return (
    <Skeleton className="px-4">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="gap-2.5 py-4">
          <SkeletonBlock className="h-5 w-1/3" />
          <SkeletonBlock className="h-4 w-11/12" />
          <SkeletonBlock className="h-3 w-full" />
          <SkeletonBlock className="h-3 w-3/5" />
        </View>
      ))}
    </Skeleton>
  );
}

export function NoNews({ query, compact }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      compact={compact}
      icon={Newspaper}
      title={t('news.empty')}
      message={t('news.emptyMessage')}
      action={{
        label: t('news.refresh'),
        loading: query.isFetching,
        onPress: () => query.refetch(),
      }}
    />
  );
}
