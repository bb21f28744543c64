/**
 * @import { components } from './schema'
 * @typedef {components['schemas']['ZoneResponse']} PaymentZone
 * @typedef {components['schemas']['PaymentSessionResponse']} PaymentSession
 */

/** @returns {Promise<PaymentZone[]>} The most likely first. */
export async function getPaymentZones(api, { lat, lng }, accuracyMeters) {
  const { data } = await api.get('/payment-zones', { params: { lat, lng, accuracyMeters } });
  return data.items;
}

/** @returns {Promise<components['schemas']['QuoteResponse']>} */
export async function getQuote(api, zoneId, { endAt, stayId }) {
  const { data } = await api.get(`/payment-zones/${zoneId}/quote`, { params: { endAt, stayId } });
  return data;
}

/** @returns {Promise<{ items: PaymentSession[], nextCursor: string | null }>} Newest first. */
export async function getPaymentSessions(api, params) {
  const { data } = await api.get('/payment-sessions', { params });
  return data;
}

/** @returns {Promise<PaymentSession>} */
export async function getPaymentSession(api, sessionId) {
  const { data } = await api.get(`/payment-sessions/${sessionId}`);
  return data;
}

/** @returns {Promise<PaymentSession>} */
export async function startPaymentSession(api, stayId, { id, zoneId, cardId }) {
  const { data } = await api.post(`/stays/${stayId}/payment-sessions`, { id, zoneId, cardId });
  return data;
}

/** @returns {Promise<PaymentSession>} */
export async function extendPaymentSession(api, { id, stayId }, { paidUntil, cardId }) {
  const path = `/stays/${stayId}/payment-sessions/${id}/extend`;
  const { data } = await api.post(path, { paidUntil, cardId });
  return data;
}

/** @returns {Promise<PaymentSession>} */
export async function stopPaymentSession(api, sessionId) {
  const { data } = await api.post(`/payment-sessions/${sessionId}/stop`, {});
  return data;
}

/** @returns {Promise<PaymentSession>} */
export async function retryPaymentSession(api, sessionId, cardId) {
  const { data } = await api.post(`/payment-sessions/${sessionId}/retry`, { cardId });
  return data;
}
