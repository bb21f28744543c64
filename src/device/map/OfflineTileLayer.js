import { UrlTile } from 'react-native-maps';

export default function OfflineTileLayer({ tiles }) {
  return (
    <UrlTile
      // iOS draws nothing without a template, although offlineMode never requests it.
      urlTemplate="https://tiles.invalid/{z}/{x}/{y}"
      offlineMode
      shouldReplaceMapContent
      tileCachePath={tiles.directory}
      tileSize={tiles.tileSize}
      maximumNativeZ={tiles.maxZoom}
      zIndex={-1}
    />
  );
}
