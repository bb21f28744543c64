import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { findButton } from '../store/fixtures';
import { renderApp } from '../support/renderApp';
import { createAccount, createApi } from '../support/server';

const OFFER_NAME = /^Exterior car wash, Lavaggio Demo/;

async function openTab(app, name) {
  await app.user.press(await screen.findByRole('tab', { name }));
}

async function openCarWashOffer(account) {
  const app = await renderApp({ account });
  await openTab(app, 'Store');
  await app.user.press(await findButton(OFFER_NAME));
  return app;
}

/** Signs up with an invitation, and spends its 5 credits in the app. */
async function redeemCarWash() {
  const inviter = await createAccount();
  const driver = await createAccount({ inviteCode: inviter.user.inviteCode });
  const app = await openCarWashOffer(driver);
  await app.user.press(await findButton('Redeem'));
  await app.user.press(await findButton('Spend 5 credits'));
  await screen.findByText('Show this code at the counter');
  const { data } = await driver.api.get('/redemptions');
  return { app, driver, code: data.items[0].code };
}

function findCode(code) {
  return screen.findByRole('img', { name: `Code ${[...code].join(' ')}` });
}

test('acceptance check 7: with 3 credits, a 5-credit coupon shows "need 2 more"', async () => {
  await openCarWashOffer(await createAccount({ email: 'seeker@example.com' }));

  expect(await findButton('Redeem')).toBeDisabled();
  expect(screen.getByText('need 2 more')).toBeOnTheScreen();
});

test('redeeming shows the code and debits its cost', async () => {
  const { driver, code } = await redeemCarWash();

  expect(await findCode(code)).toBeOnTheScreen();
  expect((await driver.api.get('/me')).data.creditBalance).toBe(0);
});

test('the code turns to used while the counter accepts it', async () => {
  const { code } = await redeemCarWash();

  await createApi().post('/counter/lavaggio-demo', `code=${code}&use_id=${randomUUID()}`);

  expect(await screen.findByText(/^Used on /)).toBeOnTheScreen();
});

test('the code is readable after a restart offline', async () => {
  const { app, code } = await redeemCarWash();

  await app.setOnline(false);
  await app.restart();
  await openTab(app, 'Store');
  await openTab(app, 'My coupons');
  await app.user.press(await findButton(OFFER_NAME));

  expect(await findCode(code)).toBeOnTheScreen();
});

test('a credit reaches the open wallet live', async () => {
  const inviter = await createAccount();
  const app = await renderApp({ account: inviter });
  await openTab(app, 'Wallet');
  await screen.findByText('How to earn credits');

  await createAccount({ inviteCode: inviter.user.inviteCode });

  expect(await screen.findByText('Invitation bonus')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Your credits: 5')).toBeOnTheScreen();
});
