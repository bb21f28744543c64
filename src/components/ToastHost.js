import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useVisibleToast } from '../context/ToastContext';
import { useAnimation } from '../hooks/useAnimation';
import { radii, shadows, spacing, useTheme } from '../theme';
import IconHalo from './IconHalo';
import Text from './Text';

const DEFAULT_ICONS = {
  success: 'checkmark',
  info: 'information',
  warning: 'warning',
  danger: 'alert',
};

function createEntrance(value) {
  return Animated.timing(value, { toValue: 1, duration: 220, useNativeDriver: true });
}

function Toast({ message, tone, icon }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const translateY = useAnimation(createEntrance).interpolate({
    inputRange: [0, 1],
    outputRange: [-top - 80, 0],
  });
  return (
    <Animated.View
      accessible
      role="status"
      style={[
        styles.toast,
        shadows.floating,
        { top: top + 4, backgroundColor: colors.toast, transform: [{ translateY }] },
      ]}
    >
      <IconHalo
        icon={icon ?? DEFAULT_ICONS[tone]}
        tone={tone === 'info' ? 'primary' : tone}
        size={34}
      />
      <Text variant="medium" color="onToast" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

/** Draws the toast requested through useToast. Touches pass through it. */
export default function ToastHost() {
  const toast = useVisibleToast();
  return toast && <Toast key={toast.message} {...toast} />;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gap,
    right: spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 9,
    paddingRight: 18,
    borderRadius: radii.panel,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
