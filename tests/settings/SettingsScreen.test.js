import { screen, waitFor } from '@testing-library/react-native';

import { Button } from '../../src/components';
import { useCarActions } from '../../src/hooks/useCars';
import SettingsScreen from '../../src/screens/settings/SettingsScreen';
import SignOutRow from '../../src/screens/settings/SignOutRow';
import { renderScreen } from '../support/renderScreen';

test('saves the chosen lead time', async () => {
  const { user, requests } = await renderScreen(SettingsScreen, {
    responses: { 'PATCH /me': () => new Promise(() => {}) },
  });

  await user.press(screen.getByRole('radio', { name: '15 min' }));

  await screen.findByRole('radio', { name: '15 min', checked: true });
  expect(requests).toContainEqual({ route: 'PATCH /me', body: { reminderLeadMin: 15 } });
});

test('restores the lead time and explains when it cannot be saved', async () => {
  const { user } = await renderScreen(SettingsScreen);

  await user.press(screen.getByRole('radio', { name: '15 min' }));

  await screen.findByText(/Cedo can’t be reached/);
  expect(await screen.findByRole('radio', { name: '10 min', checked: true })).toBeOnTheScreen();
});

test('switches to the chosen language', async () => {
  const { user } = await renderScreen(SettingsScreen);

  await user.press(screen.getByRole('button', { name: /Language/ }));
  await user.press(screen.getByRole('radio', { name: 'Italiano' }));

  expect(await screen.findByRole('heading', { name: 'Impostazioni' })).toBeOnTheScreen();
});

test('shares the exported data as a file', async () => {
  const { user, device } = await renderScreen(SettingsScreen, {
    responses: { 'GET /me/export': { cars: [] } },
  });

  await user.press(screen.getByRole('button', { name: /Download my data/ }));

  await waitFor(() =>
    expect(device.getState().sharedItems).toMatchObject([{ fileName: 'cedo-data.json' }]),
  );
});

test('warns about unsynced changes before signing out', async () => {
  function SignOutWithWrite() {
    const { createCar } = useCarActions();
    return (
      <>
        <Button
          title="Create car"
          onPress={() => createCar({ nickname: 'Panda', plate: 'AB123CD' })}
        />
        <SignOutRow />
      </>
    );
  }
  const { user } = await renderScreen(SignOutWithWrite, { deviceState: { isOnline: false } });
  await user.press(screen.getByRole('button', { name: 'Create car' }));
  await screen.findByRole('button', { name: 'Create car', busy: false });

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(screen.getByText(/1 change is saved only on this phone/)).toBeOnTheScreen();
});
