export async function captureLocating(phone, seeder) {
  const driver = await seeder.createDriver();
  await driver.addCar();
  await phone.setDeviceState({ isFixPending: true });
  await phone.signIn(driver);

  await phone.capture('map-locating', 'map.start.locating');
  await phone.press('map.parkHere');
  await phone.capture('park-here-locating', 'stays.park.locatingHint');
  await phone.setDeviceState({ isFixPending: false, position: null });
  await phone.press('stays.pin.chooseCity');
  await phone.fill('map.cities.search', 'Milano');
  await phone.press(/^Milano/);
  await phone.capture('park-here-no-signal', 'stays.pin.noFix');
  await phone.goBack();
  await phone.capture('map-no-signal', 'map.location.noSignal');
}
