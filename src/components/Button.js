import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { radii, sizes, stateStyles, useTheme } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  outline: { fill: 'transparent', border: 'primary', content: 'primary' },
  text: { fill: 'transparent', border: 'transparent', content: 'primary' },
  muted: { fill: 'transparent', border: 'transparent', content: 'textSecondary' },
  danger: { fill: 'danger', border: 'danger', content: 'onDanger' },
};

// The title of a disabled button often gives the reason, so it keeps its contrast.
const DISABLED_FILLED = { fill: 'track', border: 'track', content: 'textSecondary' };

/**
 * A pill button. It shows progress and ignores presses while `loading` is true, and until the
 * promise that `onPress` returns has settled.
 */
export default function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { getColor } = useTheme();
  const { hasLargeText } = useWindowLayout();
  const [isPending, setIsPending] = useState(false);
  const isBusy = loading || isPending;
  const isFilled = VARIANTS[variant].fill !== 'transparent';
  const { fill, border, content } = disabled && isFilled ? DISABLED_FILLED : VARIANTS[variant];

  async function handlePress() {
    const result = onPress();
    if (typeof result?.then !== 'function') {
      return;
    }
    setIsPending(true);
    try {
      await result;
    } finally {
      setIsPending(false);
    }
  }

  return (
    <Touchable
      aria-label={title}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => {
        handlePress();
      }}
      style={[
        styles.button,
        border === 'transparent' && styles.borderless,
        { backgroundColor: getColor(fill), borderColor: getColor(border) },
        disabled && !isFilled && stateStyles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && !hasLargeText && <Icon name={icon} size={19} color={content} />}
        <Text variant="button" color={content} align="center" style={styles.title}>
          {title}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={getColor(content)} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 1.5,
    // A pill on one line; a title on two lines stays clear of the corners.
    borderRadius: radii.panel,
  },
  borderless: { minHeight: sizes.touchTarget },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 7 },
  title: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
