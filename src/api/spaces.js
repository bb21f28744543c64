/** @typedef {import('./schema').components['schemas']['SpaceResponse']} Space */

export async function getSpaces(api, { lat, lng }) {
  const { data } = await api.get('/spaces', { params: { lat, lng } });
  return data.items;
}

export async function getSpace(api, spaceId) {
  const { data } = await api.get(`/spaces/${spaceId}`);
  return data;
}

/** @param {{ lat: number, lng: number } | null} fix */
export async function takeSpace(api, spaceId, fix) {
  const body = fix ? { position: { lat: fix.lat, lng: fix.lng } } : {};
  const { data } = await api.post(`/spaces/${spaceId}/take`, body);
  return data;
}

export async function reportSpaceOccupied(api, spaceId) {
  const { data } = await api.post(`/spaces/${spaceId}/report-occupied`, {});
  return data;
}

export async function startEnRoute(api, spaceId) {
  const { data } = await api.put(`/spaces/${spaceId}/en-route`, {});
  return data;
}

export async function stopEnRoute(api, spaceId) {
  await api.delete(`/spaces/${spaceId}/en-route`);
}
