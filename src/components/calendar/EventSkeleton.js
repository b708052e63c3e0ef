import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../common/Skeleton';

export function EventSkeleton() {
  return (
    <Skeleton className="gap-3 px-4">
      <View className="flex-row items-center gap-3">
        <View className="h-11 w-11 rounded-full bg-border" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-5 w-3/4" />
          <SkeletonBlock className="h-3 w-1/2" />
        </View>
      </View>
      <SkeletonBlock className="h-6 w-3/5" />
      <SkeletonBlock className="h-20" />
    </Skeleton>
  );
}
