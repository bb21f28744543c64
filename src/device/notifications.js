import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { toPermissionStatus } from './permissions';

const CHANNEL_ID = 'reminders';

// Set at launch, not by `configure`: a reminder must also show over the sign-in screen after a 401.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toContent({ title, body, categoryId, data, at }) {
  return {
    title,
    body,
    categoryIdentifier: categoryId,
    // iOS reports a date trigger back as an interval, so the time is stored in the data.
    data: { ...data, scheduledAt: at },
    sound: true,
    interruptionLevel: 'timeSensitive',
  };
}

function toLocalNotification({ identifier, content }) {
  const { scheduledAt, ...data } = content.data ?? {};
  return {
    id: identifier,
    title: content.title,
    body: content.body,
    categoryId: content.categoryIdentifier ?? undefined,
    data,
    at: scheduledAt,
  };
}

function toResponse({ notification, actionIdentifier }) {
  const { id, data } = toLocalNotification(notification.request);
  return {
    responseId: `${id}/${notification.date}/${actionIdentifier}`,
    notificationId: id,
    actionId:
      actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER ? null : actionIdentifier,
    data,
  };
}

function toNativeCategory({ id, actions }) {
  return {
    identifier: id,
    actions: actions.map((action) => ({
      identifier: action.id,
      buttonTitle: action.title,
      // An action that stays in the background is lost when the app has been killed.
      options: { opensAppToForeground: true },
    })),
  };
}

export const notifications = {
  async configure({ channelName, categories }) {
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await Notifications.setNotificationCategoriesAsync(categories.map(toNativeCategory));
  },

  async getPermission() {
    return toPermissionStatus(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    const options = { ios: { allowAlert: true, allowSound: true } };
    return toPermissionStatus(await Notifications.requestPermissionsAsync(options));
  },

  async canScheduleExactAlarms() {
    return (await Notifications.getExactAlarmPermissionsAsync()).granted;
  },

  async requestExactAlarms() {
    return (await Notifications.requestExactAlarmPermissionsAsync()).granted;
  },

  async schedule(notification) {
    // iOS rejects a past date, where Android drops it.
    if (notification.at <= Date.now()) return;
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: toContent(notification),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notification.at,
        channelId: CHANNEL_ID,
        delivery: 'alarmClock',
      },
    });
  },

  async getScheduled() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(toLocalNotification);
  },

  cancel(id) {
    return Notifications.cancelScheduledNotificationAsync(id);
  },

  async present(notification) {
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: toContent({ ...notification, at: Date.now() }),
      trigger: { channelId: CHANNEL_ID },
    });
  },

  async getPresented() {
    const presented = await Notifications.getPresentedNotificationsAsync();
    return presented.map(({ request }) => toLocalNotification(request));
  },

  dismiss(id) {
    return Notifications.dismissNotificationAsync(id);
  },

  async clearAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToResponses(listener) {
    function deliverResponse(response) {
      Notifications.clearLastNotificationResponse();
      // Android leaves the notification in the tray after an action.
      Notifications.dismissNotificationAsync(response.notification.request.identifier);
      listener(toResponse(response));
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) deliverResponse(launchResponse);
    return () => subscription.remove();
  },

  async getPushToken() {
    try {
      const { data, type } = await Notifications.getDevicePushTokenAsync();
      return { token: data, platform: type };
    } catch {
      return null;
    }
  },
};
