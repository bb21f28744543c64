import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

/** Holds a screen's actions above the home indicator. Without children it is only that inset. */
export default function ScreenFooter({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={
        children ? [styles.footer, { paddingBottom: Math.max(bottom, 16) }] : { height: bottom }
      }
    >
      {children || null}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 10, paddingTop: 8, paddingHorizontal: spacing.screenGutter },
});
