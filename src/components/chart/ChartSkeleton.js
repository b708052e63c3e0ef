import { View } from 'react-native';

import { Skeleton } from '../common/Skeleton';

export function ChartSkeleton() {
  return (
    <View className="flex-1 justify-center overflow-hidden px-4">
      <Skeleton className="flex-row gap-2">
        {Array.from({ length: 22 }, (_, index) => (
          <View
            key={index}
            className="w-2 rounded-sm bg-border"
            style={{
              height: 50 + 22 * Math.cos(index * 1.7),
              marginTop: 70 + 60 * Math.sin(index / 2.6),
            }}
          />
        ))}
      </Skeleton>
    </View>
  );
}
