export async function getAddress(api, { lat, lng }) {
  const { data } = await api.get('/address', { params: { lat, lng } });
  return data;
}

export async function getCarParks(api, { lat, lng }) {
  const { data } = await api.get('/car-parks', { params: { lat, lng } });
  return data.items;
}

export async function getRestrictedZones(api, { lat, lng }) {
  const { data } = await api.get('/restricted-zones', { params: { lat, lng } });
  return data.items;
}
