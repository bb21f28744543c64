import { StyleSheet, View } from 'react-native';

import { radii } from '../theme';
import { useFills } from './Surface';
import Text from './Text';

/** A row of tiles, one for each `{ value, label }` of `items`. */
export default function StatStrip({ items }) {
  const fills = useFills();
  return (
    <View style={styles.strip}>
      {items.map(({ value, label }) => (
        <View key={label} accessible style={[styles.tile, { backgroundColor: fills.group }]}>
          <Text variant="headline" align="center" maxFontSizeMultiplier={1.4}>
            {value}
          </Text>
          <Text variant="caption" size={12} align="center" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 8 },
  tile: { flex: 1, gap: 2, paddingHorizontal: 6, paddingVertical: 12, borderRadius: radii.tile },
});
