import { screen, waitFor } from '@testing-library/react-native';

import CouponDetailScreen from '../../src/screens/store/CouponDetailScreen';
import { openDirections } from '../../src/utils/directions';
import { createRefusal } from '../support/fakeApi';
import {
  BUSINESS,
  createCoupon,
  createPage,
  createRedemption,
  findButton,
  PAST_EXPIRY,
  renderWithSocket,
} from './fixtures';

jest.mock('../../src/utils/directions', () => ({ openDirections: jest.fn(async () => {}) }));

function renderCouponDetail({ coupon, account, responses } = {}) {
  return renderWithSocket(CouponDetailScreen, {
    params: { couponId: 'coupon-1' },
    account: { creditBalance: 5, ...account },
    responses: {
      'GET /coupons/coupon-1': createCoupon(coupon),
      'GET /redemptions': createPage([]),
      'POST /redemptions': createRedemption(),
      ...responses,
    },
  });
}

async function redeemCoupon(user) {
  await user.press(await findButton('Redeem'));
  await user.press(await findButton('Spend 5 credits'));
}

test('shows the terms, the expiry and the stock', async () => {
  await renderCouponDetail({ coupon: { stock: 17 } });

  expect(await screen.findByText('One wash per coupon.')).toBeOnTheScreen();
  expect(screen.getByText('Valid until 31 March 2099')).toBeOnTheScreen();
  expect(screen.getByText('17')).toBeOnTheScreen();
});

test('opens directions to the business', async () => {
  const { user } = await renderCouponDetail();

  await user.press(await findButton(/^Viale Tunisia 18/));

  expect(openDirections).toHaveBeenCalledWith(BUSINESS, 'driving');
});

test.each([
  ['need 2 more', { account: { creditBalance: 3 } }],
  ['sold out', { coupon: { stock: 0 } }],
  ['expired', { coupon: PAST_EXPIRY }],
  ['redeeming is paused on your account', { account: { redeemingSuspended: true } }],
])('disables Redeem with the reason "%s"', async (reason, options) => {
  await renderCouponDetail(options);

  expect(await findButton('Redeem')).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('disables Redeem while offline', async () => {
  const { setDeviceState } = await renderCouponDetail();
  await findButton('Redeem');

  await setDeviceState({ isOnline: false });

  expect(await screen.findByText(/redeeming needs a connection/)).toBeOnTheScreen();
  expect(await findButton('Redeem')).toBeDisabled();
});

test('redeems at the confirmed cost and opens the code', async () => {
  const { user, listRequests, navigations } = await renderCouponDetail();

  await redeemCoupon(user);

  await waitFor(() =>
    expect(navigations).toMatchObject([
      { type: 'REPLACE', name: 'Redemption', params: { redemptionId: 'redemption-1' } },
    ]),
  );
  expect(listRequests('POST /redemptions')).toMatchObject([
    { body: { couponId: 'coupon-1', creditCost: 5 } },
  ]);
});

test('sends nothing when the confirmation is cancelled', async () => {
  const { user, listRequests } = await renderCouponDetail();

  await user.press(await findButton('Redeem'));
  await user.press(await findButton('Cancel'));

  expect(listRequests('POST /redemptions')).toEqual([]);
});

test('shows the server’s refusal', async () => {
  const refusal = createRefusal(409, 'coupon_sold_out', 'This offer is sold out.');
  const { user } = await renderCouponDetail({ responses: { 'POST /redemptions': refusal } });

  await redeemCoupon(user);

  expect(await screen.findByText('This offer is sold out.')).toBeOnTheScreen();
});

test('repeats a failed redemption with the same id', async () => {
  const { user, listRequests } = await renderCouponDetail({
    responses: { 'POST /redemptions': createRefusal(504, 'server_error', 'Try again.') },
  });
  await redeemCoupon(user);
  await screen.findByText('Try again.');

  await redeemCoupon(user);

  await waitFor(() => expect(listRequests('POST /redemptions')).toHaveLength(2));
  const [first, second] = listRequests('POST /redemptions');
  expect(second.body.id).toBe(first.body.id);
});

test('links to an unused code of the same offer', async () => {
  const { user, navigations } = await renderCouponDetail({
    responses: { 'GET /redemptions': createPage([createRedemption()]) },
  });

  await user.press(await findButton('Show code'));

  expect(navigations).toMatchObject([
    { name: 'Redemption', params: { redemptionId: 'redemption-1' } },
  ]);
});

test('says that a withdrawn offer has ended', async () => {
  await renderCouponDetail({
    responses: { 'GET /coupons/coupon-1': createRefusal(404, 'coupon_not_found', 'Gone.') },
  });

  expect(await screen.findByRole('heading', { name: 'This offer has ended' })).toBeOnTheScreen();
});
