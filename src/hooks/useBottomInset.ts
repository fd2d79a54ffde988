import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

/** Returns the distance between the bottom edge and the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the space that content leaves for the home indicator and, on a tab, the tab bar. */
export function useBottomInset(): number {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const tabBarOffset = useTabBarOffset();
  return isInsideTabs ? tabBarOffset + sizes.tabBar + spacing.gap : tabBarOffset;
}
