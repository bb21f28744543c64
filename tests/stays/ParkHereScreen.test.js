import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import ParkHereScreen from '../../src/screens/stays/ParkHereScreen';
import { renderScreen } from '../support/renderScreen';
import {
  buildResponses,
  buildStay,
  getRequestBodies,
  getTimestamp,
  GOLF,
  PANDA,
  setTimeOfDay,
} from './records';

const Stack = createNativeStackNavigator();

function MapPlaceholder({ navigation }) {
  useEffect(() => navigation.navigate('ParkHere'), [navigation]);
  return null;
}

function ParkHereOverMap() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Map" component={MapPlaceholder} />
      <Stack.Screen name="ParkHere" component={ParkHereScreen} />
    </Stack.Navigator>
  );
}

beforeEach(() => setTimeOfDay('14:00'));

async function renderParkHere({ cars, stays, ...options } = {}) {
  const responses = {
    ...buildResponses({ cars, stays }),
    'GET /address': { street: 'Via Omboni', city: 'Milano' },
    'POST /cars': ({ body }) => body,
    'POST /stays': ({ body }) => buildStay(body),
  };
  const result = await renderScreen(ParkHereScreen, { responses, ...options });
  const press = async (role, name) =>
    result.user.press(await screen.findByRole(role, { name, disabled: false }));

  return {
    ...result,
    press,
    /** Presses the main button and resolves to the stay that is sent. */
    async park() {
      await press('button', /^Park until/);
      await waitFor(() => expect(getRequestBodies(result.requests, 'POST /stays')).toHaveLength(1));
      return getRequestBodies(result.requests, 'POST /stays')[0];
    },
    async chooseCustomEnd(clockTime) {
      await press('radio', 'Custom');
      await fireEvent.changeText(screen.getByLabelText('HH:MM'), clockTime);
      await press('button', 'Done');
    },
  };
}

function getDurationMinutes({ startAt, plannedEndAt }) {
  return (Date.parse(plannedEndAt) - Date.parse(startAt)) / 60_000;
}

test('one tap parks for an hour, shared, at the fix', async () => {
  const { park } = await renderParkHere();

  const stay = await park();

  expect(stay).toMatchObject({ carId: 'panda', lat: 45.477, lng: 9.2085, shared: true });
  expect(getDurationMinutes(stay)).toBe(60);
});

test('opens the stay without waiting for the server', async () => {
  const hang = () => new Promise(() => {});
  const responses = {
    ...buildResponses(),
    'GET /address': hang,
    'GET /payment-zones': hang,
    'POST /stays': hang,
  };
  const { park, navigations } = await renderParkHere({ responses });

  await park();

  await waitFor(() => expect(navigations).toMatchObject([{ name: 'ActiveStay' }]));
});

test('shows the street and the accuracy', async () => {
  await renderParkHere();

  expect(await screen.findByRole('heading', { name: 'Via Omboni' })).toBeOnTheScreen();
  expect(screen.getByText(/^Milano · Accurate to \d+ m$/)).toBeOnTheScreen();
});

test('saves the chosen car, duration and privacy', async () => {
  const { press, park } = await renderParkHere({ cars: [PANDA, GOLF] });
  await press('radio', 'Golf');
  await press('radio', '+2h');
  await press('switch', 'Share this space when I leave');

  const stay = await park();

  expect([stay.carId, getDurationMinutes(stay), stay.shared]).toEqual(['golf', 120, false]);
});

test('asks for the notification permission once the stay is saved', async () => {
  const { park, device } = await renderParkHere({
    deviceState: { notificationPermission: 'undetermined' },
  });

  await park();

  await waitFor(() => expect(device.getState().notificationPermission).toBe('granted'));
});

test('says that parking a parked car ends its stay', async () => {
  await renderParkHere({ stays: [buildStay()] });

  expect(await screen.findByText(/Panda is already parked/)).toBeOnTheScreen();
});

test('says when the daily credit limit is reached', async () => {
  await renderParkHere({ account: { shareCreditsToday: 10 } });

  expect(await screen.findByText(/today’s credit limit reached/)).toBeOnTheScreen();
});

