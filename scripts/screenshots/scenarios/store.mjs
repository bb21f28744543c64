async function submitCodeAtCounter(phone, counterUrl, code) {
  const page = await phone.page.context().newPage();
  await page.goto(`${counterUrl}?lang=en`);
  await page.getByLabel('Coupon code').fill(code);
  await page.getByRole('button', { name: 'Check code' }).click();
  await page.getByRole('button', { name: 'Mark as used' }).click();
  await page.getByRole('heading', { name: 'Coupon accepted' }).waitFor();
  await page.close();
}

export async function captureStore(phone, seeder) {
  const driver = await seeder.createDriver();
  await seeder.earnCredits(driver, await driver.addCar());
  await phone.signIn(driver);

  await phone.openTab('Store');
  await phone.capture('store', /^Exterior car wash/);
  await phone.press(/^Full interior clean/);
  await phone.capture('offer-too-expensive', 'store.terms');
  await phone.goBack();

  await phone.press(/^Exterior car wash/);
  await phone.capture('offer', 'store.terms');
  await phone.press('store.redeem');
  await phone.capture('offer-redeem-dialog', 'store.confirm.title');
  const redemptionResponse = phone.page.waitForResponse(
    (response) => response.url().endsWith('/redemptions') && response.request().method() === 'POST',
  );
  await phone.press('store.confirm.action');
  const { code } = await (await redemptionResponse).json();
  await phone.capture('coupon', 'store.stateMessages.issued');
  await submitCodeAtCounter(phone, `${seeder.baseURL}/counter/lavaggio-demo`, code);
  await phone.capture('coupon-used', 'store.stateMessages.used');
  await phone.goBack();

  await phone.press(/^Coffee and brioche/);
  await phone.press('store.redeem');
  await phone.press('store.confirm.action');
  await phone.waitForText('store.stateMessages.issued');
  await phone.goBack();
  await phone.press('store.sections.myCoupons');
  await phone.capture('my-coupons', 'store.states.used');

  await phone.openTab('Wallet');
  await phone.capture('wallet', 'wallet.reasons.taken_bonus');
}

export async function captureUnusableCoupons(phone, seeder) {
  const driver = await seeder.createDriver();
  await seeder.earnCredits(driver, await driver.addCar());
  const expiredRedemption = await driver.redeem('Exterior car wash');
  await driver.redeem('Coffee and brioche');
  // Expiring a demo coupon or removing its business on the server would affect later scenarios.
  const expiry = { validUntil: '2025-03-31', expiresAt: '2025-03-31T21:59:59Z' };
  await phone.rewriteResponses(/^\/redemptions$/, (page) => ({
    ...page,
    items: page.items.map((item) =>
      item.id === expiredRedemption.id
        ? { ...item, coupon: { ...item.coupon, ...expiry } }
        : { ...item, state: 'refunded' },
    ),
  }));
  await phone.signIn(driver);

  await phone.openTab('Store');
  await phone.press('store.sections.myCoupons');
  await phone.capture('my-coupons-unusable', 'store.states.refunded');
  await phone.press(/^Exterior car wash/);
  await phone.capture('coupon-expired', 'store.stateMessages.expired');
  await phone.goBack();
  await phone.press(/^Coffee and brioche/);
  await phone.capture('coupon-refunded', 'store.stateMessages.refunded');
}
