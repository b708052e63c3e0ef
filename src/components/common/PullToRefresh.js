import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../../hooks/common/useTheme';

/** A list's `refreshControl`. It spins until the promise of `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...props }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.card}
    />
  );
}
