import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import Chip from './Chip';
import ChipRow from './ChipRow';

/**
 * A radio group of pills.
 *
 * @param {object} props
 * @param {{ value: unknown, label: string, icon?: string, disabled?: boolean }[]} props.options
 * @param {string} props.label The group's accessible name.
 * @param {'fill' | 'wrap' | 'scroll'} [props.layout]
 */
export default function OptionGroup({ options, value, onChange, label, layout = 'fill' }) {
  const groupProps = { role: 'radiogroup', 'aria-label': label };
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      aria-checked={option.value === value}
      label={option.label}
      icon={option.icon}
      disabled={option.disabled}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

  if (layout === 'scroll') {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.scrollContent}
        {...groupProps}
      >
        {chips}
      </ScrollView>
    );
  }
  if (layout === 'wrap') {
    return (
      <View style={styles.wrap} {...groupProps}>
        {chips}
      </View>
    );
  }
  return <ChipRow {...groupProps}>{chips}</ChipRow>;
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // The pills scroll through the screen's gutter instead of being clipped by it.
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screenGutter },
  scrollContent: { gap: 8, paddingHorizontal: spacing.screenGutter },
});
