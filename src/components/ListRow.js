import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, stateStyles, useTheme } from '../theme';
import Icon from './Icon';
import IconHalo from './IconHalo';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A row of a ListGroup. With `onPress` it is a button with a chevron, and with `checked` as well it
 * is a radio with a tick. `left` replaces the icon and `right` follows the value.
 */
export default function ListRow({
  icon,
  tone = 'primary',
  left,
  title,
  subtitle,
  value,
  valueColor,
  right,
  onPress,
  checked,
  destructive = false,
  loading = false,
  disabled = false,
  chevron = Boolean(onPress) && checked === undefined && !destructive,
  style,
  ...containerProps
}) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  const pressableProps = onPress && {
    onPress,
    disabled: disabled || loading,
    'aria-busy': loading,
  };
  // A row with custom content on the right is named by its children instead.
  const label = right ? undefined : [title, subtitle, value].filter(Boolean).join(', ');
  const radioProps = checked !== undefined && { role: 'radio', 'aria-checked': checked };

  return (
    <Container
      style={[styles.row, disabled && stateStyles.disabled, style]}
      aria-label={onPress && label}
      {...pressableProps}
      {...radioProps}
      {...containerProps}
    >
      {left ?? (icon && <IconHalo icon={icon} tone={destructive ? 'danger' : tone} />)}
      <View style={styles.texts}>
        <Text variant="medium" color={destructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </View>
      {value !== undefined && (
        <Text variant="strong" color={valueColor} align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {right}
      {checked !== undefined && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={checked ? 'primary' : 'textSecondary'}
        />
      )}
      {loading && <ActivityIndicator aria-hidden color={colors.primary} />}
      {chevron && !loading && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '45%', fontVariant: ['tabular-nums'] },
});
