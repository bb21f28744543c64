import { act, screen, waitFor } from '@testing-library/react-native';
import { io } from 'socket.io-client';

import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import StaySupervisor from '../../src/screens/stays/StaySupervisor';
import { getRequestBodies, getTimestamp } from '../stays/records';
import { renderScreen } from '../support/renderScreen';

jest.mock('socket.io-client', () => ({ io: jest.fn(jest.requireActual('socket.io-client').io) }));

const PUSH = { title: 'Your stay ends at 15:00', body: 'Head back.', at: getTimestamp('14:50') };

function receivePush() {
  const listeners = io.mock.results.at(-1).value.listeners('push');
  return act(async () => listeners.forEach((listener) => listener(PUSH)));
}

test('shows a push for which the phone had no reminder', async () => {
  const { device } = await renderScreen(StaySupervisor);

  await receivePush();

  await waitFor(() =>
    expect(device.getState().presentedNotifications).toMatchObject([{ title: PUSH.title }]),
  );
});

test('shows the push inside the app when notifications are denied', async () => {
  await renderScreen(StaySupervisor, { deviceState: { notificationPermission: 'denied' } });

  await receivePush();

  expect(await screen.findByText('Your stay ends at 15:00')).toBeOnTheScreen();
});

test('registers the push token', async () => {
  const getPushToken = async () => ({ token: 'apns-token', platform: 'ios' });
  const notifications = { ...createFakeDevice().notifications, getPushToken };

  const { requests } = await renderScreen(StaySupervisor, { adapters: { notifications } });

  await waitFor(() =>
    expect(getRequestBodies(requests, 'PUT /me/push-token')).toEqual([
      { token: 'apns-token', platform: 'ios' },
    ]),
  );
});
