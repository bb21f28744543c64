import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../theme';
import Icon from './Icon';

const RING_ALPHA_HEX = '1A';

/** A large icon in two concentric halos. */
export default function HeroIcon({ icon, tone = 'primary' }) {
  const { foreground } = useTheme().tones[tone];
  const ringFill = { backgroundColor: `${foreground}${RING_ALPHA_HEX}` };
  return (
    <View style={[styles.ring, styles.outerRing, ringFill]}>
      <View style={[styles.ring, ringFill]}>
        <Icon name={icon} size={42} color={foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 90,
    height: 90,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outerRing: { width: 124, height: 124, alignSelf: 'center' },
});
