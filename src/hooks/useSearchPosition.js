import { useMemo } from 'react';
import * as v from 'valibot';
import { useFix } from './useFix';
import { useStoredValue } from './useStoredValue';

// About 100 m: smaller movements do not repeat a search.
const AREA_DECIMAL_COUNT = 3;

const LAST_MAP_CENTER = {
  name: 'lastMapCenter',
  schema: v.nullable(v.object({ lat: v.number(), lng: v.number() })),
  defaultValue: null,
};

export function useLastMapCenter() {
  return useStoredValue(LAST_MAP_CENTER);
}

/**
 * Where searches and distances start: the driver's fix, else the map's centre, else null.
 * `area` is that position rounded, with a stable identity, for query keys and effects.
 */
export function useSearchPosition() {
  const { fix, isLocating } = useFix();
  const [lastMapCenter] = useLastMapCenter();
  const position = fix ?? lastMapCenter;
  const lat = position?.lat.toFixed(AREA_DECIMAL_COUNT);
  const lng = position?.lng.toFixed(AREA_DECIMAL_COUNT);
  const area = useMemo(() => (lat ? { lat: Number(lat), lng: Number(lng) } : null), [lat, lng]);
  return { position, area, fix, isLocating };
}
