import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useTheme } from '../theme';
import Text from './Text';
import Wordmark from './Wordmark';

const FADE_HEIGHT = 24;

/** The frosted violet header of the tabs. Without a `title` it shows the wordmark. */
export default function TabHeader({ title, action }) {
  const { colors, isDark } = useTheme();
  const { top } = useSafeAreaInsets();
  const backdropHeight = top + sizes.header + spacing.gap;
  const frostHeight = backdropHeight - FADE_HEIGHT;

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <BlurView
        intensity={20}
        tint={isDark ? 'dark' : 'light'}
        style={[styles.backdrop, { height: frostHeight }]}
      />
      <LinearGradient
        colors={[colors.headerTop, colors.headerMiddle, colors.headerBottom]}
        locations={[0, frostHeight / backdropHeight, 1]}
        style={[styles.backdrop, { height: backdropHeight }]}
      />
      <View style={styles.bar}>
        {title ? (
          <Text variant="heading" role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        ) : (
          <Wordmark />
        )}
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  bar: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.gap,
    paddingHorizontal: spacing.tabGutter,
  },
  title: { flex: 1 },
});
