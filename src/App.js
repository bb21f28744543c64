import './locales';

import { AdventPro_700Bold } from '@expo-google-fonts/advent-pro/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import DialogHost from './components/DialogHost';
import ToastHost from './components/ToastHost';
import { DeviceProvider } from './context/DeviceContext';
import { DialogProvider } from './context/DialogContext';
import { SessionProvider } from './context/SessionContext';
import { ToastProvider } from './context/ToastContext';
import RootNavigator from './navigation/RootNavigator';
import RecoveryScreen from './screens/RecoveryScreen';
import { DISPLAY_FONT } from './theme';

const FONTS = { [DISPLAY_FONT]: AdventPro_700Bold, ...Ionicons.font };

// The first screen hides it: see NavigationRoot and RecoveryScreen.
SplashScreen.preventAutoHideAsync();

/** @param {{ device: import('./context/DeviceContext').Device, apiUrl: string }} props */
export default function App({ device, apiUrl }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (!areFontsLoaded && !fontError) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ErrorBoundary FallbackComponent={RecoveryScreen}>
          <DeviceProvider device={device}>
            <ToastProvider>
              <DialogProvider>
                <SessionProvider apiUrl={apiUrl}>
                  <RootNavigator />
                </SessionProvider>
                <DialogHost />
                <ToastHost />
              </DialogProvider>
            </ToastProvider>
          </DeviceProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
