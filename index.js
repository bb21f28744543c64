import { registerRootComponent } from 'expo';

import App from './src/App';
import { nativeDevice } from './src/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must hold the address of the API when the app is bundled.');
}

function Root() {
  return <App device={nativeDevice} apiUrl={apiUrl} />;
}

registerRootComponent(Root);
