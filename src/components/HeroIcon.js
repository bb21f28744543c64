import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { radii, useTheme } from '../theme';
import Icon from './Icon';

const RING_ALPHA_HEX = '1A';
const REGULAR_SIZE = 124;
const COMPACT_SIZE = 92;

/** A large icon in two concentric halos. */
export default function HeroIcon({ icon, tone = 'primary' }) {
  const { foreground } = useTheme().tones[tone];
  const size = useWindowLayout().isShort ? COMPACT_SIZE : REGULAR_SIZE;
  const ringFill = { backgroundColor: `${foreground}${RING_ALPHA_HEX}` };
  return (
    <View style={[styles.ring, ringFill, { width: size }]}>
      <View style={[styles.ring, ringFill, { width: size * 0.73 }]}>
        <Icon name={icon} size={size / 3} color={foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
