import { Image, Platform } from 'react-native';
import { Marker as NativeMarker } from 'react-native-maps';

import { toCoordinate } from './camera';

function AndroidMarker(props) {
  return <NativeMarker tracksViewChanges={false} {...props} />;
}

// On iOS the library loads its `image` prop through the legacy bridge, which React Native no longer
// has, and draws nothing. A child view needs no bridge.
function IosMarker({ image, ...props }) {
  const { width, height } = Image.resolveAssetSource(image);
  return (
    <NativeMarker
      // The native view grows with its child but never shrinks.
      key={`${width}x${height}`}
      // Apple Maps anchors the centre of the view, where Google Maps anchors its bottom.
      centerOffset={{ x: 0, y: -height / 2 }}
      {...props}
    >
      <Image source={image} style={{ width, height }} />
    </NativeMarker>
  );
}

const PlatformMarker = Platform.OS === 'android' ? AndroidMarker : IosMarker;

export default function Marker({ position, image, accessibilityLabel, onPress, opacity, zIndex }) {
  return (
    <PlatformMarker
      coordinate={toCoordinate(position)}
      image={image}
      opacity={opacity}
      zIndex={zIndex}
      stopPropagation
      onPress={onPress && (() => onPress())}
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
