import { useImperativeHandle, useRef } from 'react';
import { Pressable, View } from 'react-native';

import { DEFAULT_ZOOM, getFittingCamera } from '../../src/device/map/camera';

const MAP_SIZE = { width: 390, height: 500 };

/**
 * A map that draws nothing. Its host view has the test id `map`, and `fireEvent(map, 'pan', center)`
 * drags it. Camera calls are recorded in the state as `mapCamera`.
 */
export function createFakeMap(store) {
  function MapView({
    ref,
    initialZoom = DEFAULT_ZOOM,
    onCenterChange,
    onPanStart,
    children,
    ...props
  }) {
    const zoomRef = useRef(initialZoom);

    function settleCamera({ center, zoom = zoomRef.current }) {
      zoomRef.current = zoom;
      store.setState({ mapCamera: { center, zoom } });
      onCenterChange?.(center);
    }

    function panTo(center) {
      onPanStart?.();
      settleCamera({ center });
    }

    useImperativeHandle(ref, () => ({
      moveTo: ({ lat, lng }, options) =>
        settleCamera({ center: { lat, lng }, zoom: options?.zoom }),
      fitPositions: (positions) => settleCamera(getFittingCamera(positions, MAP_SIZE)),
    }));

    return (
      <View testID="map" onPan={panTo} onPanStart={onPanStart} {...props}>
        {children}
      </View>
    );
  }

  return { MapView, Marker, Route };
}

function Marker({ onPress, ...props }) {
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      onPress={onPress && (() => onPress())}
      {...props}
    />
  );
}

function Route(props) {
  return <View testID="route" {...props} />;
}
