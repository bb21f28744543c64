import L from 'leaflet';
import { use, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { LeafletContext } from './LeafletContext';

/** Renders its children on the map, with their origin at `position`. */
export default function Overlay({ position: { lat, lng }, zIndex = 0, children }) {
  const map = use(LeafletContext);
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const marker = L.marker([lat, lng], {
      icon: L.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      keyboard: false,
      zIndexOffset: zIndex * 1000,
    }).addTo(map);
    return () => marker.remove();
  }, [map, element, lat, lng, zIndex]);

  return createPortal(children, element);
}
