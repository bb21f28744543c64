import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { radii } from '../theme';
import { useFills } from './Surface';
import Text from './Text';

/** A row of tiles, one for each `{ value, label }` of `items`. */
export default function StatStrip({ items }) {
  const fills = useFills();
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={[styles.strip, hasLargeText && styles.stacked]}>
      {items.map(({ value, label }) => (
        <View
          key={label}
          accessible
          style={[styles.tile, !hasLargeText && styles.column, { backgroundColor: fills.group }]}
        >
          <Text variant="headline" align="center">
            {value}
          </Text>
          <Text variant="caption" size={12} align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 8 },
  stacked: { flexDirection: 'column' },
  column: { flex: 1 },
  tile: { gap: 2, paddingHorizontal: 4, paddingVertical: 12, borderRadius: radii.tile },
});
