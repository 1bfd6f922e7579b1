import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../theme/theme';
import { showError } from '../feedback/toast';

/** Returns the `refreshControl` of a scroll view, which spins until `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textSecondary}
      onRefresh={() => {
        setIsRefreshing(true);
        onRefresh()
          .catch(showError)
          .finally(() => setIsRefreshing(false));
      }}
    />
  );
}
