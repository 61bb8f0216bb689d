import noop from 'lodash/noop';
import once from 'lodash/once';
import { createSuccess } from '@core/result';
import type { Unsubscribe } from '@core/unsubscribe';
import type { Connectivity } from '@domain/device/connectivity';
import type { HouseholdRepository } from '@domain/household/household-repository';
import { ChangeReceiver } from './change-receiver';
import { OutboxSender } from './outbox-sender';
import { prepareWrites } from './prepare-writes';
import { createProblemReporter } from './problem-reporter';
import { Replica } from './replica/replica';
import { ServerClock } from './server-clock';
import { DeviceStore } from './storage/device-store';
import { loadStoredData } from './storage/load-stored-data';
import { StorageFormat } from './storage/storage-format';
import type { DeviceStorage, ExternalWriteListener, RemoteStore } from './sync-ports';

interface SyncEngineOptions {
  userId: string;
  storage: DeviceStorage;
  observeExternalWrites: (listener: ExternalWriteListener) => Unsubscribe;
  remote: RemoteStore;
  connectivity: Connectivity;
  getDeviceTime: () => number;
  createId: () => string;
}

function waitForEmptyOutbox({ snapshots }: Replica, timeoutMs: number): Promise<boolean> {
  if (snapshots.getState().pendingWriteCount === 0) return Promise.resolve(true);
  return new Promise((resolve) => {
    const timeout = setTimeout(() => finishWaiting(false), timeoutMs);
    const unsubscribe = snapshots.subscribe(({ pendingWriteCount }) => {
      if (pendingWriteCount === 0) finishWaiting(true);
    });
    function finishWaiting(isEmpty: boolean): void {
      clearTimeout(timeout);
      unsubscribe();
      resolve(isEmpty);
    }
  });
}

/** Resolves once the device's data has been read. Syncing continues in the background. */
export async function openSyncEngine(options: SyncEngineOptions): Promise<HouseholdRepository> {
  const { userId, storage, observeExternalWrites, remote, connectivity, getDeviceTime, createId } = options;
  const { reportProblem, observeProblems } = createProblemReporter();
  const format = new StorageFormat(userId);
  const store = new DeviceStore(storage, format, () => reportProblem({ type: 'storage-failed' }));
  const replica = new Replica(store, await loadStoredData(storage, format, reportProblem));
  const clock = new ServerClock(replica, remote, getDeviceTime);
  const context = { replica, remote, clock, reportProblem };
  const sender = new OutboxSender(context);
  const receiver = new ChangeReceiver(context, (hasCaughtUp) => sender.setEnabled(hasCaughtUp));

  const unsubscribeFromStorage = observeExternalWrites((key, value) => {
    const entry = format.isEntryKey(key) ? format.decodeEntry(key, value) : null;
    if (entry?.type === 'row') replica.adoptServerRow(entry.serverRow);
    if (entry?.type === 'journal') {
      replica.adoptRecord(entry.record);
      void sender.sendQueuedWrites();
    }
  });
  const unsubscribeFromConnectivity = connectivity.observeOnline((isOnline) => {
    remote.setNetworkEnabled(isOnline);
    if (isOnline) receiver.startListening();
    else receiver.stopListening();
  });
  // After a failure the last known offset stays in use, and the sender measures again before it writes.
  if (!clock.isOffsetReliable()) clock.measureOffset().catch(noop);

  const stopSyncing = once(() => {
    unsubscribeFromStorage();
    unsubscribeFromConnectivity();
    receiver.stopListening();
    // The next user's repository shares the connection.
    remote.setNetworkEnabled(true);
  });

  return {
    getSnapshot: replica.snapshots.getState,
    observeSnapshot: (listener) => replica.snapshots.subscribe((snapshot) => listener(snapshot)),
    observeProblems,
    getCurrentTime: () => clock.getCurrentTime(),
    drafts: store.drafts,
    commitChanges: async (changes) => {
      const writes = prepareWrites(changes, replica, clock.getCurrentTime());
      if (!writes.ok) return writes;
      if (writes.value.length === 0) return createSuccess(undefined);
      const result = await replica.commitRecord({ id: createId(), writes: writes.value });
      void sender.sendQueuedWrites();
      return result;
    },
    flushOutbox: (timeoutMs) => {
      receiver.skipBackoff();
      void sender.sendQueuedWrites();
      return waitForEmptyOutbox(replica, timeoutMs);
    },
    close: () => {
      stopSyncing();
      return store.close();
    },
    eraseDeviceData: () => {
      stopSyncing();
      return store.eraseData();
    },
  };
}
