import { screen } from '@testing-library/react-native';

import CarParkDetailScreen from '../../src/screens/map/CarParkDetailScreen';
import SpaceListScreen from '../../src/screens/map/SpaceListScreen';
import { createRefusal } from '../support/fakeApi';
import {
  CAR,
  CAR_PARK,
  createOpenStay,
  createSpace,
  getPositionAt,
  renderMapScreen,
} from './fixtures';

test('lists the spaces nearest first', async () => {
  const spaces = [createSpace({ id: 'far', meters: 900, street: 'Via Lecco' }), createSpace()];
  await renderMapScreen(SpaceListScreen, { spaces });

  const [firstRow, secondRow] = await screen.findAllByRole('button', { name: /Via / });

  expect(firstRow).toHaveTextContent(/Via Lazzaretto.*Free now · 2 min ago.*240 m/);
  expect(secondRow).toHaveTextContent(/Via Lecco/);
});

test('marks the driver’s own space', async () => {
  await renderMapScreen(SpaceListScreen, {
    spaces: [createSpace({ minutes: 20 })],
    cars: [CAR],
    stays: [createOpenStay({ spaceId: 'space-1' })],
  });

  expect(await screen.findByText('Your space · Free in 20 min')).toBeOnTheScreen();
});

test('offers car parks when no space is shared', async () => {
  const { user, navigations } = await renderMapScreen(SpaceListScreen, { carParks: [CAR_PARK] });

  await user.press(await screen.findByText('Machiavelli'));

  expect(navigations).toMatchObject([{ name: 'CarParkDetail', params: { carPark: CAR_PARK } }]);
});

test('sorts the car parks by the distance that it shows', async () => {
  const fartherCarPark = { id: 2, name: 'Centrale', capacity: 900, ...getPositionAt(450) };
  await renderMapScreen(SpaceListScreen, { carParks: [fartherCarPark, CAR_PARK] });

  const names = await screen.findAllByText(/^(Machiavelli|Centrale)$/);

  expect(names.map(({ children }) => children[0])).toEqual(['Machiavelli', 'Centrale']);
});

test('gives the reason when the spaces do not load', async () => {
  const refusal = createRefusal(429, 'too_many_requests', 'Try again in a minute.');
  await renderMapScreen(SpaceListScreen, { responses: { 'GET /spaces': refusal } });

  expect(await screen.findByText('Try again in a minute.')).toBeOnTheScreen();
});

test('a car park’s detail shows its name, capacity and distance', async () => {
  await renderMapScreen(CarParkDetailScreen, { params: { carPark: CAR_PARK } });

  expect(await screen.findByText('400 m')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Machiavelli' })).toBeOnTheScreen();
  expect(screen.getByText('300')).toBeOnTheScreen();
});
