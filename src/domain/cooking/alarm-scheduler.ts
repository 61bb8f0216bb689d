export interface Alarm {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the Unix epoch, by the device's clock. */
  triggerAt: number;
}

export interface AlarmScheduler {
  /** Prompts the user unless the permission is already decided. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Replaces a pending alarm with the same `id`. */
  scheduleAlarm(alarm: Alarm): Promise<void>;
  /** Also dismisses the alarm if it has already been triggered. */
  cancelAlarm(alarmId: string): Promise<void>;
}
