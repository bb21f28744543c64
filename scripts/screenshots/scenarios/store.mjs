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
