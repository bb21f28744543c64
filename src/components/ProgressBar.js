import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../theme';

/** A decorative bar filled by `progress` (0 to 1). The text beside it states the value. */
export default function ProgressBar({ progress, color = 'primary', trackColor = 'ringTrack' }) {
  const { getColor } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: getColor(trackColor) }]}>
      <View
        style={[
          styles.bar,
          { width: `${Math.min(progress, 1) * 100}%`, backgroundColor: getColor(color) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill },
});
