export function createFakeLocation(store) {
  function getPermission() {
    const { locationPermission, isLocationPrecise } = store.getState();
    return {
      status: locationPermission,
      isPrecise: locationPermission === 'granted' && isLocationPrecise,
    };
  }

  function getFix() {
    const { locationPermission, position, accuracyMeters } = store.getState();
    if (locationPermission !== 'granted' || !position) return null;
    return { ...position, accuracyMeters, timestamp: Date.now() };
  }

  return {
    getPermission: async () => getPermission(),

    async requestPermission() {
      store.requestPermission('locationPermission');
      return getPermission();
    },

    getCurrentFix: async () => getFix(),

    watchFix: (listener) =>
      store.watchValue('position', () => {
        const fix = getFix();
        if (fix) listener(fix);
      }),

    watchHeading: (listener) => store.watchValue('headingDegrees', listener),
  };
}
