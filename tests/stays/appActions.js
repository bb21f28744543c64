import { screen, waitFor } from '@testing-library/react-native';

export async function press(app, name, role = 'button') {
  await app.user.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Parks from the map with the preselected options, and waits for the stay's screen. */
export async function parkFromMap(app) {
  await press(app, 'Park here');
  await submitParkForm(app);
}

export async function submitParkForm(app) {
  await press(app, /^Park until/);
  await screen.findByRole('heading', { name: 'Your stay' });
}

export async function typeFirstCar(app) {
  await app.user.type(await screen.findByLabelText('Nickname'), 'Panda');
  await app.user.type(screen.getByLabelText('Plate'), 'AB123CD');
}

export async function getServerStays({ api }) {
  return (await api.get('/stays')).data.items;
}

export function waitForServerStays(account, expectedStays) {
  return waitFor(async () => expect(await getServerStays(account)).toMatchObject(expectedStays), {
    interval: 200,
  });
}

/** Resolves to the scheduled notifications once there are `count` of them. */
export async function waitForReminders(app, count) {
  await waitFor(() => expect(app.device.getState().scheduledNotifications).toHaveLength(count));
  return app.device.getState().scheduledNotifications;
}
