import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import i18n from '../../src/locales';
import { openDirections } from '../../src/utils/directions';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), canOpenURL: async () => false }));

const POSITION = { lat: 45.477, lng: 9.2085 };

beforeAll(() => i18n.changeLanguage('it'));

test('opens walking directions although canOpenURL is false', async () => {
  await openDirections(POSITION, 'walking');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=45.477000,9.208500&dirflg=w',
      android:
        'https://www.google.com/maps/dir/?api=1&destination=45.477000,9.208500&travelmode=walking',
    }),
  );
});

test('opens driving directions with decimal points in Italian', async () => {
  await openDirections(POSITION, 'driving');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=45.477000,9.208500&dirflg=d',
      android:
        'https://www.google.com/maps/dir/?api=1&destination=45.477000,9.208500&travelmode=driving',
    }),
  );
});
