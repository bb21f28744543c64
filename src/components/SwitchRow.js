import { StyleSheet, Switch, View } from 'react-native';

import { brandColors, useTheme } from '../theme';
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
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ true: colors.switchOn, false: colors.switchTrack }}
            ios_backgroundColor={colors.switchTrack}
            thumbColor={brandColors.white}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
