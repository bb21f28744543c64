import { StyleSheet } from 'react-native';

import { radii, sizes, stateStyles, useTheme } from '../theme';
import Icon from './Icon';
import { useFills } from './Surface';
import Text from './Text';
import Touchable from './Touchable';

/** An option pill. Alone it is a button; OptionGroup makes it a radio. */
export default function Chip({
  label,
  icon,
  selected = false,
  disabled,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const fills = useFills();
  const contentColor = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.chip,
        selected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: fills.control, borderColor: fills.controlBorder },
        disabled && stateStyles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={17} color={contentColor} />}
      <Text variant="strong" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: radii.panel,
  },
  label: { flexShrink: 1 },
});
