import { fireEvent, screen } from '@testing-library/react-native';

import { getSpaceMarkerImage } from '../../src/theme/markerImages';
import { formatClockTime } from '../../src/utils/time';
import {
  getServerStays,
  parkFromMap,
  press,
  submitParkForm,
  typeFirstCar,
  waitForReminders,
  waitForServerStays,
} from '../stays/appActions';
import { renderApp } from '../support/renderApp';
import { createAccount, createCar, createStay, START_POSITION } from '../support/server';

async function createAccountWithCar() {
  const account = await createAccount();
  await createCar(account);
  return account;
}

test('acceptance check 1: a first stay has a 60-minute countdown and a pin at the position', async () => {
  const account = await createAccount();
  const app = await renderApp({ account });

  await press(app, 'Park here');
  await typeFirstCar(app);
  await press(app, '+1h', 'radio');
  await submitParkForm(app);

  expect(screen.getByRole('timer')).toHaveTextContent(/^(60:00|59:\d\d)$/);
  await press(app, 'Navigate to car');
  expect(await screen.findByRole('img', { name: 'Panda' })).toHaveProp('position', START_POSITION);
  await waitForServerStays(account, [{ ...START_POSITION, state: 'active' }]);
});

test('acceptance check 2: a stay that ends in 12 minutes is reminded about 2 minutes later', async () => {
  const app = await renderApp({ account: await createAccountWithCar() });
  await press(app, 'Park here');
  await press(app, 'Custom', 'radio');
  await app.advanceClock(60 - new Date().getSeconds());
  const endTime = formatClockTime(Date.now() + 12 * 60_000);
  await fireEvent.changeText(screen.getByLabelText('HH:MM'), endTime);
  await press(app, 'Done');
  await submitParkForm(app);
  await waitForReminders(app, 3);

  await app.advanceClock(60);
  expect(app.device.getState().presentedNotifications).toEqual([]);
  await app.advanceClock(60);

  expect(app.device.getState().presentedNotifications).toHaveLength(1);
  expect(app.device.getState().presentedNotifications[0].title).toContain(`ends at ${endTime}`);
});

test('acceptance check 3: leaving early frees the space for others and earns 1 credit', async () => {
  const [sharer, seeker] = [await createAccount(), await createAccount()];
  await createStay(sharer);
  const app = await renderApp({ account: sharer });
  await press(app, /Panda.*Ends/);

  await press(app, 'I’m leaving');

  expect(await screen.findByRole('button', { name: '1 credit' })).toBeOnTheScreen();
  await screen.unmount();
  await renderApp({ account: seeker });
  expect(await screen.findByRole('button', { name: /^Free now/ })).toHaveProp(
    'image',
    getSpaceMarkerImage({ minutesLeft: 0, departureConfirmed: true }),
  );
});

test('acceptance check 9: with location refused, a stay is saved at a manual pin', async () => {
  const account = await createAccountWithCar();
  const app = await renderApp({ account, deviceState: { locationPermission: 'denied' } });
  await press(app, 'Park here');
  await press(app, 'Choose a city');
  await app.user.type(await screen.findByLabelText('Search for a city'), 'Milano');
  await press(app, 'Milano');

  await screen.findByText(/^Location is off\. Move the map/);
  await fireEvent(screen.getByTestId('map'), 'pan', { lat: 45.47, lng: 9.2 });
  await press(app, 'My car is here');
  await submitParkForm(app);

  await waitForServerStays(account, [{ lat: 45.47, lng: 9.2 }]);
});

test('acceptance check 10: a stay saved offline syncs when the connection returns', async () => {
  const account = await createAccountWithCar();
  const app = await renderApp({ account });
  await press(app, 'Park here');
  await screen.findByRole('radio', { name: 'Panda' });
  await app.setOnline(false);
  await app.restart();

  await parkFromMap(app);

  expect(screen.getByText(/^Saved on this phone · syncs/)).toBeOnTheScreen();
  await waitForReminders(app, 3);
  expect(await getServerStays(account)).toEqual([]);
  await app.setOnline(true);
  await waitForServerStays(account, [START_POSITION]);
});
