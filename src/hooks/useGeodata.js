import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getAddress, getCarParks, getRestrictedZones } from '../api/geodata';
import { useApi } from '../context/ApiContext';

const GEODATA_STALE_TIME_MS = 60 * 60_000;
const UNKNOWN_ADDRESS = { street: null, city: null };
const NO_ITEMS = [];

function useGeodataQuery(name, fetchGeodata, position, options) {
  const api = useApi();
  return useQuery({
    queryKey: [name, position?.lat, position?.lng],
    queryFn: () => fetchGeodata(api, position),
    enabled: Boolean(position),
    staleTime: GEODATA_STALE_TIME_MS,
    ...options,
  }).data;
}

/** `street` and `city` are null while loading, offline and where no street is known. */
export function useAddress(position) {
  return useGeodataQuery('address', getAddress, position) ?? UNKNOWN_ADDRESS;
}

export function useRestrictedZones(position) {
  return useGeodataQuery('restrictedZones', getRestrictedZones, position) ?? NO_ITEMS;
}

export function useCarParks(area) {
  const options = { placeholderData: keepPreviousData };
  return useGeodataQuery('carParks', getCarParks, area, options) ?? NO_ITEMS;
}
