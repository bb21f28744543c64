import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useTheme } from '../theme';

/** A full-screen view that ends above the keyboard. */
export default function KeyboardSafeView({ children }) {
  const { colors } = useTheme();
  // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.view, { backgroundColor: colors.background }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
