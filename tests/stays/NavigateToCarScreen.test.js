import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import NavigateToCarScreen from '../../src/screens/stays/NavigateToCarScreen';
import { renderScreen } from '../support/renderScreen';
import { buildResponses, buildStay, setTimeOfDay } from './records';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const SOUTH_OF_CAR = { lat: 45.4752, lng: 9.2085 };

beforeEach(() => setTimeOfDay('14:18'));

function renderNavigation(deviceState, stay) {
  return renderScreen(NavigateToCarScreen, {
    params: { stayId: 'stay' },
    responses: buildResponses({ stays: [buildStay(stay)] }),
    deviceState: { position: SOUTH_OF_CAR, ...deviceState },
  });
}

test('shows the distance, the walking time and the direction', async () => {
  await renderNavigation();

  expect(await screen.findByText('200 m')).toBeOnTheScreen();
  expect(screen.getByText(/^About \d min on foot · north$/)).toBeOnTheScreen();
});

test('the distance follows the driver', async () => {
  const { setDeviceState } = await renderNavigation();
  await screen.findByText('200 m');

  await setDeviceState({ position: { lat: 45.4761, lng: 9.2085 } });

  expect(await screen.findByText('100 m')).toBeOnTheScreen();
});

test('the arrow points left when the driver faces east and the car is north', async () => {
  await renderNavigation({ headingDegrees: 90 });

  const arrow = await screen.findByRole('img', { name: 'Your car is at 9 o’clock' });

  expect(arrow).toHaveStyle({ transform: [{ rotate: '270deg' }] });
});

test('says when the driver has arrived', async () => {
  await renderNavigation({ position: { lat: 45.47705, lng: 9.2085 } });

  expect(await screen.findByText('You’re at your car')).toBeOnTheScreen();
});

test('with location refused, shows the pin and offers to turn it on', async () => {
  await renderNavigation({ locationPermission: 'denied' });

  expect(await screen.findByRole('img', { name: 'Panda' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Turn on location' })).toBeOnTheScreen();
});

test('opens the maps app for the walk', async () => {
  const { user } = await renderNavigation();

  await user.press(await screen.findByRole('button', { name: 'Open in Maps' }));

  expect(decodeURIComponent(openURL.mock.calls[0][0])).toMatch(/45\.4770*,9\.20850*/);
});

test('explains a position that the server has erased', async () => {
  await renderNavigation({}, { lat: null, lng: null });

  expect(await screen.findByText('This position is no longer stored')).toBeOnTheScreen();
});
