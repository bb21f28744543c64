import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { radii, sizes, useTheme } from '../theme';
import Icon from './Icon';
import { useFills } from './Surface';
import Text from './Text';

/** A labelled pill input with its hint or error below. Other props, and `ref`, go to TextInput. */
export default function TextField({
  label,
  hideLabel = false,
  icon,
  error,
  hint,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors } = useTheme();
  const fills = useFills();
  const { hasLargeText } = useWindowLayout();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.primary : fills.controlBorder;

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          inputProps.multiline && styles.multilineBox,
          {
            backgroundColor: fills.control,
            borderColor: error ? colors.danger : restingBorderColor,
          },
        ]}
      >
        {icon && !hasLargeText && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { color: colors.text },
          ]}
          {...inputProps}
        />
      </View>
      {Boolean(error || hint) && (
        <Text
          variant="caption"
          role={error ? 'alert' : undefined}
          aria-live="polite"
          color={error ? 'danger' : undefined}
          style={styles.message}
        >
          {error || hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 17,
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
  multilineBox: { borderRadius: radii.card },
  // The box's border shows the focus, in place of an outline.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 10,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 96, paddingTop: 14, textAlignVertical: 'top' },
  message: { paddingHorizontal: 18 },
});
