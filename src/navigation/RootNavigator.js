import { useSession } from '../context/SessionContext';
import AuthNavigator from './AuthNavigator';
import MainNavigator from './MainNavigator';

export default function RootNavigator() {
  return useSession().isSignedIn ? <MainNavigator /> : <AuthNavigator />;
}
