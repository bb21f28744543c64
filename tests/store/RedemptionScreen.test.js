import { screen } from '@testing-library/react-native';

import RedemptionScreen from '../../src/screens/store/RedemptionScreen';
import { renderScreen } from '../support/renderScreen';
import { createCoupon, createPage, createRedemption, PAST_EXPIRY } from './fixtures';

function renderRedemption(fields) {
  return renderScreen(RedemptionScreen, {
    params: { redemptionId: 'redemption-1' },
    responses: { 'GET /redemptions': createPage([createRedemption(fields)]) },
  });
}

test('spells the code out for screen readers', async () => {
  await renderRedemption();

  expect(await screen.findByRole('img', { name: 'Code K 7 M 4 Q X' })).toBeOnTheScreen();
});

test.each([
  ['Show this code at the counter', {}],
  ['Used on 2 Mar 2027, 10:30', { state: 'used', usedAt: '2027-03-02T09:30:00Z' }],
  ['This business left Cedo, so you got your credits back', { state: 'refunded' }],
])('explains the state with "%s"', async (message, fields) => {
  await renderRedemption(fields);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('shows a stored code as expired once its coupon has expired', async () => {
  await renderRedemption({ state: 'issued', coupon: createCoupon(PAST_EXPIRY) });

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

test.each([
  ['Used', { state: 'used', usedAt: '2027-03-02T09:30:00Z' }],
  ['Refunded', { state: 'refunded' }],
  ['Expired', { coupon: createCoupon(PAST_EXPIRY) }],
])('omits the validity date from a coupon labelled "%s"', async (label, fields) => {
  await renderRedemption(fields);
  await screen.findByText(label);

  expect(screen.queryByText(/^Valid until/)).not.toBeOnTheScreen();
});

test('says so when the coupon is not in the account', async () => {
  await renderRedemption({ id: 'other' });

  expect(await screen.findByText('This coupon is no longer here')).toBeOnTheScreen();
});
