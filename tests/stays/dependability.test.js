import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { io } from 'socket.io-client';

import { getClockOffset, setClockOffset } from '../../dev/fakes/clock';
import { renderApp } from '../support/renderApp';
import { advanceServerClock, createAccount, createStay, endStay } from '../support/server';
import {
  getServerStays,
  parkFromMap,
  press,
  submitParkForm,
  typeFirstCar,
  waitForReminders,
  waitForServerStays,
} from './appActions';

jest.mock('socket.io-client', () => ({ io: jest.fn(jest.requireActual('socket.io-client').io) }));

const getSocket = () => io.mock.results.at(-1).value;
const waitForSocket = () => waitFor(() => expect(getSocket().connected).toBe(true));

/** The app of a driver whose Panda is parked for an hour, once its reminders are scheduled. */
async function renderParkedApp(options) {
  const account = await createAccount();
  const stay = await createStay(account);
  const app = await renderApp({ account, ...options });
  const [reminder] = await waitForReminders(app, 3);
  await waitForSocket();
  return { account, stay, app, reminder };
}

function addMinutes(timestamp, minutes) {
  return Date.parse(timestamp) + minutes * 60_000;
}

function waitForFirstReminder(app, expectedTime) {
  return waitFor(() =>
    expect(app.device.getState().scheduledNotifications[0].data.time).toBe(expectedTime),
  );
}

describe('offline', () => {
  test('a car, a stay, an extension and a departure are replayed after a restart', async () => {
    const account = await createAccount();
    const app = await renderApp({ account, deviceState: { isOnline: false } });
    await press(app, 'Park here');
    await typeFirstCar(app);
    await submitParkForm(app);
    await press(app, '+30m');
    await screen.findByText(/^Extended until/);
    await press(app, 'I’m leaving');
    await screen.findByText(/^Stay ended/);
    await app.restart();
    await screen.findByRole('button', { name: 'Park here' });

    await app.setOnline(true);

    await waitForServerStays(account, [{ state: 'ended' }]);
    const [stay] = await getServerStays(account);
    expect(Math.round((Date.parse(stay.plannedEndAt) - Date.parse(stay.startAt)) / 60_000)).toBe(
      90,
    );
  });

  test('the app opens signed in, with the parked car, when the server is unreachable', async () => {
    const { app } = await renderParkedApp();

    await app.restart(() => app.setServerReachable(false));

    expect(await screen.findByRole('timer')).toBeOnTheScreen();
  });

  test('a write made during an outage is sent when the server returns', async () => {
    const { app, account } = await renderParkedApp();
    app.setServerReachable(false);
    await parkFromMap(app);

    app.setServerReachable(true);

    await waitForServerStays(account, [{ state: 'active' }, { state: 'ended' }]);
  });
});

describe('reminders', () => {
  test('a tap opens the stay from a cold start', async () => {
    const { app, reminder } = await renderParkedApp();

    await app.restart(() => app.device.respondToNotification(reminder));

    expect(await screen.findByRole('heading', { name: 'Your stay' })).toBeOnTheScreen();
  });

  test('"+30 min" delivered twice, and again after a restart, extends once', async () => {
    const { app, account, stay, reminder } = await renderParkedApp();
    const respond = async () => app.device.respondToNotification(reminder, 'extend');

    await act(() => Promise.all([respond(), respond()]));
    await waitForFirstReminder(app, addMinutes(stay.plannedEndAt, 20));
    await app.restart(respond);
    await screen.findByRole('timer');
    await act(async () => app.device.respondToNotification(reminder, 'leave'));

    await waitForServerStays(account, [{ state: 'ended' }]);
    expect(Date.parse((await getServerStays(account))[0].plannedEndAt)).toBe(
      addMinutes(stay.plannedEndAt, 30),
    );
  });

  test('"I’m leaving" ends the stay from a cold start and cancels its reminders', async () => {
    const { app, account, reminder } = await renderParkedApp();

    await app.restart(() => app.device.respondToNotification(reminder, 'leave'));

    await waitForServerStays(account, [{ state: 'ended' }]);
    await waitForReminders(app, 0);
  });

  test('follow a lead time changed on another phone', async () => {
    const { app, account, stay } = await renderParkedApp();

    await account.api.patch('/me', { reminderLeadMin: 15 });

    await waitForFirstReminder(app, addMinutes(stay.plannedEndAt, -15));
  });

  test('follow a departure made on another phone while this one was in the background', async () => {
    const { app, account, stay } = await renderParkedApp();
    await app.setAppState('background');
    await endStay(account, stay);

    await app.setAppState('active');

    await waitForReminders(app, 0);
  });

  test('are scheduled 2 hours later on a phone whose clock is 2 hours fast', async () => {
    const { app, stay } = await renderParkedApp();

    await app.restart(() => setClockOffset(getClockOffset() + 120 * 60_000));

    await waitFor(() => {
      const { at } = app.device.getState().scheduledNotifications[0];
      expect(Math.round((at - Date.parse(stay.plannedEndAt)) / 60_000)).toBe(110);
    });
    await screen.unmount();
    await advanceServerClock(0);
  });

  test('survive a revoked token', async () => {
    const { app, account } = await renderParkedApp();
    const [token] = Object.values(app.device.getState().secureItems);

    await account.api.post('/auth/sign-out', {}, { headers: { Authorization: `Bearer ${token}` } });

    expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
    expect(app.device.getState().scheduledNotifications).toHaveLength(3);
    expect(getSocket().connected).toBe(false);
  });
});

test('the socket is closed in the background and reopened in the foreground', async () => {
  const { app } = await renderParkedApp();

  await app.setAppState('background');
  expect(getSocket()).toMatchObject({ connected: false, active: false });
  await app.setAppState('active');

  await waitForSocket();
});

test('a note and its photo are removed with the stay', async () => {
  const { app, account, stay, reminder } = await renderParkedApp();
  await act(async () => app.device.respondToNotification(reminder));
  await press(app, /Add a note or photo/);
  await app.user.type(await screen.findByLabelText('Note'), 'Bay 114');
  await press(app, /Take a photo/);
  await screen.findByRole('img', { name: 'Photo of the spot' });
  await press(app, 'Done');

  await endStay(account, stay);

  await waitFor(async () => {
    const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedItems)).not.toContain('Bay 114');
  });
  expect(app.device.getState().photoIds).toEqual([]);
});
