import NetInfo from '@react-native-community/netinfo';

// By default the library polls a Google address. The app's own requests show whether the API answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  subscribe(listener) {
    let wasOnline = null;
    return NetInfo.addEventListener(({ isConnected }) => {
      // isConnected is null while the state is unknown.
      const isOnline = isConnected !== false;
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    });
  },
};
