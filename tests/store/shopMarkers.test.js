import { screen } from '@testing-library/react-native';

import MapScreen from '../../src/screens/map/MapScreen';
import { BUSINESS, createCoupon, findButton, renderWithSocket } from './fixtures';

const EXTERIOR_WASH = createCoupon();
const INTERIOR_CLEAN = createCoupon({ id: 'coupon-2', title: 'Interior clean', creditCost: 14 });

function renderMap(coupons) {
  return renderWithSocket(MapScreen, {
    responses: { 'GET /businesses': { items: [{ ...BUSINESS, coupons }] } },
  });
}

test('opens the only coupon of a shop', async () => {
  const { user, navigations } = await renderMap([EXTERIOR_WASH]);

  await user.press(await findButton('Lavaggio Demo: 1 offer'));

  expect(navigations).toMatchObject([{ name: 'CouponDetail', params: { couponId: 'coupon-1' } }]);
});

test('opens the chosen coupon of a shop that has several', async () => {
  const { user, navigations } = await renderMap([EXTERIOR_WASH, INTERIOR_CLEAN]);

  await user.press(await findButton('Lavaggio Demo: 2 offers'));
  await user.press(await findButton('Interior clean, 14 credits'));

  expect(navigations).toMatchObject([{ name: 'CouponDetail', params: { couponId: 'coupon-2' } }]);
});

test.each([
  ['Spaces', 0],
  ['Deals', 1],
])('the %s filter shows %i shop markers', async (name, expectedCount) => {
  const { user } = await renderMap([EXTERIOR_WASH]);
  await findButton('Lavaggio Demo: 1 offer');

  await user.press(screen.getByRole('tab', { name }));

  expect(screen.queryAllByRole('button', { name: /^Lavaggio/ })).toHaveLength(expectedCount);
});
