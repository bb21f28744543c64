import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import { useFills } from './Surface';

const FADE_HEIGHT = 12;
// With large text, a banner above the buttons can exceed this. The footer then scrolls.
const MAX_SHARE_OF_WINDOW = 0.4;

/** Holds a screen's actions above the home indicator. Without children it is only that inset. */
export default function ScreenFooter({ children }) {
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { background } = useFills();

  if (!children) {
    return <View style={{ height: bottom }} />;
  }
  return (
    <View style={{ paddingBottom: Math.max(bottom, 16) }}>
      <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.scroll, { maxHeight: height * MAX_SHARE_OF_WINDOW }]}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: 10, paddingTop: 4, paddingHorizontal: spacing.screenGutter },
  // Content that scrolls under the footer fades out instead of ending at a hard edge.
  fade: {
    position: 'absolute',
    top: -FADE_HEIGHT,
    left: 0,
    right: 0,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
