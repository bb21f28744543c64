import { Children, cloneElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Stretches its Chip children across the row, and wraps them when their labels do not fit. */
export default function ChipRow({ children, ...viewProps }) {
  return (
    <View style={styles.row} {...viewProps}>
      {Children.map(children, (chip) => chip && cloneElement(chip, { style: styles.chip }))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { flexGrow: 1, minWidth: '19%', paddingHorizontal: 4 },
});
