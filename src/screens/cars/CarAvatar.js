import { StyleSheet, View } from 'react-native';

import { Icon, IconHalo } from '../../components';
import { radii, useTheme } from '../../theme';
import { CAR_COLOURS } from '../../utils/cars';

/** A car icon on a disc of the car's colour. */
export default function CarAvatar({ colour, size }) {
  const { colors } = useTheme();
  const swatch = CAR_COLOURS[colour];
  if (!swatch) {
    return <IconHalo icon="car" size={size} />;
  }
  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          backgroundColor: swatch.fill,
          borderColor: colors.switchTrack,
        },
      ]}
    >
      <Icon name="car" size={size / 2} color={swatch.contrast} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.pill,
  },
});
