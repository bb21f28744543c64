export async function captureAccount(phone, seeder) {
  const driver = await seeder.createDriver();
  await driver.park();
  await driver.addCar({ nickname: 'Golf', plate: 'FG456HJ', colour: 'blue' });
  await phone.signIn(driver);

  await phone.openTab('Cars');
  await phone.capture('cars', 'cars.parkedUntil');
  await phone.press(/^Golf/);
  await phone.capture('car-form', 'cars.editTitle');
  await phone.press('cars.delete.action');
  await phone.capture('car-delete-dialog', 'cars.delete.title');
  await phone.press('common.cancel');
  await phone.goBack();
  await phone.press('cars.newTitle');
  await phone.fill('cars.fields.plate', 'A');
  await phone.press('common.save');
  await phone.capture('car-form-invalid', 'cars.errors.plateInvalid');
  await phone.goBack();
  await phone.capture('discard-dialog', 'common.discard.title');
  await phone.press('common.discard.confirm');

  await phone.openTab('Settings');
  await phone.capture('settings', 'settings.reminder.title');
  await phone.press('settings.language.title');
  await phone.capture('language-dialog', /^Italiano/);
  await phone.press('common.cancel');
  await phone.press('settings.signOut.action');
  await phone.capture('sign-out-dialog', 'settings.signOut.title');
  await phone.press('common.cancel');
  await phone.press('settings.privacy.title');
  await phone.capture('privacy', 'settings.privacy.introduction');
  await phone.goBack();
  await phone.press('settings.about.title');
  await phone.capture('about', 'settings.about.description');
  await phone.goBack();
  await phone.press('settings.deleteAccount.title');
  await phone.capture('delete-account', 'settings.deleteAccount.lossTitle');
  await phone.press('settings.deleteAccount.action');
  await phone.capture('delete-account-dialog', 'settings.deleteAccount.confirmTitle');
}
