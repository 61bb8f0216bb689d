import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Unsubscribe } from '@core/unsubscribe';
import { toLocalDate, type LocalDate } from '@domain/calendar/local-date';

const POLL_INTERVAL_MS = 30_000;

/** Calls `listener` periodically and on return to the foreground, where timers were suspended. */
export function observeClock(listener: () => void): Unsubscribe {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the device's date, and renders again when it changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(observeClock, () => toLocalDate(new Date()));
}
