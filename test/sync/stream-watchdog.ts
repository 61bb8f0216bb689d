import { disableNetwork, doc, enableNetwork, type Firestore, getDocFromServer } from 'firebase/firestore';
import noop from 'lodash/noop';
import type { Unsubscribe } from '@core/unsubscribe';

const CHECK_INTERVAL_MS = 5_000;

/**
 * Under concurrent writes the emulator's gRPC listen stream occasionally stops responding without closing.
 * Reopens the streams, below the engine, when a plain read gets no response within CHECK_INTERVAL_MS.
 */
export function startStreamWatchdog(firestore: Firestore, userId: string): Unsubscribe {
  let isReadPending = false;
  const interval = setInterval(async () => {
    if (isReadPending) {
      console.warn("Reopening the emulator's stalled listen stream.");
      await Promise.allSettled([disableNetwork(firestore), enableNetwork(firestore)]);
    } else {
      isReadPending = true;
      await getDocFromServer(doc(firestore, 'users', userId)).catch(noop);
      isReadPending = false;
    }
  }, CHECK_INTERVAL_MS);
  return () => clearInterval(interval);
}
