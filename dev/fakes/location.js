export function createFakeLocation(store) {
  function getPermission() {
    const { locationPermission, isLocationPrecise } = store.getState();
    return {
      status: locationPermission,
      isPrecise: locationPermission === 'granted' && isLocationPrecise,
    };
  }

  function getFix() {
    const { locationPermission, position, accuracyMeters, isFixPending } = store.getState();
    if (locationPermission !== 'granted' || !position || isFixPending) return null;
    return { ...position, accuracyMeters, timestamp: Date.now() };
  }

  function waitForStateChange() {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    getPermission: async () => getPermission(),

    async requestPermission() {
      store.requestPermission('locationPermission');
      return getPermission();
    },

    async getCurrentFix() {
      while (store.getState().isFixPending) await waitForStateChange();
      return getFix();
    },

    watchFix: (listener) =>
      store.watchValue('position', () => {
        const fix = getFix();
        if (fix) listener(fix);
      }),

    watchHeading: (listener) => store.watchValue('headingDegrees', listener),
  };
}
