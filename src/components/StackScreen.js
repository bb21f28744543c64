import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';
import BackButton from './BackButton';
import KeyboardSafeView from './KeyboardSafeView';
import ScreenFooter from './ScreenFooter';
import Text from './Text';

/**
 * The layout of a pushed screen: a header with a back button, a scrolling body, and a `footer`
 * that stays above the keyboard. With `scroll={false}` the children fill the body, and a list
 * pads itself by useStackListStyle.
 */
export default function StackScreen({
  title,
  action,
  footer,
  scroll = true,
  hideBack = false,
  children,
}) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardSafeView>
      <View style={[styles.header, { marginTop: top }, hideBack && !title && styles.emptyHeader]}>
        <View style={styles.side}>{!hideBack && <BackButton />}</View>
        {Boolean(title) && (
          <Text
            variant="headline"
            role="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            style={styles.fill}
          >
            {title}
          </Text>
        )}
        <View style={styles.side}>{action}</View>
      </View>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && { paddingBottom: bottom + 16 }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {Boolean(footer) && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardSafeView>
  );
}

/** The content style of a list that fills a StackScreen and scrolls under the home indicator. */
export function useStackListStyle() {
  const { bottom } = useSafeAreaInsets();
  return { paddingHorizontal: spacing.screenGutter, paddingBottom: bottom + 16 };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    zIndex: 1,
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: spacing.tabGutter,
  },
  emptyHeader: { height: spacing.gap },
  side: { minWidth: sizes.touchTarget },
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingTop: 8,
    paddingBottom: 16,
    paddingHorizontal: spacing.screenGutter,
  },
});
