import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../context/DeviceContext';
import { useIsOnline } from './useConnectivity';

function containsPosition({ west, south, east, north }, { lat, lng }) {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** The bundled tiles that cover `center` while the phone is offline, otherwise null. */
export function useOfflineTiles(center) {
  const { tileArchive } = useDevice();
  const isOnline = useIsOnline();
  // It also runs online, so that the archives are extracted before they are needed.
  const { data: tileSets = [] } = useQuery({
    queryKey: ['tileSets'],
    queryFn: () => tileArchive.loadTileSets(),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return (!isOnline && tileSets.find(({ bounds }) => containsPosition(bounds, center))) || null;
}
