import { createNativeStackNavigator } from '@react-navigation/native-stack';

import LocationPermissionScreen from '../screens/auth/LocationPermissionScreen';
import { useLocationStep } from '../screens/auth/useLocationStep';
import StaySupervisor from '../screens/stays/StaySupervisor';
import CreditSupervisor from '../screens/wallet/CreditSupervisor';
import NavigationRoot from './NavigationRoot';
import carRoutes from './routes/cars';
import mapRoutes from './routes/map';
import paymentRoutes from './routes/payments';
import settingsRoutes from './routes/settings';
import stayRoutes from './routes/stays';
import storeRoutes from './routes/store';
import TabNavigator from './TabNavigator';

const ROUTES = [
  ...mapRoutes,
  ...stayRoutes,
  ...storeRoutes,
  ...paymentRoutes,
  ...carRoutes,
  ...settingsRoutes,
];

const LINK_CONFIG = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: { Map: 'map', Store: 'store', Wallet: 'wallet', Cars: 'cars', Settings: 'settings' },
    },
    ParkHere: 'park',
  },
};

const Stack = createNativeStackNavigator();

/** The signed-in app: the tabs, and the screens that are pushed over them. */
export default function MainNavigator() {
  const locationStep = useLocationStep();
  if (locationStep.isLoading) {
    return null;
  }

  return (
    <NavigationRoot linkConfig={LINK_CONFIG}>
      <Stack.Navigator
        initialRouteName={locationStep.isRequired ? 'LocationPermission' : 'Tabs'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="LocationPermission" component={LocationPermissionScreen} />
        {ROUTES.map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
      <StaySupervisor />
      <CreditSupervisor />
    </NavigationRoot>
  );
}
