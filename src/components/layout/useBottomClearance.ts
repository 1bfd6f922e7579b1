import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../theme/metrics';

/** Returns the distance from the bottom of the window to the bottom of the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

/** Returns the bottom padding that keeps content clear of the home indicator and any tab bar. */
export function useBottomClearance(): number {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return useTabBarOffset() + (hasTabBar ? SIZES.tabBar + SPACING.md : SPACING.xs);
}
