export async function captureSpaces(phone, seeder) {
  const driver = await seeder.createDriver();
  await seeder.earnCredits(driver, await driver.addCar());
  const upcomingStay = await seeder.shareSpaces();
  await phone.signIn(driver);
  await phone.capture('map', 'spaces.summary.count_other');

  await phone.press('spaces.summary.count_other');
  await phone.capture('space-list', 'map.carPark.nearest_other');
  await phone.press(/^Autorimessa Demo/);
  await phone.capture('car-park', 'map.carPark.note');
  await phone.goBack();

  await phone.press(/ [67] min, /);
  await phone.capture('space-upcoming', 'spaces.detail.stillParked');
  await phone.press('map.driveThere');
  await phone.capture('space-en-route', 'spaces.detail.enRoute');
  await (await seeder.createDriver()).takeSpace(upcomingStay);
  await phone.capture('space-gone', 'spaces.gone.title');
  await phone.goBack();

  await phone.press('spaces.shouldBeFree');
  await phone.capture('space-restricted-zone', 'map.restrictedZone.message');
  await phone.press('spaces.detail.report');
  await phone.capture('space-reported', 'spaces.gone.reportedTitle');
  await phone.goBack();

  await phone.press('spaces.freeNow');
  await phone.capture('space', 'spaces.detail.driverLeft');
  await phone.press('spaces.detail.take');
  await phone.capture('space-taken', 'spaces.taken.title');
}
