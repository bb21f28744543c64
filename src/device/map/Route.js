import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { toCoordinate } from './camera';

// Android measures the gap between dots in pixels; iOS in points, from centre to centre.
const DOT_PATTERN = Platform.select({
  android: [1, PixelRatio.getPixelSizeForLayoutSize(6)],
  ios: [1, 11],
});

export default function Route({ from, to, color, dotted = false }) {
  return (
    <Polyline
      coordinates={[toCoordinate(from), toCoordinate(to)]}
      strokeColor={color}
      strokeWidth={dotted ? 6 : 5}
      lineCap="round"
      lineDashPattern={dotted ? DOT_PATTERN : undefined}
    />
  );
}
