import { getOffsetPosition, TEST_CARDS } from '../seed.mjs';

// The border between two of the demo zones.
const ZONE_BORDER = getOffsetPosition(0, 1112);

export async function capturePayments(phone, seeder) {
  const driver = await seeder.createDriver();
  const car = await driver.addCar();
  await driver.park({ car, minutesAgo: 0, minutesLeft: 60 });
  await phone.signIn(driver);

  await phone.press(/Panda · /);
  const releaseRequests = await phone.holdRequests(/^\/cards$/);
  await phone.press('payments.title');
  await phone.capture('payment-confirm-loading', 'common.loading');
  await releaseRequests();
  await phone.capture('payment-confirm-no-card', 'payments.confirm.cost');
  await phone.press('payments.cards.add');
  await phone.press('payments.cardForm.save');
  await phone.capture('card-form-invalid', 'payments.cardForm.errors.number');
  await phone.fill('payments.cardForm.number', TEST_CARDS.accepted);
  await phone.fill('payments.cardForm.expiry', `08${(new Date().getFullYear() + 3) % 100}`);
  await phone.fill('payments.cardForm.cvc', '123');
  await phone.capture('card-form', 'payments.cardForm.save');
  await phone.press('payments.cardForm.save');
  await phone.capture('payment-confirm', 'payments.confirm.start');

  await phone.press('payments.confirm.start');
  await phone.waitForText('payments.running.chargedOnce');
  await phone.advanceClock(40 * 60);
  await phone.setDeviceState({ isOnline: false });
  await phone.capture('payment-offline', 'payments.running.offline');
  await phone.setDeviceState({ isOnline: true });
  await phone.capture('payment', 'payments.running.stopAndPay');
  await phone.goBack();
  await phone.capture('stay-paying', 'payments.stay.running');
  await phone.press('payments.stay.running');
  await phone.press('payments.running.stopAndPay');
  await phone.capture('receipt', 'payments.receipt.share');
  await phone.goBack();
  await phone.capture('stay-payment-stopped', 'payments.stay.stopped');
  await phone.goBack();

  const unpaidStay = await driver.park({ car, minutesAgo: 0 });
  await driver.startPayment(unpaidStay, await driver.addCard(TEST_CARDS.captureDeclined));
  await phone.advanceClock(20 * 60);
  await driver.leave(unpaidStay);
  await driver.park({ car, position: ZONE_BORDER, minutesAgo: 0 });
  await phone.capture('map-unpaid', 'payments.warnings.failed');
  await phone.press(/Panda · /);
  await phone.press('payments.title');
  await phone.capture('payment-confirm-zones', 'payments.confirm.whichZone');
  await phone.goBack();
  await phone.goBack();

  await phone.openTab('Settings');
  await phone.press('settings.receipts');
  await phone.capture('receipts', /AB 123 CD · \d/);
  await phone.press('payments.status.failed');
  await phone.capture('receipt-unpaid', 'payments.receipt.failedTitle');
  await phone.press('payments.receipt.retry');
  await phone.capture('receipt-card-dialog', 'payments.cards.choose');
  await phone.press('common.cancel');
  await phone.goBack();
  await phone.goBack();

  await phone.press('settings.cards');
  await phone.capture('cards', 'payments.cards.privacy');
  await phone.press('payments.cards.removeLabel');
  await phone.capture('cards-remove-dialog', 'payments.cards.removeMessage');
}
