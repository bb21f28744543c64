/**
 * @import { components } from './schema'
 * @typedef {components['schemas']['CouponResponse']} Coupon
 * @typedef {components['schemas']['RedemptionResponse']} Redemption
 */

/** @returns {Promise<components['schemas']['CouponPage']>} */
export async function getCoupons(api, { lat, lng, radiusMeters, cursor, signal }) {
  const params = { lat, lng, radiusMeters, cursor };
  const { data } = await api.get('/coupons', { params, signal });
  return data;
}

/** @returns {Promise<Coupon>} */
export async function getCoupon(api, couponId) {
  const { data } = await api.get(`/coupons/${couponId}`);
  return data;
}

/** @returns {Promise<components['schemas']['NearbyBusinessResponse'][]>} */
export async function getBusinesses(api, { lat, lng }) {
  const { data } = await api.get('/businesses', { params: { lat, lng } });
  return data.items;
}

/** @returns {Promise<components['schemas']['RedemptionPage']>} */
export async function getRedemptions(api, { cursor, signal }) {
  const { data } = await api.get('/redemptions', { params: { cursor }, signal });
  return data;
}

/** @returns {Promise<Redemption>} */
export async function createRedemption(api, { id, couponId, creditCost }) {
  const { data } = await api.post('/redemptions', { id, couponId, creditCost });
  return data;
}
