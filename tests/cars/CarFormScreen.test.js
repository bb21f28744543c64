import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, waitFor } from '@testing-library/react-native';

import CarFormScreen from '../../src/screens/cars/CarFormScreen';
import CarsScreen from '../../src/screens/cars/CarsScreen';
import { renderScreen } from '../support/renderScreen';

const PANDA = { id: 'car-1', nickname: 'Panda', plate: 'AB123CD', colour: 'red' };

const Stack = createNativeStackNavigator();

function CarStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Cars" component={CarsScreen} />
      <Stack.Screen name="CarForm" component={CarFormScreen} />
    </Stack.Navigator>
  );
}

/** Opens the form by pressing `buttonName` in the list. Writes stay in the queue. */
async function openForm(buttonName) {
  const view = await renderScreen(CarStack, { responses: { 'GET /cars': { items: [PANDA] } } });
  const pressButton = async (name) => view.user.press(await screen.findByRole('button', { name }));
  await screen.findByText('Panda');
  await pressButton(buttonName);
  return { ...view, pressButton };
}

test('sends a new car with its plate normalized', async () => {
  const { user, requests, pressButton } = await openForm('New car');
  await user.paste(screen.getByLabelText('Nickname'), ' Golf ');
  await user.paste(screen.getByLabelText('Plate'), ' ef-456 gh ');
  await user.press(screen.getByRole('radio', { name: 'Blue' }));

  await pressButton('Save');

  await waitFor(() =>
    expect(requests.find(({ route }) => route === 'POST /cars')?.body).toMatchObject({
      nickname: 'Golf',
      plate: 'EF456GH',
      colour: 'blue',
    }),
  );
});

test('shows an error for each empty field', async () => {
  const { pressButton } = await openForm('New car');

  await pressButton('Save');

  expect(await screen.findByText('Give your car a name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the plate.')).toBeOnTheScreen();
});

test('returns to a list that shows the edited nickname', async () => {
  const { user, pressButton } = await openForm(/Panda/);
  await user.paste(screen.getByLabelText('Nickname'), 'Pandina');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Pandina/ })).toBeOnTheScreen();
});

test('keeps typed text when leaving is not confirmed', async () => {
  const { user, pressButton } = await openForm('New car');
  await user.paste(screen.getByLabelText('Nickname'), 'Golf');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Golf');
});

test('returns to the list when discarding is confirmed', async () => {
  const { user, pressButton } = await openForm('New car');
  await user.paste(screen.getByLabelText('Nickname'), 'Golf');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('heading', { name: 'Cars' })).toBeOnTheScreen();
});

test('deletes the car after confirmation', async () => {
  const { pressButton } = await openForm(/Panda/);

  await pressButton('Delete car');
  await pressButton('Delete');

  expect(await screen.findByText('Add your first car')).toBeOnTheScreen();
});
