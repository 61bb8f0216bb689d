import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createAlarmScheduler } from './alarm-scheduler';

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
});

it('creates a notification channel only on Android', async () => {
  await createAlarmScheduler('Timers').requestPermission();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('reports a denied permission', async () => {
  expect(await createAlarmScheduler('Timers').requestPermission()).toBe(false);
});

it('schedules a notification with sound for the trigger time', async () => {
  await createAlarmScheduler('Timers').scheduleAlarm({
    id: 'timer',
    title: 'Title',
    body: 'Body',
    triggerAt: 5_000,
  });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'timer',
    content: { title: 'Title', body: 'Body', sound: true, interruptionLevel: 'timeSensitive' },
    trigger: { type: 'date', date: 5_000, channelId: 'cooking-timers' },
  });
});

it('cancels the notification by the alarm id', async () => {
  await createAlarmScheduler('Timers').cancelAlarm('timer');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('timer');
});
