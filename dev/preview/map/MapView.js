import L from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import { DEFAULT_ZOOM, getFittingCamera } from '../../../src/device/map/camera';
import { previewTileArchive } from '../../fakes/tileArchive';
import { createArchiveLayer } from './archiveLayer';
import { LeafletContext } from './LeafletContext';
import { StreetGridLayer } from './streetGrid';
import UserPosition from './UserPosition';

function createMap(container, interactive) {
  const map = L.map(container, {
    zoomControl: false,
    zoomSnap: 0,
    minZoom: 5,
    maxZoom: 19,
    fadeAnimation: false,
    // A zoom animation that ends after its map was removed throws.
    zoomAnimation: false,
    trackResize: false,
    keyboard: false,
    dragging: interactive,
    scrollWheelZoom: interactive,
    doubleClickZoom: interactive,
    touchZoom: interactive,
  });
  map.attributionControl.setPrefix(false).setPosition('bottomleft');
  return map.addLayer(new StreetGridLayer());
}

/** The browser has no map provider, so the tile archives are drawn online too. */
export default function MapView({
  ref,
  initialCenter,
  initialZoom = DEFAULT_ZOOM,
  padding,
  interactive = true,
  showsUserPosition,
  offlineTiles,
  onCenterChange,
  onPanStart,
  accessibilityLabel,
  style,
  children,
}) {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  const [cameraRequest, setCameraRequest] = useState(null);
  const { top = 0, bottom = 0 } = padding ?? {};
  const centerOffset = [0, (top - bottom) / 2];

  useImperativeHandle(
    ref,
    () => ({
      moveTo: (center, options) => setCameraRequest({ center, animated: true, ...options }),
      fitPositions: (positions, options) =>
        setCameraRequest({ positions, animated: true, ...options }),
    }),
    [],
  );

  const applyCamera = useEffectEvent((target, { positions, animated = false, ...camera }) => {
    const { x: width, y: height } = target.getSize();
    const { center, zoom = target.getZoom() } = positions
      ? getFittingCamera(positions, { width, height: height - top - bottom })
      : camera;
    const mapCenter = target.unproject(target.project(center, zoom).subtract(centerOffset), zoom);
    target.setView(mapCenter, zoom, { animate: animated });
  });

  const reportCenter = useEffectEvent((target) => {
    const { lat, lng } = target.containerPointToLatLng(
      target.getSize().divideBy(2).add(centerOffset),
    );
    onCenterChange?.({ lat, lng });
  });

  const reportPanStart = useEffectEvent(() => onPanStart?.());

  const openMap = useEffectEvent(() => {
    const target = createMap(containerRef.current, interactive);
    applyCamera(target, { center: initialCenter, zoom: initialZoom });
    return target;
  });

  useEffect(() => {
    const container = containerRef.current;
    let target = null;
    let isRemoved = false;
    // The container has no size until it is laid out, and none while another screen covers it.
    const observer = new ResizeObserver(() => {
      if (container.clientHeight === 0) return;
      if (target) {
        target.invalidateSize();
        return;
      }
      target = openMap();
      target.on({
        moveend: () => reportCenter(target),
        'dragstart dblclick': () => reportPanStart(),
      });
      previewTileArchive.loadTileSets().then((tileSets) => {
        if (!isRemoved) tileSets.forEach((tileSet) => createArchiveLayer(tileSet).addTo(target));
      });
      setMap(target);
    });
    observer.observe(container);
    return () => {
      isRemoved = true;
      observer.disconnect();
      target?.off('moveend').remove();
    };
  }, []);

  useEffect(() => {
    if (map && cameraRequest) applyCamera(map, cameraRequest);
  }, [map, cameraRequest]);

  return (
    <View style={style}>
      <div
        className="map"
        data-offline={Boolean(offlineTiles)}
        style={{ '--bottom-padding': `${bottom}px` }}
      >
        <div ref={containerRef} role="group" aria-label={accessibilityLabel} />
      </div>
      {map && (
        <LeafletContext value={map}>
          {showsUserPosition && <UserPosition />}
          {children}
        </LeafletContext>
      )}
    </View>
  );
}
