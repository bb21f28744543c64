import { StyleSheet, View } from 'react-native';

import { radii, shadows, useTheme } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A small raised pill for headers and maps. With `onPress` it is a button. */
export default function FloatingPill({
  icon,
  label,
  accessibilityLabel = label,
  color,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={accessibilityLabel}
      hitSlop={4}
      onPress={onPress}
      style={[styles.pill, shadows.floating, { backgroundColor: colors.card }, style]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="strong" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: radii.pill,
  },
});
