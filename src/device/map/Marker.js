import { Image } from 'react-native';
import { Marker as NativeMarker } from 'react-native-maps';

import { toCoordinate } from './camera';

export default function Marker({ position, image, accessibilityLabel, onPress, opacity, zIndex }) {
  const { height } = Image.resolveAssetSource(image);

  return (
    <NativeMarker
      coordinate={toCoordinate(position)}
      image={image}
      // Google Maps anchors the bottom of the image by default, and Apple Maps its centre.
      centerOffset={{ x: 0, y: -height / 2 }}
      opacity={opacity}
      zIndex={zIndex}
      tracksViewChanges={false}
      stopPropagation
      onPress={onPress && (() => onPress())}
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
