const LIST_PATHS =
  /^\/(spaces|cars|stays|coupons|redemptions|credit-entries|cards|payment-sessions)$/;

/** Visits every list, and captures it once it shows the text that `getText` gives for its name. */
async function captureLists(phone, state, getText) {
  const captureList = (name) => phone.capture(`${name}-${state}`, getText(name));

  await phone.openTab('Store');
  await captureList('store');
  await phone.press('store.sections.myCoupons');
  await captureList('my-coupons');
  await phone.openTab('Wallet');
  await captureList('wallet');
  await phone.openTab('Cars');
  await captureList('cars');
  await phone.openTab('Settings');
  const rowTexts = {
    history: 'cars.history',
    cards: 'settings.cards',
    receipts: 'settings.receipts',
  };
  for (const [name, rowText] of Object.entries(rowTexts)) {
    await phone.press(rowText);
    await captureList(name);
    await phone.goBack();
  }
}

export async function captureLoadingStates(phone, seeder) {
  await phone.holdRequests(LIST_PATHS);
  await phone.signIn(await seeder.createDriver());
  await phone.capture('map-loading', 'spaces.summary.loading');
  await captureLists(phone, 'loading', () => 'common.loading');
}

export async function captureErrorStates(phone, seeder) {
  await phone.failRequests(LIST_PATHS);
  await phone.signIn(await seeder.createDriver());
  await phone.capture('map-error', 'spaces.summary.unavailable');
  await captureLists(phone, 'error', () => 'common.errorTitle');
}

const EMPTY_TEXTS = {
  store: 'store.noneNearby.title',
  'my-coupons': 'store.noCoupons.title',
  wallet: 'wallet.guide.title',
  cars: 'cars.empty.title',
  history: 'stays.history.emptyTitle',
  cards: 'payments.cards.emptyTitle',
  receipts: 'payments.receipts.emptyTitle',
};
// No demo business, street or payment zone is near it.
const PALERMO = { lat: 38.1157, lng: 13.3615 };

export async function captureEmptyStates(phone, seeder) {
  await phone.setDeviceState({ position: PALERMO });
  await phone.signIn(await seeder.createDriver());
  await phone.capture('map-empty', 'spaces.empty.title');
  await phone.press('spaces.empty.title');
  await phone.capture('space-list-empty', 'spaces.empty.message');
  await phone.goBack();
  await phone.press('map.parkHere');
  await phone.capture('park-here-first-car', 'stays.park.firstCar');
  await phone.goBack();
  await captureLists(phone, 'empty', (name) => EMPTY_TEXTS[name]);
}
