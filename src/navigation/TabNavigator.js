import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import CarsScreen from '../screens/cars/CarsScreen';
import MapScreen from '../screens/map/MapScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import StoreScreen from '../screens/store/StoreScreen';
import WalletScreen from '../screens/wallet/WalletScreen';
import FloatingTabBar from './FloatingTabBar';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Store" component={StoreScreen} />
      <Tab.Screen name="Wallet" component={WalletScreen} />
      <Tab.Screen name="Cars" component={CarsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
