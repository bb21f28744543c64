export async function capturePermissions(phone, seeder) {
  const driver = await seeder.createDriver();
  await driver.addCar();
  await phone.setDeviceState({
    locationPermission: 'denied',
    notificationPermission: 'denied',
    cameraPermission: 'denied',
  });
  await phone.signIn(driver);
  await phone.capture('map-no-position', 'map.start.title');
  await phone.openTab('Store');
  await phone.capture('store-no-position', /^Exterior car wash/);
  await phone.openTab('Map');

  await phone.press('map.parkHere');
  await phone.capture('park-here-no-position', 'stays.pin.noCityTitle');
  await phone.press('stays.pin.chooseCity');
  await phone.capture('cities', 'map.cities.search');
  await phone.fill('map.cities.search', 'Atlantide');
  await phone.capture('cities-empty', 'map.cities.emptyTitle');
  await phone.fill('map.cities.search', 'Milano');
  await phone.press(/^Milano/);
  await phone.capture('park-here-location-denied', 'stays.pin.locationOff');

  await phone.press('stays.pin.confirm');
  await phone.press('stays.note.add');
  await phone.press('stays.note.take');
  await phone.capture('note-camera-denied', 'stays.note.accessDenied');
  await phone.press('common.done');
  await phone.press('stays.park.submit');
  await phone.capture('stay-notifications-denied', 'reminders.notificationsOff');
  await phone.setDeviceState({ notificationPermission: 'granted', canScheduleExactAlarms: false });
  await phone.capture('stay-exact-alarms-denied', 'reminders.exactAlarmsOff');
  await phone.press('stays.navigate.action');
  await phone.capture('navigate-location-denied', 'stays.navigate.locationOff');
  await phone.goBack();
  await phone.goBack();
  await phone.capture('map-location-denied', 'map.location.off');

  await phone.setDeviceState({ locationPermission: 'granted', accuracyMeters: 120 });
  await phone.press('map.parkHere');
  await phone.capture('park-here-inaccurate', 'stays.pin.inaccurate');
}
