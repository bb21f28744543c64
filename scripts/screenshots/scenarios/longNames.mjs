import { getOffsetPosition } from '../seed.mjs';

const LONG_CAR_NAME = 'Alfa Romeo Giulietta aziendale';
const LONG_TEXTS_BY_FIELD = {
  street: 'Piazzale Demo Santa Maria delle Grazie al Naviglio',
  title: 'Lavaggio completo con igienizzazione degli interni e ceratura a mano',
  description: 'Lavaggio completo con igienizzazione degli interni e ceratura a mano',
  name: 'Autolavaggio e Autorimessa Demo di Porta Venezia',
};

function lengthenTexts(body) {
  return JSON.parse(JSON.stringify(body), (key, value) =>
    value && key in LONG_TEXTS_BY_FIELD ? LONG_TEXTS_BY_FIELD[key] : value,
  );
}

export async function captureLongNames(phone, seeder) {
  const driver = await seeder.createDriver({ name: 'amministrazione.flotta.aziendale.demo' });
  const car = await driver.addCar({ nickname: LONG_CAR_NAME, plate: 'MWMW123456' });
  await seeder.earnCredits(driver, car);
  await driver.park({ position: getOffsetPosition(900, 700), minutesLeft: 23 * 60 });
  await driver.park({ car, position: getOffsetPosition(90, 120), minutesLeft: 100 });
  await seeder.shareSpaces();
  await phone.rewriteResponses(/^\/(address|stays|spaces|coupons|redemptions)/, lengthenTexts);
  await phone.signIn(driver);

  await phone.capture('long-map', 'spaces.summary.count_other');
  await phone.press('map.findMyCar');
  await phone.capture('long-car-dialog', 'map.chooseCar');
  await phone.press('common.cancel');
  await phone.press('map.parkHere');
  await phone.press(/^Alfa Romeo/);
  await phone.capture('long-park-here', 'stays.park.alreadyParked');
  await phone.goBack();
  await phone.press(/aziendale · /);
  await phone.capture('long-stay', 'stays.active.title');
  await phone.goBack();
  await phone.press('spaces.summary.count_other');
  await phone.capture('long-space-list', 'spaces.list.nearYou');
  await phone.press('spaces.freeNow');
  await phone.capture('long-space', 'spaces.detail.driverLeft');
  await phone.goBack();
  await phone.goBack();

  await phone.openTab('Cars');
  await phone.capture('long-cars', 'cars.parkedUntil');
  await phone.openTab('Settings');
  await phone.capture('long-settings', 'settings.signedInAs');
  await phone.openTab('Store');
  await phone.capture('long-store', /^Lavaggio completo/);
  await phone.page
    .getByRole('button', { name: /^Lavaggio completo.*, 5 credit/ })
    .first()
    .click();
  await phone.capture('long-offer', 'store.terms');
  await phone.press('store.redeem');
  await phone.capture('long-redeem-dialog', 'store.confirm.title');
  await phone.press('store.confirm.action');
  await phone.capture('long-coupon', 'store.stateMessages.issued');
}
