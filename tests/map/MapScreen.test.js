import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeTileArchive } from '../../dev/fakes/tileArchive';
import MapScreen from '../../src/screens/map/MapScreen';
import {
  CAR,
  CAR_PARK,
  createOpenStay,
  createSpace,
  getPositionAt,
  renderMapScreen,
  START_POSITION,
} from './fixtures';

const FREE_MARKER = { name: 'Free now, Via Lazzaretto' };
const CAR_MARKER = { name: 'Your car: Panda' };

const renderMap = (options) => renderMapScreen(MapScreen, options);
const panMap = async (center) => fireEvent(await screen.findByTestId('map'), 'pan', center);

describe('spaces', () => {
  test.each([
    [{}, 'Free now, Via Lazzaretto'],
    [{ departureConfirmed: false }, 'Should be free, Via Lazzaretto'],
    [{ minutes: 18 }, 'Free in 18 min, Via Lazzaretto'],
    [{ street: null }, 'Free now, Street space'],
  ])('labels the marker of %j as "%s"', async (fields, name) => {
    await renderMap({ spaces: [createSpace(fields)] });

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('opens the space of a pressed marker', async () => {
    const { user, navigations } = await renderMap({ spaces: [createSpace()] });

    await user.press(await screen.findByRole('button', FREE_MARKER));

    expect(navigations).toMatchObject([{ name: 'SpaceDetail', params: { spaceId: 'space-1' } }]);
  });

  test('summarizes the spaces that are free within 10 minutes', async () => {
    const spaces = [
      createSpace({ id: 'later', minutes: 25, meters: 50, street: 'Via Lecco' }),
      createSpace({ id: 'free' }),
      createSpace({ id: 'soon', minutes: 7, meters: 600, street: 'Viale Tunisia' }),
    ];
    await renderMap({ spaces });

    expect(await screen.findByText('2 spaces within 10 minutes')).toBeOnTheScreen();
    expect(screen.getByText('Nearest: Via Lazzaretto · 240 m')).toBeOnTheScreen();
  });

  test('offers the nearest car park when no space is shared', async () => {
    await renderMap({ carParks: [CAR_PARK] });

    expect(await screen.findByText('Car park: Machiavelli · 400 m')).toBeOnTheScreen();
  });

  test('says how to share a space when nothing is nearby', async () => {
    await renderMap();

    expect(await screen.findByText('Share yours when you park and earn credits')).toBeOnTheScreen();
  });

  test('hides spaces under the Deals filter, and keeps the car’s pin', async () => {
    const { user } = await renderMap({
      spaces: [createSpace()],
      cars: [CAR],
      stays: [createOpenStay()],
    });
    await screen.findByRole('button', FREE_MARKER);

    await user.press(screen.getByRole('tab', { name: 'Deals' }));

    expect(screen.queryByRole('button', FREE_MARKER)).toBeNull();
    expect(await screen.findByRole('button', CAR_MARKER)).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('follows the driver', async () => {
    const { device, setDeviceState } = await renderMap();
    await screen.findByTestId('map');

    await setDeviceState({ position: { lat: 45.48, lng: 9.21 } });

    await waitFor(() =>
      expect(device.getState().mapCamera.center).toEqual({ lat: 45.48, lng: 9.21 }),
    );
  });

  test('stays where it was panned when a new fix arrives', async () => {
    const { device, setDeviceState } = await renderMap({ spaces: [createSpace()] });
    await panMap({ lat: 45.46, lng: 9.19 });

    await setDeviceState({ position: getPositionAt(100) });

    await screen.findByText('Nearest: Via Lazzaretto · 140 m');
    expect(device.getState().mapCamera.center).toEqual({ lat: 45.46, lng: 9.19 });
  });

  test('returns to the driver on request', async () => {
    const { user, device } = await renderMap();
    await panMap({ lat: 45.46, lng: 9.19 });

    await user.press(screen.getByRole('button', { name: 'Centre on my position' }));

    expect(device.getState().mapCamera.center).toEqual(START_POSITION);
  });

  test('measures from the driver, not from the panned centre', async () => {
    const { user } = await renderMap({ spaces: [createSpace()] });
    await screen.findByRole('button', FREE_MARKER);

    await panMap(getPositionAt(9000));
    await user.press(screen.getByRole('tab', { name: 'Spaces' }));

    expect(screen.getByText('Nearest: Via Lazzaretto · 240 m')).toBeOnTheScreen();
  });
});

describe('with location refused', () => {
  const deviceState = { locationPermission: 'denied' };

  test('opens on a choice of cities and assumes none', async () => {
    const { listRequests } = await renderMap({ deviceState });

    expect(
      await screen.findByRole('heading', { name: 'Where are you parking?' }),
    ).toBeOnTheScreen();
    expect(listRequests('GET /spaces')).toEqual([]);
  });

  test('searches from the centre of the map', async () => {
    const { user, listRequests } = await renderMap({ deviceState });
    await user.press(await screen.findByRole('button', { name: 'Torino' }));

    await panMap({ lat: 45.0612, lng: 7.6783 });

    await waitFor(() =>
      expect(listRequests('GET /spaces').at(-1).params).toEqual({ lat: 45.0612, lng: 7.6783 }),
    );
  });

  test('opens on the parked car', async () => {
    await renderMap({ deviceState, cars: [CAR], stays: [createOpenStay()] });

    expect(await screen.findByRole('button', CAR_MARKER)).toBeOnTheScreen();
  });
});

describe('Find my car', () => {
  const pressFindMyCar = (user) => user.press(screen.getByRole('button', { name: 'Find my car' }));

  test('says when no car is parked', async () => {
    const { user } = await renderMap();

    await pressFindMyCar(user);

    expect(await screen.findByText(/^No car is parked/)).toBeOnTheScreen();
  });

  test('navigates to the only parked car', async () => {
    const { user, navigations } = await renderMap({ cars: [CAR], stays: [createOpenStay()] });
    await screen.findByText('Panda · Viale Piave');

    await pressFindMyCar(user);

    expect(navigations).toMatchObject([{ name: 'NavigateToCar', params: { stayId: 'stay-1' } }]);
  });

  test('lets the driver choose among several cars', async () => {
    const { user, navigations } = await renderMap({
      cars: [CAR, { ...CAR, id: 'car-2', nickname: 'Golf' }],
      stays: [createOpenStay(), createOpenStay({ id: 'stay-2', carId: 'car-2' })],
    });
    await screen.findByText('Golf · Viale Piave');

    await pressFindMyCar(user);
    await user.press(await screen.findByText('Golf'));

    expect(navigations).toMatchObject([{ name: 'NavigateToCar', params: { stayId: 'stay-2' } }]);
  });
});

describe('offline', () => {
  const tileSet = { id: 'milano', bounds: { west: 9.1, south: 45.4, east: 9.3, north: 45.5 } };
  const adapters = { tileArchive: createFakeTileArchive([tileSet]) };
  const ATTRIBUTION = '© OpenStreetMap contributors';

  test('keeps the spaces and the car’s pin, and gives the spaces’ age', async () => {
    const { setDeviceState } = await renderMap({
      spaces: [createSpace()],
      cars: [CAR],
      stays: [createOpenStay()],
    });
    await screen.findByRole('button', FREE_MARKER);
    await screen.findByRole('button', CAR_MARKER);

    await setDeviceState({ isOnline: false });

    expect(screen.getByText(/^Offline · spaces as of .*\d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', FREE_MARKER)).toBeOnTheScreen();
    expect(screen.getByRole('button', CAR_MARKER)).toBeOnTheScreen();
  });

  test('replaces the provider’s map with the bundled tiles and their attribution', async () => {
    const { setDeviceState } = await renderMap({ adapters });
    expect(await screen.findByTestId('map')).toHaveProp('offlineTiles', null);

    await setDeviceState({ isOnline: false });

    expect(await screen.findByText(ATTRIBUTION)).toBeOnTheScreen();
    expect(screen.getByTestId('map')).toHaveProp('offlineTiles', tileSet);
  });

  test('draws no bundled tiles outside their bounds', async () => {
    await renderMap({ adapters, deviceState: { isOnline: false } });
    await screen.findByText(ATTRIBUTION);

    await panMap({ lat: 45.07, lng: 7.68 });

    expect(screen.getByTestId('map')).toHaveProp('offlineTiles', null);
  });
});
