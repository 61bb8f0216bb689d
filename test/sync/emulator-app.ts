import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, type Firestore, getFirestore, setLogLevel } from 'firebase/firestore';
import once from 'lodash/once';
import type { HouseholdRepository, HouseholdSnapshot } from '@domain/household/household-repository';
import {
  type AppInstance,
  type InstanceOptions,
  openAppInstance,
} from '@infrastructure/sync/__fixtures__/app-instance';
import { createFirestoreRemote } from '@infrastructure/sync/firestore/create-firestore-remote';
import type { RemoteStore } from '@infrastructure/sync/sync-ports';
import { EMULATOR_APP_OPTIONS, EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulator-settings';
import { startStreamWatchdog } from './stream-watchdog';

export const SYNC_TIMEOUT_MS = 30_000;

// The SDK logs every denied write, and these tests cause many.
setLogLevel('silent');

/** Returns a new client that is signed in as `userId`. Release it with `deleteApp(firestore.app)`. */
export function connectFirestore(userId: string): Firestore {
  const firestore = getFirestore(initializeApp(EMULATOR_APP_OPTIONS, randomUUID()));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore, {
    mockUserToken: { sub: userId },
  });
  return firestore;
}

export interface EmulatorApp extends AppInstance {
  /** The ids of the rows that the listeners have delivered. */
  receivedRowIds: string[];
}

/** Runs the real engine on its own Firestore client, whose cache and queue end with the process. */
export async function launchEmulatorApp(options: InstanceOptions & { userId: string }): Promise<EmulatorApp> {
  const firestore = connectFirestore(options.userId);
  const remote = createFirestoreRemote(firestore, options.userId);
  const stopWatchdog = startStreamWatchdog(firestore, options.userId);
  const receivedRowIds: string[] = [];
  const recordingRemote: RemoteStore = {
    ...remote,
    observeCollection: (collection, cursor, { onNext, onError }) =>
      remote.observeCollection(collection, cursor, {
        onError,
        onNext: (update) => {
          receivedRowIds.push(...update.rows.map((row) => row.id));
          onNext(update);
        },
      }),
  };
  const app = await openAppInstance(recordingRemote, options);
  return {
    ...app,
    receivedRowIds,
    killProcess: once(async () => {
      stopWatchdog();
      await app.killProcess();
      await deleteApp(firestore.app);
    }),
  };
}

/** Resolves with the first snapshot that satisfies `predicate`, and rejects after SYNC_TIMEOUT_MS. */
export function waitForSnapshot(
  repository: HouseholdRepository,
  predicate: (snapshot: HouseholdSnapshot) => boolean,
): Promise<HouseholdSnapshot> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => {
      unsubscribe();
      reject(
        new Error(
          `No snapshot satisfied ${predicate}. The last was ${JSON.stringify(repository.getSnapshot())}`,
        ),
      );
    }, SYNC_TIMEOUT_MS);
    const unsubscribe = repository.observeSnapshot(checkSnapshot);
    function checkSnapshot(snapshot: HouseholdSnapshot): void {
      if (!predicate(snapshot)) return;
      clearTimeout(timeout);
      unsubscribe();
      resolve(snapshot);
    }
    checkSnapshot(repository.getSnapshot());
  });
}

export function waitUntilSynced(repository: HouseholdRepository): Promise<HouseholdSnapshot> {
  return waitForSnapshot(
    repository,
    (snapshot) => snapshot.hasCompletedInitialSync && snapshot.pendingWriteCount === 0,
  );
}
