import { ScrollView, StyleSheet, View } from 'react-native';

import { useTabContentStyle } from '../hooks/useTabScreenInsets';
import { spacing, useTheme } from '../theme';
import TabHeader from './TabHeader';

/**
 * The layout of a tab. With `scroll={false}` the children fill the screen, under the header and the
 * tab bar, and pad themselves by useTabScreenInsets or useTabContentStyle.
 */
export default function TabScreen({ title, action, scroll = true, children }) {
  const { colors } = useTheme();
  const contentStyle = useTabContentStyle();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <TabHeader title={title} action={action} />
      {scroll ? (
        <ScrollView contentContainerStyle={[styles.content, contentStyle]}>{children}</ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, zIndex: 0 },
  content: { flexGrow: 1, gap: spacing.gap },
});
