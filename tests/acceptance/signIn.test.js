import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { press } from '../stays/appActions';
import { renderApp } from '../support/renderApp';
import { createAccount, START_POSITION } from '../support/server';
import { signIn } from '../support/signIn';

async function signOut(app) {
  await press(app, 'Settings', 'tab');
  await press(app, 'Sign out');
  await press(app, 'Yes, sign out');
}

async function getBalance({ api }) {
  const { data } = await api.get('/me');
  return data.creditBalance;
}

const findMapTab = () => screen.findByRole('tab', { name: 'Map', selected: true });

test('acceptance check 6: an invitation code gives both users 5 credits, once', async () => {
  const inviter = await createAccount({ email: 'driver@example.com' });
  const initialBalance = await getBalance(inviter);
  const invitee = { email: `${randomUUID()}@example.com`, inviteCode: 'AB12CD34' };
  const app = await renderApp();

  await signIn(app, invitee);

  expect(await screen.findByLabelText('5 credits')).toBeOnTheScreen();
  expect(await getBalance(inviter)).toBe(initialBalance + 5);

  await signOut(app);
  await signIn(app, invitee);

  expect(await screen.findByText(/Invitation codes are for new accounts/)).toBeOnTheScreen();

  await press(app, 'Continue without an invitation');

  expect(await screen.findByLabelText('5 credits')).toBeOnTheScreen();
  expect(await getBalance(inviter)).toBe(initialBalance + 5);
});

test('an invitation link prefills the invitation code', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('cedo://invite/AB12CD34');

  await renderApp();

  expect(await screen.findByLabelText('Invitation code')).toHaveDisplayValue('AB12CD34');
});

test('a link opens its tab for a signed-in driver', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('cedo://cars');

  await renderApp({ account: await createAccount() });

  expect(await screen.findByRole('tab', { name: 'Cars', selected: true })).toBeOnTheScreen();
});

test('a link cannot set the position of a stay', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('cedo://park?position=x');

  await renderApp({ account: await createAccount() });

  expect(await screen.findByRole('img', { name: 'Your car' })).toHaveProp(
    'position',
    expect.objectContaining(START_POSITION),
  );
});

test('an open dialog closes when the session is revoked', async () => {
  const account = await createAccount();
  const app = await renderApp({ account });
  await press(app, 'Settings', 'tab');
  await press(app, 'Sign out');
  await screen.findByRole('button', { name: 'Yes, sign out' });

  await account.api.delete('/me');

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Yes, sign out')).not.toBeOnTheScreen());
});

describe('the location step', () => {
  async function renderLocationStep(promptAnswer) {
    return renderApp({
      account: await createAccount(),
      deviceState: { locationPermission: 'undetermined', promptAnswer },
    });
  }

  test.each(['granted', 'denied'])('leads to the map when permission is %s', async (answer) => {
    const app = await renderLocationStep(answer);

    await press(app, 'Allow location');

    await findMapTab();
    expect(app.device.getState().locationPermission).toBe(answer);
  });

  test('is not shown again after it was skipped', async () => {
    const app = await renderLocationStep('granted');
    await press(app, 'Not now');
    await findMapTab();

    await app.restart();

    expect(await findMapTab()).toBeOnTheScreen();
  });
});

test('a render error shows the recovery screen, which restarts the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { map } = createFakeDevice();
  const MapView = jest.fn(() => {
    throw new Error('MapView failed to render');
  });
  const app = await renderApp({
    account: await createAccount(),
    adapters: { map: { ...map, MapView } },
  });
  await screen.findByText('Cedo ran into a problem');
  MapView.mockImplementation((props) => <map.MapView {...props} />);

  await press(app, 'Restart Cedo');

  expect(await findMapTab()).toBeOnTheScreen();
  consoleError.mockRestore();
});
