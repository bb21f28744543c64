/** Everything that the fake phone knows. The preview keeps it across reloads. */
const DEFAULT_STATE = {
  isOnline: true,
  /** Null makes every request for a fix fail. */
  position: { lat: 45.477, lng: 9.2085 },
  /** True delays every fix until it is false again. */
  isFixPending: false,
  accuracyMeters: 8,
  headingDegrees: 0,
  isLocationPrecise: true,
  locationPermission: 'granted',
  notificationPermission: 'granted',
  cameraPermission: 'granted',
  canScheduleExactAlarms: true,
  /** What the driver answers to a permission prompt. */
  promptAnswer: 'granted',
  scheduledNotifications: [],
  presentedNotifications: [],
  notificationCategories: [],
  secureItems: {},
  photoIds: [],
  sharedItems: [],
};

export function createDeviceState(initialState) {
  let state = { ...DEFAULT_STATE, ...initialState };
  const listeners = new Set();

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function setState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  return {
    getState: () => state,
    setState,
    subscribe,

    /** Calls `listener` with the value of `key`, asynchronously at first and then on each change. */
    watchValue(key, listener) {
      let reportedValue;
      function reportChange() {
        if (!listeners.has(reportChange) || state[key] === reportedValue) return;
        reportedValue = state[key];
        listener(reportedValue);
      }
      Promise.resolve().then(reportChange);
      return subscribe(reportChange);
    },

    /** Answers the prompt for the permission `key`, if the system would still show it. */
    requestPermission(key) {
      if (state[key] === 'undetermined') setState({ [key]: state.promptAnswer });
      return state[key];
    },
  };
}
