import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '../../src/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoriesAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

// Read before any test has called `configure`.
const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

const AT = Date.parse('2099-03-10T09:50:00Z');
const REMINDER = {
  id: 'lead',
  title: '10 minutes left',
  body: 'Your parking ends at 11:00.',
  categoryId: 'stay',
  data: { stayId: 'stay-1' },
  at: AT,
};
const OPTIONS = {
  channelName: 'Promemoria',
  categories: [{ id: 'stay', actions: [{ id: 'extend', title: '+30 min' }] }],
};

function createNativeResponse(actionIdentifier) {
  const request = { identifier: 'lead', content: { data: { stayId: 'stay-1', scheduledAt: AT } } };
  return { actionIdentifier, notification: { date: 1000, request } };
}

function subscribeToResponses() {
  const listener = jest.fn();
  notifications.subscribeToResponses(listener);
  const [deliverResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return { listener, deliverResponse };
}

beforeEach(() => Object.values(Notifications).forEach((value) => value.mockReset?.()));

test('registers actions that open the app', async () => {
  await notifications.configure(OPTIONS);

  expect(Notifications.setNotificationCategoriesAsync).toHaveBeenCalledWith([
    {
      identifier: 'stay',
      actions: [
        { identifier: 'extend', buttonTitle: '+30 min', options: { opensAppToForeground: true } },
      ],
    },
  ]);
});

test('creates a high-importance channel on Android only', async () => {
  await notifications.configure(OPTIONS);

  const channel = { name: 'Promemoria', importance: Notifications.AndroidImportance.HIGH };
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [['reminders', channel]], ios: [] }),
  );
});

test('shows a notification that arrives in the foreground, even before sign-in', async () => {
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('schedules an exact, time-sensitive alarm', async () => {
  await notifications.schedule(REMINDER);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'lead',
    content: { categoryIdentifier: 'stay', interruptionLevel: 'timeSensitive', sound: true },
    trigger: { type: 'date', date: AT, channelId: 'reminders', delivery: 'alarmClock' },
  });
});

test('drops a notification whose time has passed', async () => {
  await notifications.schedule({ ...REMINDER, at: Date.now() - 1 });

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('reads a scheduled notification back unchanged', async () => {
  await notifications.schedule(REMINDER);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...request, trigger: { type: 'timeInterval', seconds: 600 } },
  ]);

  expect(await notifications.getScheduled()).toEqual([REMINDER]);
});

test('presents a notification at once on the reminder channel', async () => {
  await notifications.present({ id: 'push', title: 'Time is up', body: 'Move your car.' });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    channelId: 'reminders',
  });
});

test('delivers the response that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createNativeResponse('extend'));

  const { listener } = subscribeToResponses();

  expect(listener).toHaveBeenCalledWith({
    responseId: 'lead/1000/extend',
    notificationId: 'lead',
    actionId: 'extend',
    data: { stayId: 'stay-1' },
  });
});

test('clears a delivered response, so that the next subscriber does not get it', () => {
  subscribeToResponses().deliverResponse(createNativeResponse('extend'));

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('reports a tap on the notification with no action id', () => {
  const { listener, deliverResponse } = subscribeToResponses();

  deliverResponse(createNativeResponse(Notifications.DEFAULT_ACTION_IDENTIFIER));

  expect(listener.mock.lastCall[0].actionId).toBeNull();
});

test('dismisses a notification after one of its actions', () => {
  subscribeToResponses().deliverResponse(createNativeResponse('extend'));

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('lead');
});

test('reports that exact alarms are denied', async () => {
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await notifications.canScheduleExactAlarms()).toBe(false);
});

test('returns the device push token with its platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'a1b2' });

  expect(await notifications.getPushToken()).toEqual({ token: 'a1b2', platform: 'ios' });
});

test('returns no push token in a build without push credentials', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is not initialized'));

  expect(await notifications.getPushToken()).toBeNull();
});
