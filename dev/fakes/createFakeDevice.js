import { createDeviceState } from './deviceState';
import { createFakeLocation } from './location';
import { createFakeMap } from './map';
import { createFakeNotifications } from './notifications';
import { createFakePhotos } from './photos';
import { createFakeTileArchive } from './tileArchive';
import TimePicker from './TimePicker';

function createFakeSecureStorage(store) {
  return {
    getItem: async (key) => store.getState().secureItems[key] ?? null,
    async setItem(key, value) {
      store.setState({ secureItems: { ...store.getState().secureItems, [key]: value } });
    },
    async removeItem(key) {
      const { [key]: _removed, ...secureItems } = store.getState().secureItems;
      store.setState({ secureItems });
    },
  };
}

function createFakeSharing(store) {
  function recordItem(item) {
    store.setState({ sharedItems: [...store.getState().sharedItems, item] });
  }

  return {
    shareText: async (message) => recordItem({ message }),
    shareJsonFile: async (fileName, value) => recordItem({ fileName, value }),
    removeSharedFiles: async () =>
      store.setState({
        sharedItems: store.getState().sharedItems.filter((item) => !item.fileName),
      }),
  };
}

/** Every adapter of a phone, plus controls. `deviceState.js` lists the keys of `initialState`. */
export function createFakeDevice(initialState) {
  const store = createDeviceState(initialState);
  const notifications = createFakeNotifications(store);

  return {
    map: createFakeMap(store),
    location: createFakeLocation(store),
    notifications: notifications.adapter,
    secureStorage: createFakeSecureStorage(store),
    photos: createFakePhotos(store),
    sharing: createFakeSharing(store),
    network: { subscribe: (listener) => store.watchValue('isOnline', listener) },
    TimePicker,
    tileArchive: createFakeTileArchive(),

    getState: store.getState,
    setState: store.setState,
    subscribeToState: store.subscribe,
    ...notifications.controls,
  };
}
