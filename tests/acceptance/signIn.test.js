import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { renderApp } from '../support/renderApp';
import { createAccount, getLatestCode } from '../support/server';

async function pressButton({ user }, name) {
  await user.press(await screen.findByRole('button', { name }));
}

async function signIn(app, { email, inviteCode }) {
  await app.user.paste(await screen.findByLabelText('E-mail address'), email);
  if (inviteCode) {
    await pressButton(app, 'I have an invitation code');
    await app.user.paste(screen.getByLabelText('Invitation code'), inviteCode);
  }
  await pressButton(app, 'Send me a code');
  const codeField = await screen.findByLabelText('Sign-in code');
  await app.user.paste(codeField, await getLatestCode(email));
}

async function signOut(app) {
  await app.user.press(await screen.findByRole('tab', { name: 'Settings' }));
  await pressButton(app, 'Sign out');
  await pressButton(app, 'Yes, sign out');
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

  await pressButton(app, 'Continue without an invitation');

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

describe('the location step', () => {
  async function renderLocationStep(promptAnswer) {
    return renderApp({
      account: await createAccount(),
      deviceState: { locationPermission: 'undetermined', promptAnswer },
    });
  }

  test.each(['granted', 'denied'])('leads to the map when permission is %s', async (answer) => {
    const app = await renderLocationStep(answer);

    await pressButton(app, 'Allow location');

    await findMapTab();
    expect(app.device.getState().locationPermission).toBe(answer);
  });

  test('is not shown again after it was skipped', async () => {
    const app = await renderLocationStep('granted');
    await pressButton(app, 'Not now');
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

  await pressButton(app, 'Restart Cedo');

  expect(await findMapTab()).toBeOnTheScreen();
  consoleError.mockRestore();
});
