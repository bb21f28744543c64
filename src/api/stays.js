/**
 * @import { components } from './schema'
 * @typedef {components['schemas']['StayResponse']} Stay
 */

/** @returns {Promise<Stay[]>} */
export async function getOpenStays(api, { signal } = {}) {
  const { data } = await api.get('/stays', { params: { state: 'open' }, signal });
  return data.items;
}

/** @returns {Promise<{ items: Stay[], nextCursor: string | null }>} One page, newest first. */
export async function getEndedStays(api, { cursor, signal } = {}) {
  const { data } = await api.get('/stays', { params: { state: 'ended', cursor }, signal });
  return data;
}

/** @returns {Promise<Stay>} */
export async function createStay(api, stay) {
  const { data } = await api.post('/stays', stay);
  return data;
}

/** @returns {Promise<Stay>} */
export async function extendStay(api, stayId, plannedEndAt) {
  const { data } = await api.post(`/stays/${stayId}/extend`, { plannedEndAt });
  return data;
}

/** @returns {Promise<Stay>} */
export async function endStay(api, stayId, endedAt) {
  const { data } = await api.post(`/stays/${stayId}/end`, { endedAt });
  return data;
}

export async function deleteStay(api, stayId) {
  await api.delete(`/stays/${stayId}`);
}
