import { screen } from '@testing-library/react-native';

import CarsScreen from '../../src/screens/cars/CarsScreen';
import { createRefusal } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';

const PANDA = { id: 'car-1', nickname: 'Panda', plate: 'AB123CD', colour: 'red' };

const renderCars = (response) => renderScreen(CarsScreen, { responses: { 'GET /cars': response } });

test('shows a skeleton while the cars load', async () => {
  await renderCars(() => new Promise(() => {}));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('offers a retry when the cars cannot be loaded', async () => {
  await renderCars(createRefusal(503, 'unavailable', 'Try later.'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('opens an empty form from the empty state', async () => {
  const { user, navigations } = await renderCars({ items: [] });

  await user.press(await screen.findByRole('button', { name: 'Add a car' }));

  expect(navigations).toMatchObject([{ name: 'CarForm', params: undefined }]);
});

test('opens the form of the pressed car', async () => {
  const { user, navigations } = await renderCars({ items: [PANDA] });

  await user.press(await screen.findByText('Panda'));

  expect(navigations).toMatchObject([{ name: 'CarForm', params: { carId: 'car-1' } }]);
});

test('explains the limit instead of opening the form for a 21st car', async () => {
  const items = Array.from({ length: 20 }, (_, index) => ({ ...PANDA, id: `car-${index}` }));
  const { user, navigations } = await renderCars({ items });
  await screen.findAllByText('Panda');

  await user.press(screen.getByRole('button', { name: 'New car' }));

  expect(screen.getByText(/You can keep up to 20 cars/)).toBeOnTheScreen();
  expect(navigations).toEqual([]);
});
