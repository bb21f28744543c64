import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useLastMapCenter } from '../../hooks/useSearchPosition';

const STREET_ZOOM = 16;

/** The camera follows `fix` until the driver pans, and its resting centre is stored. */
export function useMapCamera(position, fix, padding) {
  const mapRef = useRef(null);
  const isFocused = useIsFocused();
  const [isFollowing, setIsFollowing] = useState(true);
  const [, setLastMapCenter] = useLastMapCenter();

  // With no fix, `position` is the stored centre, which the city choice may have changed.
  const moveCamera = useEffectEvent(() => {
    if (isFocused && position && (isFollowing || !fix)) {
      mapRef.current.moveTo(position, { animated: fix !== null });
    }
  });
  useEffect(() => moveCamera(), [fix?.lat, fix?.lng, isFocused]);

  // A banner or a taller card would otherwise cover the followed position.
  const refitCamera = useEffectEvent(() => {
    if (isFollowing) {
      moveCamera();
    }
  });
  useEffect(() => refitCamera(), [padding.top, padding.bottom]);

  return {
    mapProps: {
      ref: mapRef,
      initialZoom: STREET_ZOOM,
      onPanStart: () => setIsFollowing(false),
      onCenterChange: ({ lat, lng }) => isFocused && setLastMapCenter({ lat, lng }),
    },
    isFollowing,
    followFix() {
      setIsFollowing(true);
      if (fix) {
        mapRef.current.moveTo(fix, { zoom: STREET_ZOOM });
      }
    },
  };
}
