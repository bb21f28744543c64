import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { brandColors, radii } from '../../theme';
import { markerImages } from '../../theme/markerImages';

const PIN_WIDTH = 56;
const PIN_HEIGHT = 59;
const RING_SIZE = 22;
const DOT_SIZE = 6;

/** A fixed pin over the centre of a moving map. It follows CedoMap and takes the same `padding`. */
export default function PinCrosshair({ padding }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.overlay, { top: padding?.top ?? 0, bottom: padding?.bottom ?? 0 }]}>
      <View style={styles.ring}>
        <View style={styles.dot} />
      </View>
      <Image accessible aria-label={t('map.pin')} source={markerImages.car} style={styles.pin} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderColor: brandColors.brightViolet,
    backgroundColor: 'rgba(185, 162, 245, 0.35)',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: brandColors.violet,
  },
  pin: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: PIN_WIDTH,
    height: PIN_HEIGHT,
    marginTop: -PIN_HEIGHT,
    marginLeft: -PIN_WIDTH / 2,
  },
});
