import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { setClockOffset } from '../../dev/fakes/clock';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { useFix, useFreshFix } from '../../src/hooks/useFix';
import { renderScreen } from '../support/renderScreen';

function FreshFixText() {
  const { fix, isLocating, needsConfirmation } = useFreshFix();
  return <Text>{isLocating ? 'locating' : `${fix?.lat}, confirm: ${needsConfirmation}`}</Text>;
}

// React Query notifies its observers in a zero timeout after the promises have settled.
async function waitForQueryNotifications() {
  await new Promise((resolve) => setTimeout(resolve));
  await new Promise((resolve) => setTimeout(resolve));
}

function FixText() {
  return <Text>{String(useFix().fix?.lat)}</Text>;
}

afterEach(() => setClockOffset(0));

describe('useFreshFix', () => {
  test.each([
    ['accepts an accuracy of 50 m', { accuracyMeters: 50 }, '45.477, confirm: false'],
    ['asks to confirm an accuracy of 51 m', { accuracyMeters: 51 }, '45.477, confirm: true'],
    ['asks to confirm an approximate fix', { isLocationPrecise: false }, '45.477, confirm: true'],
    ['asks for a pin with no fix', { position: null }, 'undefined, confirm: true'],
    ['asks for a pin when denied', { locationPermission: 'denied' }, 'undefined, confirm: true'],
  ])('%s', async (_name, deviceState, expectedText) => {
    await renderScreen(FreshFixText, { deviceState });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps its fix while the shared one follows the driver', async () => {
    const { setDeviceState } = await renderScreen(() => [
      <FreshFixText key="fresh" />,
      <FixText key="shared" />,
    ]);
    await screen.findByText('45.477, confirm: false');

    await setDeviceState({ position: { lat: 45.48, lng: 9.2085 } });

    expect(await screen.findByText('45.48')).toBeOnTheScreen();
    expect(screen.getByText('45.477, confirm: false')).toBeOnTheScreen();
  });
});

describe('useFix', () => {
  test('stops watching in the background', async () => {
    const stopWatching = jest.fn();
    const location = { ...createFakeDevice().location, watchFix: jest.fn(() => stopWatching) };
    await renderScreen(FixText, { adapters: { location } });
    await waitFor(() => expect(location.watchFix).toHaveBeenCalledTimes(1));

    await act(async () => focusManager.setFocused(false));

    expect(stopWatching).toHaveBeenCalledTimes(1);
  });

  test('keeps a watched fix when the first request then times out', async () => {
    const request = Promise.withResolvers();
    const getCurrentFix = () => request.promise;
    await renderScreen(FixText, {
      adapters: { location: { ...createFakeDevice().location, getCurrentFix } },
    });
    await screen.findByText('45.477');

    await act(async () => {
      request.resolve(null);
      await waitForQueryNotifications();
    });

    expect(screen.getByText('45.477')).toBeOnTheScreen();
  });

  test('drops a fix that expired in the background before the next one arrives', async () => {
    const location = { ...createFakeDevice().location, watchFix: () => () => {} };
    await renderScreen(FixText, { adapters: { location } });
    await screen.findByText('45.477');
    location.getCurrentFix = () => new Promise(() => {});

    await act(async () => focusManager.setFocused(false));
    setClockOffset(61_000);
    await act(async () => focusManager.setFocused(true));

    expect(await screen.findByText('undefined')).toBeOnTheScreen();
  });

  test('drops the fix when the permission was revoked in the background', async () => {
    const { setDeviceState } = await renderScreen(FixText);
    await screen.findByText('45.477');

    await act(async () => focusManager.setFocused(false));
    await setDeviceState({ locationPermission: 'denied' });
    await act(async () => focusManager.setFocused(true));

    expect(await screen.findByText('undefined')).toBeOnTheScreen();
  });
});
