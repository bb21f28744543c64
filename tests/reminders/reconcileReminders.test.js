import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createServerClock } from '../../src/api/serverClock';
import i18n from '../../src/locales';
import { claimBackupPush, reconcileReminders } from '../../src/offline/reconcileReminders';
import { openStorage } from '../../src/offline/storage';
import { buildReminders } from '../../src/utils/reminders';
import { formatClockTime } from '../../src/utils/time';
import { buildStay, getTime, getTimestamp, PANDA, setTimeOfDay } from '../stays/records';

let device;
let services;

beforeEach(async () => {
  setTimeOfDay('14:00');
  device = createFakeDevice();
  const storage = await openStorage('user/a');
  services = { notifications: device.notifications, clock: createServerClock(), storage };
});

function reconcileStays(stays, leadMinutes = 10) {
  const reminders = stays.flatMap((stay) =>
    buildReminders({ ...stay, car: PANDA }, { leadMinutes, t: i18n.t }),
  );
  return reconcileReminders(reminders, services);
}

function getScheduledTimes() {
  return device.getState().scheduledNotifications.map(({ at }) => formatClockTime(at));
}

test('schedules the lead time, the planned end and 10 minutes after it', async () => {
  await reconcileStays([buildStay()]);

  expect(device.getState().scheduledNotifications).toMatchObject([
    { at: getTime('14:50'), title: 'Parking ends at 15:00' },
    { at: getTime('15:00'), title: 'Your parking time is up' },
    { at: getTime('15:10'), title: 'You’re 10 minutes over' },
  ]);
});

test('skips a reminder whose time has passed', async () => {
  setTimeOfDay('14:55');

  await reconcileStays([buildStay()]);

  expect(getScheduledTimes()).toEqual(['15:00', '15:10']);
});

test.each([10, 15])('reminds halfway through 10 minutes with a lead time of %i', async (lead) => {
  await reconcileStays([buildStay({ plannedEndAt: getTimestamp('14:10') })], lead);

  expect(getScheduledTimes()[0]).toBe('14:05');
});

test('schedules nothing on a second run', async () => {
  await reconcileStays([buildStay()]);
  const schedule = jest.spyOn(device.notifications, 'schedule');

  await reconcileStays([buildStay()]);

  expect(schedule).not.toHaveBeenCalled();
});

test('moves the reminders with an extension', async () => {
  await reconcileStays([buildStay()]);

  await reconcileStays([buildStay({ plannedEndAt: getTimestamp('16:00') })]);

  expect(getScheduledTimes()).toEqual(['15:50', '16:00', '16:10']);
});

test('follows a change of lead time', async () => {
  await reconcileStays([buildStay()]);

  await reconcileStays([buildStay()], 15);

  expect(getScheduledTimes()).toEqual(['14:45', '15:00', '15:10']);
});

test('removes the scheduled and the shown reminders of a closed stay', async () => {
  await reconcileStays([buildStay()]);
  setTimeOfDay('14:51');
  device.deliverDueNotifications();

  await reconcileStays([]);

  expect(device.getState()).toMatchObject({
    scheduledNotifications: [],
    presentedNotifications: [],
  });
});

test('converts the times for a phone whose clock is 20 minutes slow', async () => {
  services.clock = createServerClock(20 * 60_000);

  await reconcileStays([buildStay()]);

  expect(getScheduledTimes()).toEqual(['14:30', '14:40', '14:50']);
});

test('sets the alarms again once Android allows exact ones', async () => {
  device.setState({ canScheduleExactAlarms: false });
  await reconcileStays([buildStay()]);
  device.setState({ canScheduleExactAlarms: true });
  const schedule = jest.spyOn(device.notifications, 'schedule');

  await reconcileStays([buildStay()]);

  expect(schedule).toHaveBeenCalledTimes(3);
});

test('schedules nothing when the session ends during the run', async () => {
  await Promise.all([reconcileStays([buildStay()]), services.storage.close()]);

  expect(getScheduledTimes()).toEqual([]);
});

describe('claimBackupPush', () => {
  async function receivePush() {
    return claimBackupPush(getTime('14:50'), services);
  }

  test('is false when the local reminder was shown, even if it was dismissed', async () => {
    await reconcileStays([buildStay()]);
    setTimeOfDay('14:50:05');
    device.deliverDueNotifications();
    device.setState({ presentedNotifications: [] });

    expect(await receivePush()).toBe(false);
  });

  test('is true once when no local reminder was scheduled', async () => {
    expect([await receivePush(), await receivePush()]).toEqual([true, false]);
  });

  test('replaces a local reminder that the system has not delivered on time', async () => {
    await reconcileStays([buildStay()]);
    setTimeOfDay('14:50:05');

    expect(await receivePush()).toBe(true);
    expect(getScheduledTimes()).toEqual(['15:00', '15:10']);
  });
});
