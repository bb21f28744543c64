import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../theme';
import Icon from './Icon';

export default function IconHalo({ icon, tone = 'primary', size = 36 }) {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View style={[styles.halo, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
