import { Skeleton, SkeletonBlock } from '../common/Skeleton';

export function EventSkeleton() {
  return (
    <Skeleton className="gap-3 px-4">
      <SkeletonBlock className="h-44" />
      <SkeletonBlock className="h-5 w-2/5" />
      <SkeletonBlock className="h-9" />
      <SkeletonBlock className="h-9" />
      <SkeletonBlock className="h-9" />
    </Skeleton>
  );
}
