import { getOffsetPosition } from '../seed.mjs';

export async function captureParking(phone, seeder) {
  const driver = await seeder.createDriver();
  const car = await driver.addCar();
  await driver.addCar({ nickname: 'Golf', plate: 'FG456HJ', colour: 'blue' });
  await phone.signIn(driver);

  await phone.press('map.parkHere');
  await phone.capture('park-here', 'payments.title');
  await phone.press('stays.durations.custom');
  await phone.capture('park-here-time-picker', 'stays.pickerTitle');
  await phone.press('common.cancel');
  await phone.press('stays.pin.adjust');
  await phone.capture('park-here-adjust-pin', 'stays.pin.instruction');
  await phone.goBack();

  await phone.press('stays.park.submit');
  await phone.captureToast('stay-toast');
  await phone.setDeviceState({ position: getOffsetPosition(-190, -260) });
  await phone.advanceClock(17 * 60);
  await phone.capture('stay', 'stays.active.walkBy');

  await phone.press('stays.note.add');
  await phone.capture('note-empty', 'stays.note.take');
  await phone.fill('stays.note.label', 'B12');
  await phone.press('stays.note.take');
  await phone.capture('note', 'stays.note.retake');
  await phone.press('common.done');

  await phone.press('stays.navigate.action');
  await phone.capture('navigate', 'stays.navigate.walk');
  await phone.setDeviceState({ position: getOffsetPosition(4, 4) });
  await phone.capture('navigate-arrived', 'stays.navigate.arrived');
  await phone.goBack();

  await phone.press('stays.delete.action');
  await phone.capture('stay-delete-dialog', 'stays.delete.title');
  await phone.press('common.cancel');
  await phone.advanceClock(50 * 60);
  await phone.capture('stay-expired', 'stays.active.expired');
  await phone.goBack();
  await phone.capture('map-stay-expired', 'map.stay.expired');

  await phone.openTab('Cars');
  await phone.press('cars.overdue');
  await phone.press('stays.leave');
  await phone.press('cars.history');
  await phone.capture('history', 'stays.history.delete');
  await phone.goBack();

  const stay = await driver.park({ car });
  await phone.press('cars.parkedUntil');
  await phone.waitForText('stays.active.title');
  await driver.leave(stay);
  await phone.capture('stay-closed', 'stays.ended.title');
}
