import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';

import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import DialogHost from '../../src/components/DialogHost';
import ToastHost from '../../src/components/ToastHost';
import { DeviceProvider } from '../../src/context/DeviceContext';
import { DialogProvider } from '../../src/context/DialogContext';
import { SessionProvider } from '../../src/context/SessionContext';
import { ToastProvider } from '../../src/context/ToastContext';
import { openSessionStore } from '../../src/offline/sessionStore';
import { installFakeApi } from './fakeApi';

// Nothing can listen on port 0, so the socket never connects.
const API_URL = 'http://127.0.0.1:0';
const ACCOUNT = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'driver@example.com',
  inviteCode: 'AB12CD34',
  creditBalance: 0,
  reminderLeadMin: 10,
  locale: 'en',
  shareCreditsToday: 0,
  shareCreditDailyLimit: 10,
  redeemingSuspended: false,
};

const Stack = createNativeStackNavigator();

async function storeFakeSession(device, account) {
  installFakeApi({ 'POST /auth/verify': { token: 'token', user: account } });
  const store = await openSessionStore({ apiUrl: API_URL, device });
  await store.signIn({ email: account.email, code: '000000' });
  await store.close();
}

/**
 * Renders one screen in the app's providers, with no server.
 *
 * @param {React.ComponentType} Screen
 * @param {object} [options]
 * @param {object} [options.params] The route's parameters.
 * @param {object} [options.responses] See `installFakeApi`. The account has no cars or stays by
 *   default.
 * @param {object | null} [options.account] Fields of the signed-in account; null for signed out.
 * @param {object} [options.deviceState] See `dev/fakes/deviceState.js`.
 * @param {object} [options.adapters] Adapters that replace the fake phone's.
 */
export async function renderScreen(
  Screen,
  { params, responses, account: accountFields, deviceState, adapters } = {},
) {
  const device = { ...createFakeDevice(deviceState), ...adapters };
  const account = { ...ACCOUNT, ...accountFields };
  if (accountFields !== null) await storeFakeSession(device, account);
  const requests = installFakeApi({
    'GET /me': account,
    'GET /cars': { items: [] },
    'GET /stays': { items: [], nextCursor: null },
    ...responses,
  });
  const navigations = [];

  await render(
    <DeviceProvider device={device}>
      <ToastProvider>
        <DialogProvider>
          <SessionProvider apiUrl={API_URL}>
            <View testID="screen-root">
              <NavigationContainer
                onUnhandledAction={({ type, payload }) => navigations.push({ type, ...payload })}
              >
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="ScreenUnderTest" component={Screen} initialParams={params} />
                </Stack.Navigator>
              </NavigationContainer>
            </View>
            <ToastHost />
            <DialogHost />
          </SessionProvider>
        </DialogProvider>
      </ToastProvider>
    </DeviceProvider>,
  );
  await screen.findByTestId('screen-root');

  return {
    device,
    user: userEvent.setup(),
    /** Each request so far, as `{ route, params, body }`. */
    requests,
    /** Each attempt to leave the screen, as `{ type, name, params }`. */
    navigations,
    setDeviceState: (changes) => act(async () => device.setState(changes)),
  };
}
