import { screen } from '@testing-library/react-native';

import { getPositionAt } from '../map/fixtures';

export { renderMapScreen as renderWithSocket } from '../map/fixtures';

export const BUSINESS = {
  id: 'business-1',
  name: 'Lavaggio Demo',
  category: 'car_wash',
  address: 'Viale Tunisia 18, Milano',
  imagePath: null,
  ...getPositionAt(450),
};
export const PAST_EXPIRY = { validUntil: '2020-03-31', expiresAt: '2020-03-31T21:59:59Z' };

export function createCoupon(fields) {
  return {
    id: 'coupon-1',
    title: 'Exterior car wash',
    terms: 'One wash per coupon.',
    creditCost: 5,
    validUntil: '2099-03-31',
    expiresAt: '2099-03-31T21:59:59Z',
    stock: null,
    business: BUSINESS,
    ...fields,
  };
}

export function createRedemption(fields) {
  return {
    id: 'redemption-1',
    code: 'K7M4QX',
    state: 'issued',
    title: 'Exterior car wash',
    terms: 'One wash per coupon.',
    creditCost: 5,
    issuedAt: '2020-03-01T09:00:00Z',
    usedAt: null,
    coupon: createCoupon(),
    ...fields,
  };
}

export function createPage(items, nextCursor = null) {
  return { items, nextCursor };
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}