test('stays on the form when the phone cannot store the stay', async () => {
  const { press, navigations } = await renderParkHere();
  await screen.findByText('Via Omboni');
  const storeItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('disk full'));

  await press('button', /^Park until/).finally(() =>
    AsyncStorage.setItem.mockImplementation(storeItem),
  );

  expect(await screen.findByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(navigations).toEqual([]);
});

describe('with no car', () => {
  test('adds the typed car and parks it', async () => {
    const { user, park, requests } = await renderParkHere({ cars: [] });
    await user.type(await screen.findByLabelText('Nickname'), 'Panda');
    await user.type(screen.getByLabelText('Plate'), 'ab-123 cd');

    const { carId } = await park();

    expect(getRequestBodies(requests, 'POST /cars')).toEqual([
      { id: carId, nickname: 'Panda', plate: 'AB123CD', colour: null },
    ]);
  });

  test('asks before discarding the typed car', async () => {
    const { user } = await renderScreen(ParkHereOverMap);
    await user.type(await screen.findByLabelText('Nickname'), 'Panda');

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  test('shows the errors of the empty fields and saves nothing', async () => {
    const { press, navigations } = await renderParkHere({ cars: [] });

    await press('button', /^Park until/);

    expect(await screen.findAllByRole('alert')).toHaveLength(2);
    expect(navigations).toEqual([]);
  });
});

describe('custom end', () => {
  test('is saved to the minute', async () => {
    const { chooseCustomEnd, park } = await renderParkHere();
    await chooseCustomEnd('17:45');

    expect((await park()).plannedEndAt).toBe(getTimestamp('17:45'));
  });

  test('earlier than now means tomorrow', async () => {
    const { chooseCustomEnd } = await renderParkHere();

    await chooseCustomEnd('08:00');

    expect(screen.getByRole('button', { name: 'Park until tomorrow 08:00' })).toBeEnabled();
  });

  test('less than 5 minutes away is refused', async () => {
    const { chooseCustomEnd } = await renderParkHere();

    await chooseCustomEnd('14:04');

    expect(screen.getByText('Choose a time at least 5 minutes from now.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Park until 14:04' })).toBeDisabled();
  });

  test('the picker keeps its value while the clock ticks', async () => {
    const { press } = await renderParkHere();
    await press('radio', 'Custom');
    await fireEvent.changeText(screen.getByLabelText('HH:MM'), '17:45');

    await act(async () => setTimeOfDay('14:30'));
    await screen.findByText('Ends at 15:30', { includeHiddenElements: true });

    expect(screen.getByLabelText('HH:MM')).toHaveDisplayValue('17:45');
  });
});

describe('manual pin', () => {
  test.each([
    ['worse than 50 m', { accuracyMeters: 51 }],
    ['approximate', { isLocationPrecise: false }],
  ])('a fix that is %s must be confirmed', async (_name, deviceState) => {
    await renderParkHere({ deviceState });

    expect(await screen.findByText(/Your position isn’t precise here/)).toBeOnTheScreen();
  });

  test('saves the centre of the map', async () => {
    const { press, park } = await renderParkHere();
    await press('button', 'Adjust pin');
    await fireEvent(screen.getByTestId('map'), 'pan', { lat: 45.48, lng: 9.21 });
    await press('button', 'My car is here');

    expect(await park()).toMatchObject({ lat: 45.48, lng: 9.21 });
  });

  test('cannot be confirmed while the map is moving', async () => {
    await renderParkHere({ deviceState: { accuracyMeters: 80 } });
    await screen.findByRole('button', { name: 'My car is here' });

    await fireEvent(screen.getByTestId('map'), 'panStart');

    expect(screen.getByRole('button', { name: 'My car is here' })).toBeDisabled();
  });

  test('with no fix and no previous map, asks for a city instead of assuming one', async () => {
    const { press, navigations } = await renderParkHere({ deviceState: { position: null } });

    await press('button', 'Choose a city');

    expect(navigations).toMatchObject([{ name: 'CityChoice' }]);
  });

  test('the position of a taken space wins over the fix', async () => {
    const { park } = await renderParkHere({ params: { position: { lat: 45.46, lng: 9.19 } } });

    expect(await park()).toMatchObject({ lat: 45.46, lng: 9.19 });
  });
});
