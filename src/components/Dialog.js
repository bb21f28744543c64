import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { radii, shadows, spacing, useTheme } from '../theme';
import IconHalo from './IconHalo';
import Surface from './Surface';
import Text from './Text';

/** A centred dialog. `onClose` runs on a tap outside it and on the system's back action. */
export default function Dialog({ animated = true, icon, tone, title, message, onClose, children }) {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animated ? 'fade' : 'none'}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Surface
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.dialog, shadows.floating]}
        >
          <ScrollView bounces={false} style={styles.scroll} contentContainerStyle={styles.content}>
            <View style={styles.heading}>
              {icon && (
                <View style={styles.icon}>
                  <IconHalo icon={icon} tone={tone} size={56} />
                </View>
              )}
              <Text variant="title" size={20} role="heading" align="center">
                {title}
              </Text>
              {Boolean(message) && (
                <Text color="textSecondary" align="center">
                  {message}
                </Text>
              )}
            </View>
            {children}
          </ScrollView>
        </Surface>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.screenGutter },
  dialog: { width: '100%', maxWidth: 350, maxHeight: '85%', borderRadius: radii.panel },
  // By default a ScrollView grows to the dialog's maximum height on a phone.
  scroll: { flexGrow: 0 },
  content: { gap: 6, padding: spacing.screenGutter, paddingTop: 24, paddingBottom: 12 },
  icon: { alignSelf: 'center' },
  heading: { gap: 10, marginBottom: 14 },
});
