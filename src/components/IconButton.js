import { StyleSheet } from 'react-native';

import { radii, shadows, sizes, stateStyles, useTheme } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** A round button. `label` is its accessible name; `variant` is 'raised' or 'plain'. */
export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color,
  disabled,
  style,
}) {
  const { colors } = useTheme();
  const isRaised = variant === 'raised';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        isRaised && [shadows.floating, { backgroundColor: colors.card }],
        disabled && stateStyles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={22} color={color ?? (isRaised ? 'primary' : 'textSecondary')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
