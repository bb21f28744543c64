import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, sizes, spacing, useTheme } from '../theme';
import BackButton from './BackButton';
import KeyboardSafeView from './KeyboardSafeView';
import ScreenFooter from './ScreenFooter';
import Surface from './Surface';

const MIN_MAP_HEIGHT_BELOW_HEADER = 88;

/**
 * A `map` above a panel that is as tall as its children and scrolls when they do not fit. The map
 * extends under the panel's rounded corners by `radii.panel`. `action` is at the top right, and
 * `mapAction` at the map's bottom right.
 */
export default function MapPanelScreen({ map, action, mapAction, footer, children }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardSafeView>
      <View style={[styles.header, { top }]}>
        <BackButton />
        {action}
      </View>
      <View
        style={[styles.mapArea, { minHeight: top + sizes.header + MIN_MAP_HEIGHT_BELOW_HEADER }]}
      >
        <View style={styles.map}>{map}</View>
        <LinearGradient
          colors={[`${colors.background}F2`, `${colors.background}CC`, `${colors.background}00`]}
          style={[styles.statusBarScrim, { height: top * 1.6 }]}
        />
        <View style={styles.mapAction}>{mapAction}</View>
      </View>
      <Surface style={[styles.panel, shadows.floating]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <ScreenFooter>{footer}</ScreenFooter>
      </Surface>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: spacing.tabGutter,
    right: spacing.tabGutter,
    zIndex: 1,
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  mapArea: { flex: 1 },
  map: { flex: 1, marginBottom: -radii.panel },
  // Keeps the status bar legible over any map.
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  mapAction: { position: 'absolute', right: spacing.tabGutter, bottom: 14 },
  panel: {
    flexShrink: 1,
    paddingTop: 12,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  scroll: { flexGrow: 0 },
  content: {
    gap: spacing.gap,
    paddingTop: 10,
    paddingBottom: spacing.gap,
    paddingHorizontal: spacing.screenGutter,
  },
});
