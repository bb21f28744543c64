import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '../../context/DeviceContext';
import { useIsOnline } from '../../hooks/useConnectivity';
import { brandColors, radii, sizes, useTheme } from '../../theme';
import CedoMap from './CedoMap';

/**
 * A map for MapPanelScreen with a straight line from `from`, which may be null, to `to`. The camera
 * keeps both ends in view until the driver pans.
 */
export default function RouteMap({ from, to, dotted = false, padding, children }) {
  const { Route } = useDevice().map;
  const { colors } = useTheme();
  // The offline tiles are light in both themes.
  const color = useIsOnline() ? colors.primary : brandColors.brightViolet;
  const insets = useSafeAreaInsets();
  const mapRef = useRef(null);
  const hasPannedRef = useRef(false);
  const [height, setHeight] = useState(0);

  const fitRoute = useEffectEvent(() => {
    if (from && !hasPannedRef.current) {
      mapRef.current.fitPositions([from, to]);
    }
  });
  useEffect(() => fitRoute(), [from?.lat, from?.lng, to.lat, to.lng, height]);

  return (
    <CedoMap
      ref={mapRef}
      initialCenter={to}
      padding={padding ?? { top: insets.top + sizes.header / 2, bottom: radii.panel }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onPanStart={() => (hasPannedRef.current = true)}
    >
      {from && <Route from={from} to={to} color={color} dotted={dotted} />}
      {children}
    </CedoMap>
  );
}
