export async function capturePaymentWarnings(phone, seeder) {
  const driver = await seeder.createDriver();
  const car = await driver.addCar();
  const stay = await driver.park({ car, minutesAgo: 0, minutesLeft: 60 });
  await driver.startPayment(stay, await driver.addCard());
  await driver.updateCar(car, { plate: 'AB128CD' });
  await phone.signIn(driver);

  await phone.capture('map-plate-changed', 'payments.warnings.otherPlate');
  await phone.press(/Panda · /);
  await phone.capture('stay-plate-changed', 'stays.active.title');
  await phone.press('payments.warnings.open');
  await phone.capture('payment-plate-changed', 'payments.running.chargedOnce');
  await phone.goBack();

  // Chromium warns about each reconnection that the fake phone cuts.
  phone.expectProblem(/WebSocket is closed before the connection is established/);
  await phone.setDeviceState({ isOnline: false });
  await phone.press('stays.leave');
  await phone.captureToast('map-left-offline-toast');
  await phone.capture('map-left-offline', 'payments.warnings.unsentStopTitle');
}
