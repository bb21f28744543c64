import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import ActiveStayScreen from '../../src/screens/stays/ActiveStayScreen';
import { createRefusal } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';
import { buildResponses, buildStay, getRequestBodies, getTimestamp, setTimeOfDay } from './records';

beforeEach(() => setTimeOfDay('14:18'));

async function renderActiveStay({ stay, responses, ...options } = {}) {
  const result = await renderScreen(ActiveStayScreen, {
    params: { stayId: 'stay' },
    responses: { ...buildResponses({ stays: [buildStay(stay)] }), ...responses },
    ...options,
  });
  await screen.findByRole('timer');
  return {
    ...result,
    press: async (name) => result.user.press(await screen.findByRole('button', { name })),
  };
}

test('shows the time left, the street, the car and when the space becomes visible', async () => {
  await renderActiveStay();

  expect(screen.getByRole('timer', { name: '42 min left' })).toBeOnTheScreen();
  expect(screen.getByText('Via Omboni')).toBeOnTheScreen();
  expect(screen.getByText('Panda')).toBeOnTheScreen();
  expect(screen.getByText('Visible from 14:30')).toBeOnTheScreen();
});

test('an expired stay counts up', async () => {
  setTimeOfDay('15:07');

  await renderActiveStay();

  expect(screen.getByRole('timer', { name: '7 min over' })).toHaveTextContent(/^\+07:\d\d$/);
});

test('a stay that began yesterday shows the day', async () => {
  await renderActiveStay({ stay: { startAt: '2027-03-09T20:05:00Z' } });

  expect(screen.getByText('Parked yesterday 21:05')).toBeOnTheScreen();
});

test('a stay with no known street has a label', async () => {
  await renderActiveStay({ stay: { street: null, city: null } });

  expect(screen.getByText('Saved spot')).toBeOnTheScreen();
});

test('says when to start walking', async () => {
  await renderActiveStay({ deviceState: { position: { lat: 45.4712, lng: 9.2085 } } });

  expect(await screen.findByText(/^640 m away · start walking by 14:\d\d$/)).toBeOnTheScreen();
});

test('a quick extension adds to the planned end', async () => {
  const { press, requests } = await renderActiveStay();

  await press('+30m');

  expect(await screen.findByText('left · until 15:30')).toBeOnTheScreen();
  expect(getRequestBodies(requests, 'POST /stays/stay/extend')).toEqual([
    { plannedEndAt: getTimestamp('15:30') },
  ]);
});

test.each([
  ['14:45', 'Choose a time after the current end.'],
  ['14:10', 'A stay can last 24 hours at most.'],
])('a custom extension to %s is refused', async (clockTime, message) => {
  const { press } = await renderActiveStay();
  await press('Custom');
  await fireEvent.changeText(screen.getByLabelText('HH:MM'), clockTime);

  await press('Done');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a refused write marks the stay as not synced, with the reason', async () => {
  const { press } = await renderActiveStay({
    responses: { 'POST /stays/stay/extend': createRefusal(410, 'stay_deleted', 'It was deleted.') },
  });

  await press('+30m');

  expect(
    await screen.findByRole('alert', { name: /Not synced.*It was deleted/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('left · until 15:30')).toBeOnTheScreen();
});

test('a change made offline says that it is saved on the phone', async () => {
  const { press, setDeviceState } = await renderActiveStay();
  await setDeviceState({ isOnline: false });

  await press('+15m');

  expect(await screen.findByText(/^Saved on this phone/)).toBeOnTheScreen();
});

test.each([
  ['Delete', 1],
  ['Cancel', 0],
])('answering %s to the deletion question sends %i requests', async (answer, requestCount) => {
  const { press, requests } = await renderActiveStay();
  await press('Delete stay');

  await press(answer);

  await waitFor(() =>
    expect(getRequestBodies(requests, 'DELETE /stays/stay')).toHaveLength(requestCount),
  );
});

test('a stay that ended on another phone says so', async () => {
  await renderScreen(ActiveStayScreen, {
    params: { stayId: 'stay' },
    responses: buildResponses({ stays: [buildStay({ endedAt: getTimestamp('14:10') })] }),
  });

  expect(await screen.findByRole('heading', { name: 'This stay has ended' })).toBeOnTheScreen();
});

describe('permission banners', () => {
  test('denied notifications open the system settings', async () => {
    const { press } = await renderActiveStay({ deviceState: { notificationPermission: 'denied' } });

    await press('Turn on');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('allowing exact alarms removes their banner', async () => {
    const { press } = await renderActiveStay({ deviceState: { canScheduleExactAlarms: false } });

    await press('Allow');

    await waitFor(() => expect(screen.queryByText(/may arrive late/)).not.toBeOnTheScreen());
  });
});
