import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

/** Returns the distance from the screen's bottom edge to the floating tab bar. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, spacing.tabGutter);
}

/** Returns the space that content must leave for the frosted header and the floating tab bar. */
export function useTabScreenInsets() {
  const { top } = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  return {
    top: top + sizes.header + spacing.gap,
    bottom: tabBarOffset + sizes.tabBar + spacing.gap,
  };
}

/** Returns the content container style of a list that fills a tab screen. */
export function useTabContentStyle() {
  const { top, bottom } = useTabScreenInsets();
  return { paddingTop: top, paddingBottom: bottom, paddingHorizontal: spacing.tabGutter };
}
