import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { brandColors, radii, shadows, useTheme } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const DEFAULT_ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
  offline: 'cloud-offline-outline',
};

function getPalette(tone, { colors, tones }) {
  if (tone === 'offline') {
    return {
      background: brandColors.violet,
      foreground: brandColors.white,
      text: brandColors.white,
      action: 'rgba(255, 255, 255, 0.2)',
    };
  }
  return { ...tones[tone === 'info' ? 'primary' : tone], text: colors.text, action: colors.card };
}

/** A notice with an optional action. `tone` is a key of DEFAULT_ICONS. */
export default function Banner({
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  floating = false,
  style,
}) {
  const palette = getPalette(tone, useTheme());
  const { hasLargeText } = useWindowLayout();
  return (
    <View
      style={[
        styles.banner,
        floating && shadows.floating,
        { backgroundColor: palette.background },
        style,
      ]}
    >
      <View
        accessible
        role="alert"
        aria-live="polite"
        style={[styles.notice, hasLargeText && styles.fullWidth]}
      >
        {!hasLargeText && <Icon name={icon} color={palette.foreground} />}
        <View style={styles.texts}>
          {Boolean(title) && (
            <Text variant="strong" color={palette.foreground}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text variant="caption" color={palette.text}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {Boolean(actionLabel) && (
        <Touchable
          hitSlop={6}
          onPress={onAction}
          style={[styles.action, { backgroundColor: palette.action }]}
        >
          <Text variant="captionStrong" color={palette.foreground}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.tile,
  },
  // The action wraps below the notice when it would leave the notice less than its basis.
  notice: { flexGrow: 1, flexBasis: 160, flexDirection: 'row', alignItems: 'center', gap: 10 },
  fullWidth: { flexBasis: '100%' },
  texts: { flex: 1, gap: 1 },
  action: {
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
});
