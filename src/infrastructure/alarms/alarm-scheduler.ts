import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Alarm, AlarmScheduler } from '@domain/cooking/alarm-scheduler';

const CHANNEL_ID = 'cooking-timers';
const VIBRATION_PATTERN_MS = [0, 500, 250, 500, 250, 500];

async function scheduleAlarm({ id, title, body, triggerAt }: Alarm): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // On iOS, a Focus mode would delay a notification of the default level.
    content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: CHANNEL_ID,
    },
  });
}

async function cancelAlarm(alarmId: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(alarmId);
  await Notifications.dismissNotificationAsync(alarmId);
}

/** Delivers alarms as local notifications. Android shows `channelName` in the app's notification settings. */
export function createAlarmScheduler(channelName: string): AlarmScheduler {
  // Without a handler, a notification is suppressed while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldPlaySound: true,
      shouldSetBadge: false,
      shouldShowBanner: true,
      shouldShowList: true,
    }),
  });

  async function requestPermission(): Promise<boolean> {
    // Android 13 and later show the permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
        vibrationPattern: VIBRATION_PATTERN_MS,
      });
    }
    const { granted } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return granted;
  }

  return { requestPermission, scheduleAlarm, cancelAlarm };
}
