import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { SessionScope } from '@application/session/session-scope';
import type { ReadonlyStore } from '@application/storage/persisted-store';
import {
  createRunningTimer,
  finishTimer,
  isTimerDue,
  pauseTimer,
  resumeTimer,
  stepTimerSchema,
  type StepTimer,
  type TimerDefinition,
} from '@domain/cooking/step-timer';

export interface TimersStore {
  list: ReadonlyStore<StepTimer[] | null>;
  /** True when the last alarm was not scheduled, because permission was denied or the scheduler failed. */
  isAlarmUnavailable: ReadonlyStore<boolean>;
  /** Replaces a timer with the same `id`. */
  startTimer(definition: TimerDefinition): Promise<void>;
  pauseTimer(timerId: string): Promise<void>;
  resumeTimer(timerId: string): Promise<void>;
  removeTimer(timerId: string): Promise<void>;
  finishDueTimers(): void;
  /** Schedules the alarm of each running timer again. */
  rescheduleAlarms(): Promise<void>;
  /** Keeps the stored timers, so their alarms are scheduled again when the same user's session reopens. */
  cancelAlarms(): Promise<void>;
}

interface TimersDependencies extends Pick<SessionScope, 'openDraft'> {
  adapters: Pick<SessionScope['adapters'], 'alarms'>;
}

/** Times are by the device's clock, not the server's, because the operating system triggers the alarms. */
export async function openTimersStore({
  adapters: { alarms },
  openDraft,
}: TimersDependencies): Promise<TimersStore> {
  const list = await openDraft('timers', z.array(stepTimerSchema));
  const isAlarmUnavailable = createStore<boolean>(() => false);
  const getTimers = (): StepTimer[] => list.getState() ?? [];
  let alarmQueue = Promise.resolve();

  /** Serializes scheduler calls, so that a cancellation cannot precede a schedule call that awaits permission. */
  function enqueueAlarmTask(task: () => Promise<unknown>): Promise<void> {
    alarmQueue = alarmQueue.then(async () => {
      try {
        await task();
      } catch (error) {
        console.warn('AlarmScheduler call failed', error);
        isAlarmUnavailable.setState(true, true);
      }
    });
    return alarmQueue;
  }

  async function scheduleAlarmIfRunning(timerId: string): Promise<void> {
    const timer = getTimers().find(({ id }) => id === timerId);
    if (timer?.state.status !== 'running' || isTimerDue(timer, Date.now())) return;
    await alarms.scheduleAlarm({ id: timer.id, ...timer.alarmText, triggerAt: timer.state.endsAt });
  }

  function requestAlarm(timerId: string): Promise<void> {
    return enqueueAlarmTask(async () => {
      const isGranted = await alarms.requestPermission();
      isAlarmUnavailable.setState(!isGranted, true);
      if (isGranted) await scheduleAlarmIfRunning(timerId);
    });
  }

  function cancelAlarm(timerId: string): Promise<void> {
    return enqueueAlarmTask(() => alarms.cancelAlarm(timerId));
  }

  function updateTimer(timerId: string, update: (timer: StepTimer, now: number) => StepTimer): void {
    void list.saveValue(
      getTimers().map((timer) => (timer.id === timerId ? update(timer, Date.now()) : timer)),
    );
  }

  function rescheduleAlarms(): Promise<void> {
    return enqueueAlarmTask(() => Promise.all(getTimers().map(({ id }) => scheduleAlarmIfRunning(id))));
  }

  // A force-stop on Android and a page reload both discard scheduled alarms.
  void rescheduleAlarms();

  return {
    list,
    isAlarmUnavailable,
    rescheduleAlarms,
    startTimer(definition) {
      const otherTimers = getTimers().filter(({ id }) => id !== definition.id);
      void list.saveValue([...otherTimers, createRunningTimer(definition, Date.now())]);
      return requestAlarm(definition.id);
    },
    pauseTimer(timerId) {
      updateTimer(timerId, pauseTimer);
      return cancelAlarm(timerId);
    },
    resumeTimer(timerId) {
      updateTimer(timerId, resumeTimer);
      return requestAlarm(timerId);
    },
    removeTimer(timerId) {
      void list.saveValue(getTimers().filter(({ id }) => id !== timerId));
      return cancelAlarm(timerId);
    },
    finishDueTimers() {
      const dueTimers = getTimers().filter((timer) => isTimerDue(timer, Date.now()));
      for (const { id } of dueTimers) updateTimer(id, finishTimer);
    },
    cancelAlarms() {
      return enqueueAlarmTask(() => Promise.all(getTimers().map(({ id }) => alarms.cancelAlarm(id))));
    },
  };
}
