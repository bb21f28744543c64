function omitId(notifications, id) {
  return notifications.filter((notification) => notification.id !== id);
}

/** Returns the adapter, and the controls that play the operating system and the driver. */
export function createFakeNotifications(store) {
  const responseListeners = new Set();
  let launchResponse = null;

  function cancel(id) {
    store.setState({ scheduledNotifications: omitId(store.getState().scheduledNotifications, id) });
  }

  function dismiss(id) {
    store.setState({ presentedNotifications: omitId(store.getState().presentedNotifications, id) });
  }

  function present(notification) {
    const { notificationPermission, presentedNotifications } = store.getState();
    if (notificationPermission !== 'granted') return;
    store.setState({
      presentedNotifications: [...omitId(presentedNotifications, notification.id), notification],
    });
  }

  const adapter = {
    configure: async ({ categories }) => store.setState({ notificationCategories: categories }),
    getPermission: async () => store.getState().notificationPermission,
    requestPermission: async () => store.requestPermission('notificationPermission'),
    canScheduleExactAlarms: async () => store.getState().canScheduleExactAlarms,

    async requestExactAlarms() {
      if (store.getState().promptAnswer === 'granted') {
        store.setState({ canScheduleExactAlarms: true });
      }
      return store.getState().canScheduleExactAlarms;
    },

    async schedule(notification) {
      if (notification.at <= Date.now()) return;
      const others = omitId(store.getState().scheduledNotifications, notification.id);
      store.setState({
        scheduledNotifications: [...others, { data: {}, ...notification }].sort(
          (first, second) => first.at - second.at,
        ),
      });
    },

    getScheduled: async () => store.getState().scheduledNotifications,
    cancel: async (id) => cancel(id),
    present: async (notification) => present({ data: {}, ...notification, at: Date.now() }),
    getPresented: async () => store.getState().presentedNotifications,
    dismiss: async (id) => dismiss(id),
    clearAll: async () =>
      store.setState({ scheduledNotifications: [], presentedNotifications: [] }),

    subscribeToResponses(listener) {
      responseListeners.add(listener);
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return () => responseListeners.delete(listener);
    },

    getPushToken: async () => null,
  };

  const controls = {
    deliverDueNotifications() {
      for (const notification of store.getState().scheduledNotifications) {
        if (notification.at > Date.now()) break;
        cancel(notification.id);
        present(notification);
      }
    },

    /** Taps a notification or one of its actions. With the app closed, the tap launches it. */
    respondToNotification({ id, at, data }, actionId = null) {
      const response = {
        responseId: `${id}/${at}/${actionId}`,
        notificationId: id,
        actionId,
        data,
      };
      dismiss(id);
      if (responseListeners.size === 0) launchResponse = response;
      responseListeners.forEach((listener) => listener(response));
    },
  };

  return { adapter, controls };
}
