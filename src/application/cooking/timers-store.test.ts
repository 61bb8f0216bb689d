import { openPersistedStore } from '@application/storage/persisted-store';
import { openTimersStore } from './timers-store';

const DEFINITION = {
  id: 'timer',
  recipeId: 'soup',
  recipeTitle: 'Soup',
  servings: 2,
  stepIndex: 0,
  durationMs: 60_000,
  alarmText: { title: "Time's up", body: 'Soup, step 1: 1 minute' },
};

async function createHarness(storedValues = new Map()) {
  const triggerTimes = new Map();
  const alarms = {
    requestPermission: jest.fn(async () => true),
    scheduleAlarm: async ({ id, triggerAt }) => void triggerTimes.set(id, triggerAt),
    cancelAlarm: async (id) => void triggerTimes.delete(id),
  };
  const storage = {
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => void storedValues.set(key, value),
  };
  const openDraft = (key, schema) => openPersistedStore({ storage, key, schema, onError: console.error });
  return {
    store: await openTimersStore({ adapters: { alarms }, openDraft }),
    alarms,
    triggerTimes,
    storedValues,
  };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('requests no permission before a timer is started', async () => {
  const { alarms } = await createHarness();
  expect(alarms.requestPermission).not.toHaveBeenCalled();
});

it('schedules one alarm per running timer', async () => {
  const { store, triggerTimes } = await createHarness();
  await store.startTimer(DEFINITION);
  await store.startTimer({ ...DEFINITION, id: 'other', durationMs: 5_000 });
  expect(Object.fromEntries(triggerTimes)).toEqual({ timer: 60_000, other: 5_000 });
});

it.each(['pauseTimer', 'removeTimer', 'cancelAlarms'])('%s cancels the alarm', async (methodName) => {
  const { store, triggerTimes } = await createHarness();
  await store.startTimer(DEFINITION);
  await store[methodName](DEFINITION.id);
  expect(triggerTimes.size).toBe(0);
});

it('delays the alarm by the paused time', async () => {
  const { store, triggerTimes } = await createHarness();
  await store.startTimer(DEFINITION);
  jest.setSystemTime(10_000);
  await store.pauseTimer(DEFINITION.id);
  jest.setSystemTime(100_000);
  await store.resumeTimer(DEFINITION.id);
  expect(triggerTimes.get(DEFINITION.id)).toBe(150_000);
});

it('leaves no alarm when the session ends during the permission request', async () => {
  const { store, triggerTimes } = await createHarness();
  await Promise.all([store.startTimer(DEFINITION), store.cancelAlarms()]);
  expect(triggerTimes.size).toBe(0);
});

it('reports a denied permission', async () => {
  const { store, alarms } = await createHarness();
  alarms.requestPermission.mockResolvedValue(false);
  await store.startTimer(DEFINITION);
  expect(store.isAlarmUnavailable.getState()).toBe(true);
});

it('schedules the alarm again after a restart', async () => {
  const { store, storedValues } = await createHarness();
  await store.startTimer(DEFINITION);
  const restarted = await createHarness(storedValues);
  expect(restarted.triggerTimes.get(DEFINITION.id)).toBe(60_000);
});

it('finishes a timer that became due while the app was closed', async () => {
  const { store, storedValues } = await createHarness();
  await store.startTimer(DEFINITION);
  jest.setSystemTime(60_000);
  const restarted = await createHarness(storedValues);
  restarted.store.finishDueTimers();
  expect(restarted.store.list.getState()).toMatchObject([{ state: { status: 'finished' } }]);
});
