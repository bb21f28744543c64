import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

/**
 * Opens the phone's maps app with directions to `position`.
 *
 * Both URLs are universal links, which open in the browser when the maps app is absent. canOpenURL
 * is not consulted: it returns false for working links unless the manifest declares them.
 *
 * @param {{ lat: number, lng: number }} position
 * @param {'walking' | 'driving'} travelMode
 */
export function openDirections({ lat, lng }, travelMode) {
  // toFixed writes a decimal point in every locale.
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${destination}&dirflg=${travelMode === 'walking' ? 'w' : 'd'}`
      : `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=${travelMode}`,
  );
}
