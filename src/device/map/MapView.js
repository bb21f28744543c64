import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import NativeMapView from 'react-native-maps';

import { DEFAULT_ZOOM, getFittingCamera, getZoom, toRegion } from './camera';
import OfflineTileLayer from './OfflineTileLayer';

const ANIMATION_DURATION_MS = 400;
// The provider's shops could be mistaken for the app's markers.
const GOOGLE_MAP_STYLE = [{ featureType: 'poi.business', stylers: [{ visibility: 'off' }] }];

export default function MapView({
  ref,
  initialCenter,
  initialZoom = DEFAULT_ZOOM,
  padding,
  interactive = true,
  showsUserPosition = false,
  offlineTiles,
  onCenterChange,
  onPanStart,
  accessibilityLabel,
  style,
  children,
}) {
  const mapRef = useRef(null);
  const zoomRef = useRef(initialZoom);
  const isMotionReducedRef = useRef(false);
  // Apple Maps never sets isGesture, so a camera change that starts during a touch counts as one.
  const isTouchedRef = useRef(false);
  const [layout, setLayout] = useState(null);
  const [isReady, setIsReady] = useState(false);
  const [initialCamera] = useState({ center: initialCenter, zoom: initialZoom });
  const [cameraRequest, setCameraRequest] = useState(initialCamera);

  const { top = 0, bottom = 0 } = padding ?? {};
  const visibleSize = layout && {
    width: layout.width,
    height: Math.max(layout.height - top - bottom, 1),
  };

  useImperativeHandle(
    ref,
    () => ({
      moveTo: (center, { zoom = zoomRef.current, animated = true } = {}) =>
        setCameraRequest({ center, zoom, animated }),
      fitPositions: (positions, { animated = true } = {}) =>
        setCameraRequest({ positions, animated }),
    }),
    [],
  );

  const applyCameraRequest = useEffectEvent(({ positions, center, zoom, animated }) => {
    const camera = positions ? getFittingCamera(positions, visibleSize) : { center, zoom };
    zoomRef.current = camera.zoom;
    isTouchedRef.current = false;
    mapRef.current.animateToRegion(
      toRegion(camera, visibleSize),
      animated && !isMotionReducedRef.current ? ANIMATION_DURATION_MS : 0,
    );
  });

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      isMotionReducedRef.current = isReduced;
    });
  }, []);

  // The native map ignores camera commands until it is ready.
  useEffect(() => {
    if (isReady) applyCameraRequest(cameraRequest);
  }, [isReady, cameraRequest]);

  function handleRegionChangeStart(_region, details) {
    if (details.isGesture || isTouchedRef.current) onPanStart?.();
  }

  async function handleRegionChangeComplete(region) {
    zoomRef.current = getZoom(region.longitudeDelta, visibleSize.width);
    isTouchedRef.current = false;
    if (!onCenterChange) return;
    // Apple Maps adds the safe area to the padding, which shifts the region's centre.
    const { latitude, longitude } = await mapRef.current
      .coordinateForPoint({ x: visibleSize.width / 2, y: top + visibleSize.height / 2 })
      .catch(() => region);
    onCenterChange({ lat: latitude, lng: longitude });
  }

  return (
    <View
      style={style}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      onTouchStart={() => (isTouchedRef.current = true)}
      onTouchEnd={() => (isTouchedRef.current = false)}
    >
      {layout && (
        <NativeMapView
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          accessibilityLabel={accessibilityLabel}
          initialRegion={toRegion(initialCamera, visibleSize)}
          mapPadding={{ top, bottom, left: 0, right: 0 }}
          mapType={offlineTiles && Platform.OS === 'android' ? 'none' : 'standard'}
          customMapStyle={GOOGLE_MAP_STYLE}
          showsPointsOfInterests={false}
          showsUserLocation={showsUserPosition}
          showsMyLocationButton={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          rotateEnabled={false}
          pitchEnabled={false}
          scrollEnabled={interactive}
          zoomEnabled={interactive}
          onMapReady={() => setIsReady(true)}
          onRegionChangeStart={handleRegionChangeStart}
          onRegionChangeComplete={handleRegionChangeComplete}
        >
          {offlineTiles && <OfflineTileLayer key={offlineTiles.directory} tiles={offlineTiles} />}
          {children}
        </NativeMapView>
      )}
    </View>
  );
}
