import { registerRootComponent } from 'expo';

import App from './src/App';
import { nativeDevice } from './src/device';

function Root() {
  return <App device={nativeDevice} apiUrl={process.env.EXPO_PUBLIC_API_URL} />;
}

registerRootComponent(Root);
