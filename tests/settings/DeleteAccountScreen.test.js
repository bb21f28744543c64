import { screen } from '@testing-library/react-native';

import DeleteAccountScreen from '../../src/screens/settings/DeleteAccountScreen';
import { createRefusal } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';

const getDeleteButton = () => screen.getByRole('button', { name: 'Delete my account' });

test('names the credits that will be lost', async () => {
  await renderScreen(DeleteAccountScreen, { account: { creditBalance: 12 } });

  expect(screen.getByText('12 credits')).toBeOnTheScreen();
});

test('sends no deletion when the confirmation is cancelled', async () => {
  const { user, requests } = await renderScreen(DeleteAccountScreen);

  await user.press(getDeleteButton());
  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(requests.map(({ route }) => route)).not.toContain('DELETE /me');
});

test('shows the reason when the server refuses the deletion', async () => {
  const { user } = await renderScreen(DeleteAccountScreen, {
    responses: { 'DELETE /me': createRefusal(409, 'conflict', 'The reason.') },
  });

  await user.press(getDeleteButton());
  await user.press(screen.getByRole('button', { name: 'Delete for good' }));

  expect(await screen.findByText('The reason.')).toBeOnTheScreen();
});

test('disables deletion while offline', async () => {
  await renderScreen(DeleteAccountScreen, { deviceState: { isOnline: false } });

  expect(getDeleteButton()).toBeDisabled();
});
