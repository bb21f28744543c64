import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { radii, shadows, useTheme } from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/** Switches between views. With `floating` it is raised and as wide as its labels, for maps. */
export default function SegmentedControl({ options, value, onChange, label, floating = false }) {
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useWindowLayout();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[
        styles.track,
        floating && [styles.floating, shadows.floating],
        { backgroundColor: floating ? colors.card : colors.track },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isNarrow && styles.narrowSegment,
              !floating && (hasLargeText ? styles.proportional : styles.equal),
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <Text
              variant="strong"
              size={14}
              color={isSelected ? 'onPrimary' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 4, borderRadius: radii.pill },
  floating: { alignSelf: 'flex-start', flexShrink: 1 },
  segment: {
    minHeight: 36,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: radii.pill,
  },
  narrowSegment: { paddingHorizontal: 12 },
  equal: { flex: 1 },
  proportional: { flexGrow: 1 },
});
