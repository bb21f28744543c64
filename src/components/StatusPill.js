import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../theme';
import Icon from './Icon';
import Text from './Text';

export default function StatusPill({ label, icon, tone = 'primary', style, ...viewProps }) {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }, style]} {...viewProps}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
