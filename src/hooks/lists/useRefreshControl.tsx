import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {useTheme} from '../../theme/ThemeProvider';

/**
 * Returns a `refreshControl` that spins only for a pull, not for a background refetch.
 * `topOffset` lowers the spinner of a scroll view that extends behind the status bar.
 */
export function useRefreshControl(refresh: () => Promise<unknown>, topOffset?: number) {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      progressViewOffset={topOffset}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
