import { getOffsetPosition } from '../seed.mjs';

export async function captureOffline(phone, seeder) {
  const driver = await seeder.createDriver();
  await seeder.earnCredits(driver, await driver.addCar());
  await seeder.shareSpaces();
  await phone.signIn(driver);
  await phone.waitForText('spaces.summary.nearest');
  await phone.openTab('Wallet');
  await phone.waitForText('wallet.reasons.share');
  await phone.openTab('Store');
  await phone.waitForText(/^Exterior car wash/);

  // Chromium warns about each reconnection that the fake phone cuts.
  phone.expectProblem(/WebSocket is closed before the connection is established/);
  await phone.setDeviceState({ isOnline: false });
  await phone.capture('store-offline', 'store.offersOffline');
  await phone.press(/^Exterior car wash/);
  await phone.capture('offer-offline', 'store.refusals.offline');
  await phone.goBack();
  await phone.openTab('Wallet');
  await phone.capture('wallet-offline', 'wallet.offline');
  await phone.openTab('Cars');
  await phone.capture('cars-offline', 'cars.offline');
  await phone.openTab('Settings');
  await phone.capture('settings-offline', 'settings.offline');
  await phone.press('settings.cards');
  await phone.capture('cards-offline', 'common.offline');
  await phone.goBack();

  await phone.openTab('Map');
  await phone.press('spaces.summary.count_other');
  await phone.capture('space-list-offline', 'spaces.list.nearYou');
  await phone.press('spaces.freeNow');
  await phone.capture('space-offline', 'spaces.detail.stale');
  await phone.goBack();
  await phone.goBack();
  await phone.press('map.parkHere');
  await phone.capture('park-here-offline', 'payments.offer.offline');
  await phone.press('stays.park.submit');
  await phone.setDeviceState({ position: getOffsetPosition(-110, 60) });
  await phone.capture('stay-offline', 'stays.active.offlinePending');
  await phone.goBack();
  await phone.capture('map-offline', 'map.stay.savedOnPhone');
}
