import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import CarsScreen from '../screens/cars/CarsScreen';
import MapScreen from '../screens/map/MapScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import FloatingTabBar from './FloatingTabBar';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Cars" component={CarsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
