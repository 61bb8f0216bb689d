import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import type { HouseholdRepository, SyncProblem } from '@domain/household/household-repository';
import { openSyncEngine } from '../open-sync-engine';
import type { RemoteStore } from '../sync-ports';
import { MemoryStorage, StorageConnection } from './memory-storage';

export interface InstanceOptions {
  userId?: string;
  storage?: MemoryStorage;
  isOnline?: boolean;
  getDeviceTime?: () => number;
}

/** The real engine, with handles on its ports. */
export interface AppInstance extends HouseholdRepository {
  storage: MemoryStorage;
  connection: StorageConnection;
  problems: SyncProblem[];
  setOnline(isOnline: boolean): void;
  /** Stops the instance without letting it finish its writes to storage. */
  killProcess(): Promise<void>;
}

export async function openAppInstance(remote: RemoteStore, options: InstanceOptions): Promise<AppInstance> {
  const { userId = 'user-1', storage = new MemoryStorage(), getDeviceTime = () => Date.now() } = options;
  const onlineState = createStore(() => options.isOnline ?? true);
  const connection = new StorageConnection(storage);
  const repository = await openSyncEngine({
    userId,
    remote,
    storage: connection,
    observeExternalWrites: (listener) => connection.observeExternalWrites(listener),
    connectivity: {
      observeOnline: (listener) => {
        listener(onlineState.getState());
        return onlineState.subscribe(listener);
      },
    },
    getDeviceTime,
    createId: randomUUID,
  });
  const problems: SyncProblem[] = [];
  const stopRecordingProblems = repository.observeProblems((problem) => problems.push(problem));
  return {
    ...repository,
    storage,
    connection,
    problems,
    setOnline: (isOnline) => onlineState.setState(isOnline),
    killProcess: () => {
      stopRecordingProblems();
      connection.remainingWriteCount = 0;
      return repository.close();
    },
  };
}
