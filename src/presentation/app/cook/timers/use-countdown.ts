import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '@core/unsubscribe';
import { formatCountdown } from '@domain/cooking/format-countdown';
import { getRemainingMs, type StepTimer } from '@domain/cooking/step-timer';

const POLL_INTERVAL_MS = 250;

function subscribeToInterval(listener: () => void): Unsubscribe {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns the formatted remaining time of `timer`, and renders again when that text changes. */
export function useCountdown(timer: StepTimer): string {
  return useSyncExternalStore(subscribeToInterval, () =>
    formatCountdown(Math.ceil(getRemainingMs(timer, Date.now()) / 1000)),
  );
}
