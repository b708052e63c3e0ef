import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** One grey shape of a Skeleton; `className` gives its size. */
export function SkeletonBlock({ className }) {
  return <View className={`rounded-lg bg-border ${className}`} />;
}

/** Pulses the shapes of content that is loading. */
export function Skeleton({ children, className = '' }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.8);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

/** The skeleton of rows that have an icon, two lines and a value. */
export function ListSkeleton({ rowCount = 6, className = '' }) {
  return (
    <Skeleton className={className}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-[72px] flex-row items-center gap-3">
          <View className="h-9 w-9 rounded-full bg-border" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5 w-3/5" />
            <SkeletonBlock className="h-3 w-2/5" />
          </View>
          <SkeletonBlock className="h-8 w-20" />
        </View>
      ))}
    </Skeleton>
  );
}
