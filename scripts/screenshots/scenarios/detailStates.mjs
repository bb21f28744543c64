// A detail screen opens with its list's copy of the record, so each scenario has to remove that
// copy before the screen shows its loading and error states.

const SPACE_PATH = /^\/spaces\/[^/]+$/;
const COUPON_PATH = /^\/coupons\/[^/]+$/;
const SESSION_PATH = /^\/payment-sessions\/[^/]+$/;

export async function captureSpaceStates(phone, seeder) {
  const driver = await seeder.createDriver();
  const upcomingStay = await seeder.shareSpaces();
  await phone.failRequests(SPACE_PATH);
  await phone.signIn(driver);
  await phone.press('spaces.summary.count_other');
  await phone.press(/ [67] min, /);
  await phone.capture('space-stale', 'spaces.detail.notUpdated');

  // The browser's history reopens the screen after the space has left the list.
  await driver.takeSpace(upcomingStay);
  await phone.waitForText('spaces.gone.title');
  await phone.page.goBack();
  await phone.waitForText('spaces.list.nearYou');
  const releaseRequests = await phone.holdRequests(SPACE_PATH);
  await phone.page.goForward();
  await phone.capture('space-loading', 'common.loading');
  await releaseRequests();
  await phone.capture('space-error', 'common.errorTitle');
}

export async function captureOfferStates(phone, seeder) {
  await phone.rewriteResponses(COUPON_PATH, () => null);
  await phone.signIn(await seeder.createDriver());
  await phone.openTab('Store');
  await phone.press(/^Exterior car wash/);
  await phone.capture('offer-loading', 'common.loading');

  await phone.failRequests(COUPON_PATH);
  await phone.refetchQueries();
  await phone.capture('offer-error', 'common.errorTitle');

  const refusal = { code: 'coupon_not_found', message: 'This offer has ended.' };
  await phone.failRequests(COUPON_PATH, { status: 404, json: refusal });
  await phone.press('common.retry');
  await phone.capture('offer-withdrawn', 'store.withdrawn.title');
}

export async function capturePaymentStates(phone, seeder) {
  const driver = await seeder.createDriver();
  const stay = await driver.park({ minutesAgo: 0, minutesLeft: 60 });
  await driver.startPayment(stay, await driver.addCard());
  await phone.advanceClock(20 * 60);
  await phone.failRequests(SESSION_PATH);
  await phone.signIn(driver);
  await phone.press(/Panda · /);
  await phone.press('payments.stay.running');
  await phone.capture('payment-stale', 'payments.running.stale');

  await phone.failRequests(/^\/payment-sessions\/[^/]+\/stop$/);
  await phone.press('payments.running.stop');
  await phone.capture('payment-stop-error', 'payments.running.notStopped');

  const releaseRequests = await phone.holdRequests(SESSION_PATH);
  await driver.deleteStay(stay);
  await phone.capture('payment-loading', 'common.loading');
  await releaseRequests();
  await phone.capture('payment-error', 'common.errorTitle');
}
