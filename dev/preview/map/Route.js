import L from 'leaflet';
import { use, useEffect } from 'react';

import { LeafletContext } from './LeafletContext';

export default function Route({ from, to, color, dotted }) {
  const map = use(LeafletContext);

  useEffect(() => {
    const line = L.polyline([L.latLng(from.lat, from.lng), L.latLng(to.lat, to.lng)], {
      color,
      weight: dotted ? 6 : 5,
      dashArray: dotted ? '0 12' : undefined,
      interactive: false,
    }).addTo(map);
    return () => line.remove();
  }, [map, from.lat, from.lng, to.lat, to.lng, color, dotted]);

  return null;
}
