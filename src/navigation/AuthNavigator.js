import { createNativeStackNavigator } from '@react-navigation/native-stack';

import CodeScreen from '../screens/auth/CodeScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import NavigationRoot from './NavigationRoot';

const LINK_CONFIG = { screens: { Welcome: { path: '', alias: ['invite/:inviteCode'] } } };

const Stack = createNativeStackNavigator();

export default function AuthNavigator() {
  return (
    <NavigationRoot linkConfig={LINK_CONFIG}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
