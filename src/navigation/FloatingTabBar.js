import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../components';
import { useTabBarOffset } from '../hooks/useTabScreenInsets';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { radii, shadows, sizes, spacing, useTheme } from '../theme';

const TAB_ICONS = {
  Map: 'map',
  Store: 'storefront',
  Wallet: 'wallet',
  Cars: 'car',
  Settings: 'settings',
};

const SIDE_MARGIN = 24;

export default function FloatingTabBar({ state, navigation }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { isNarrow } = useWindowLayout();
  const bottom = useTabBarOffset();
  const margin = isNarrow ? spacing.gap : SIDE_MARGIN;

  function selectTab(route) {
    // Lists scroll to the top on this event.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View style={[styles.bar, shadows.floating, { bottom, left: margin, right: margin }]}>
      <BlurView
        intensity={40}
        tint={isDark ? 'dark' : 'light'}
        style={[StyleSheet.absoluteFill, styles.frost]}
      />
      <View role="tablist" style={[styles.tabs, { backgroundColor: colors.tabBar }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const label = t(`common.tabs.${route.name}`);
          const icon = TAB_ICONS[route.name];
          const color = isSelected ? 'primary' : 'text';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={[styles.tab, isSelected && { backgroundColor: colors.tabBarSelected }]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              <Text
                variant="medium"
                size={11}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={isNarrow ? 1 : 1.2}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', height: sizes.tabBar, borderRadius: radii.pill },
  frost: { overflow: 'hidden', borderRadius: sizes.tabBar / 2 },
  tabs: { flex: 1, flexDirection: 'row', padding: 4, borderRadius: radii.pill },
  // Tabs are equal unless a long label needs more.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '17%',
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.pill,
  },
});
