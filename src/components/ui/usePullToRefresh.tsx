import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** A list's `refreshControl`, which spins until `onRefresh` settles. */
export function usePullToRefresh(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const stop = (): void => setRefreshing(false);
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        onRefresh().then(stop, stop);
      }}
      tintColor={colors.brandInk}
      colors={[colors.brandInk]}
      progressBackgroundColor={colors.sheet}
    />
  );
}
