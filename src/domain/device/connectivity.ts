import type { Unsubscribe } from '@core/unsubscribe';

export interface Connectivity {
  /** Calls `listener` with the current state, and on every later change. */
  observeOnline(listener: (isOnline: boolean) => void): Unsubscribe;
}
