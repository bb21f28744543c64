/** @import { Coupon, Redemption } from '../api/coupons' */

import { getDistanceMeters } from './distance';

function isExpired({ expiresAt }, now) {
  return now > Date.parse(expiresAt);
}

/**
 * Returns why `account` cannot redeem `coupon`, or null. The server makes the same checks.
 *
 * @param {Coupon} coupon
 * @returns {'expired' | 'soldOut' | 'suspended' | 'insufficientCredits' | null}
 */
export function getRedeemRefusal(coupon, account, now) {
  if (isExpired(coupon, now)) {
    return 'expired';
  }
  if (coupon.stock === 0) {
    return 'soldOut';
  }
  if (account.redeemingSuspended) {
    return 'suspended';
  }
  return account.creditBalance < coupon.creditCost ? 'insufficientCredits' : null;
}

/**
 * Returns the state at `now`: a stored code can expire while the phone is offline.
 *
 * @param {Redemption} redemption
 */
export function getRedemptionState({ state, coupon }, now) {
  return state === 'issued' && isExpired(coupon, now) ? 'expired' : state;
}

/** @param {Coupon[]} coupons */
export function sortByDistance(coupons, position) {
  return coupons
    .map((coupon) => ({ coupon, meters: getDistanceMeters(position, coupon.business) }))
    .sort((first, second) => first.meters - second.meters)
    .map(({ coupon }) => coupon);
}
