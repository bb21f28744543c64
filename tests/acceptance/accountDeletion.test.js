import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { press, waitForReminders } from '../stays/appActions';
import { renderApp } from '../support/renderApp';
import { createAccount, createCar, createStay, endStay } from '../support/server';
import { signIn } from '../support/signIn';

const POSITION = { lat: 45.4771234, lng: 9.2085678 };
const NOTE = 'Level 2, by the lift';

/** Opens the app for a driver with two cars, an ended stay and an open stay. */
async function renderParkedDriver() {
  const account = await createAccount();
  await endStay(account, await createStay(account));
  const car = await createCar(account, { nickname: 'Multipla', plate: 'ZZ987YX' });
  const stay = await createStay(account, { carId: car.id, ...POSITION });
  const app = await renderApp({ account });
  await waitForReminders(app, 3);
  return { account, app, stay };
}

async function addNoteAndPhoto(app) {
  await press(app, /^Multipla · /);
  await press(app, /^Add a note or photo/);
  await app.user.paste(await screen.findByLabelText('Note'), NOTE);
  await press(app, 'Take a photo');
  await waitFor(() => expect(app.device.getState().photoIds).toHaveLength(1));
}

async function downloadData(app) {
  await press(app, 'Settings', 'tab');
  await press(app, /^Download my data/);
  await waitFor(() => expect(app.device.getState().sharedItems).toHaveLength(1));
}

async function deleteAccount(app) {
  await press(app, 'Settings', 'tab');
  await press(app, 'Delete account');
  await press(app, 'Delete my account');
  await press(app, 'Delete for good');
  await screen.findByLabelText('E-mail address');
}

/** Returns those `values` that occur in the phone's storage, keychain, files or notifications. */
async function findOnPhone({ device }, values) {
  const keys = await AsyncStorage.getAllKeys();
  const items = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  const content = JSON.stringify([keys, items, device.getState()]);
  return values.filter((value) => content.includes(value));
}

test('acceptance check 11: after deleting the account, signing in again shows an empty app', async () => {
  const { account, app } = await renderParkedDriver();

  await deleteAccount(app);
  await signIn(app, account);

  expect(await screen.findByRole('button', { name: '0 credits' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Multipla/ })).not.toBeOnTheScreen();
  await press(app, 'Cars', 'tab');
  expect(await screen.findByText('Add your first car')).toBeOnTheScreen();
  const { api, user } = await createAccount({ email: account.email });
  expect(user.id).not.toBe(account.user.id);
  expect((await api.get('/stays')).data.items).toEqual([]);
});

test('deleting the account leaves nothing of it on the phone', async () => {
  const { account, app, stay } = await renderParkedDriver();
  await addNoteAndPhoto(app);
  await app.restart();
  await downloadData(app);
  const { photoIds, secureItems } = app.device.getState();
  const values = [
    ...[account.email, account.user.id, account.user.inviteCode, secureItems.sessionToken],
    ...[stay.id, stay.carId, 'Multipla', 'ZZ987YX', '45.4771', NOTE, photoIds[0]],
  ];
  expect(await findOnPhone(app, values)).toEqual(values);

  await deleteAccount(app);

  await waitFor(async () => expect(await findOnPhone(app, values)).toEqual([]));
});

test('"Download my data" passes the account’s records to the share sheet', async () => {
  const { account, app } = await renderParkedDriver();

  await downloadData(app);

  expect(app.device.getState().sharedItems[0].value).toMatchObject({
    account: { email: account.email },
    cars: [{ plate: 'AB123CD' }, { plate: 'ZZ987YX' }],
    stays: [{ state: 'ended' }, { state: 'active', ...POSITION }],
  });
});

test('deleting the account on another device signs this phone out', async () => {
  const { account } = await renderParkedDriver();

  await account.api.delete('/me');

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});
