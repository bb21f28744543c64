import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { spacing, stateStyles, useTheme } from '../theme';
import Icon from './Icon';
import IconHalo from './IconHalo';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A row of a ListGroup. With `onPress` it is a button with a chevron, and with `checked` as well it
 * is a radio with a tick. `left` replaces the icon, `badge` follows the value, and `right` is a
 * control at the end. With large text the icon is left out, and the value and badge move below.
 */
export default function ListRow({
  icon,
  tone = 'primary',
  left,
  title,
  titleLineCount,
  subtitle,
  subtitleLineCount,
  value,
  valueColor,
  badge,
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
  const { isNarrow, hasLargeText } = useWindowLayout();
  const Container = onPress ? Touchable : View;
  const pressableProps = onPress && {
    onPress,
    disabled: disabled || loading,
    'aria-busy': loading,
  };
  // A row with custom content on the right is named by its children instead.
  const label = right || badge ? undefined : [title, subtitle, value].filter(Boolean).join(', ');
  const radioProps = checked !== undefined && { role: 'radio', 'aria-checked': checked };

  return (
    <Container
      style={[styles.row, isNarrow && styles.narrowRow, disabled && stateStyles.disabled, style]}
      aria-label={onPress && label}
      {...pressableProps}
      {...radioProps}
      {...containerProps}
    >
      {!hasLargeText &&
        (left ?? (icon && <IconHalo icon={icon} tone={destructive ? 'danger' : tone} />))}
      <View style={styles.body}>
        <View style={[styles.texts, hasLargeText && styles.fullWidth]}>
          <Text
            variant="medium"
            color={destructive ? 'danger' : 'text'}
            numberOfLines={titleLineCount}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="strong" color={valueColor} style={styles.value}>
            {value}
          </Text>
        )}
        {badge}
      </View>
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
  narrowRow: { gap: 8, paddingHorizontal: 12 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  // The value and the badge wrap below the texts when they would leave them less than this basis.
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 96, gap: 1 },
  fullWidth: { flexBasis: '100%' },
  value: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
});
