import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useTheme } from '@/theme/useTheme';

/** Pull to refresh, spinning until the promise settles. Browsers have no such gesture. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  const stop = () => setRefreshing(false);
  return (
    <RefreshControl
      refreshing={refreshing}
      tintColor={colors.brand}
      colors={[colors.brand]}
      onRefresh={() => {
        setRefreshing(true);
        onRefresh().then(stop, stop);
      }}
    />
  );
}
