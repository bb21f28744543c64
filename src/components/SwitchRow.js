import { StyleSheet, View } from 'react-native';

import { brandColors, radii, useTheme } from '../theme';
import ListRow from './ListRow';

/** A row that is one switch, so the whole row is the touch target and is announced once. */
export default function SwitchRow({ title, subtitle, value, onValueChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={title}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      chevron={false}
      onPress={() => onValueChange(!value)}
      right={
        <View
          style={[
            styles.track,
            value && styles.trackOn,
            { backgroundColor: value ? colors.primary : colors.switchTrack },
          ]}
        >
          <View
            style={[
              styles.thumb,
              { backgroundColor: value ? colors.onPrimary : brandColors.white },
            ]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: radii.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: radii.pill },
});
